import { fakePush, pushControls } from '@dev/fakes/push';
import { buildFamily, buildMember, buildTables, type Records } from '@dev/testing/records';

import { RECONCILE_DELAY_MS, ReminderScheduler, type SchedulerOptions } from './ReminderScheduler';
import type { Reminder, LocalReminderSource } from './types';

const NOW = Date.parse('2027-03-01T07:00:00Z');
const MINUTE_MS = 60_000;

type ScheduledFamily = ReturnType<SchedulerOptions['getFamilies']>[number];

function buildReminder(key: string, minutes: number, fields: Partial<Reminder> = {}): Reminder {
  return {
    key,
    category: 'calendar',
    title: key,
    body: '',
    trigger: { type: 'date', timestamp: NOW + minutes * MINUTE_MS },
    destination: { name: 'Notifications', params: undefined },
    ...fields,
  };
}

function buildFamilyState(records: Records = {}): ScheduledFamily {
  const [family, member] = [buildFamily(), buildMember()];
  const tables = buildTables({ families: [family], members: [member], ...records });
  return { familyId: family.id, memberId: member.id, tables, hasRecords: true };
}

/** A scheduler whose one source depends on `lists`, and returns what setReminders last set. */
function createScheduler(options: Partial<SchedulerOptions> = {}) {
  const families = [buildFamilyState()];
  const getReminders = jest.fn<Reminder[], Parameters<LocalReminderSource['getReminders']>>(
    () => [],
  );
  const scheduler = new ReminderScheduler({
    push: fakePush,
    sources: [{ collections: ['lists'], getReminders }],
    getFamilies: () => families,
    checkPermission: async () => true,
    onError: (error) => {
      throw error;
    },
    ...options,
  });

  function replaceTable(name: 'lists' | 'notes'): Promise<void> {
    for (const family of families) family.tables = { ...family.tables, [name]: new Map() };
    scheduler.requestPass();
    return scheduler.flush();
  }

  function setReminders(...reminders: Reminder[]): Promise<void> {
    getReminders.mockReturnValue(reminders);
    return replaceTable('lists');
  }

  return { scheduler, families, getReminders, replaceTable, setReminders };
}

function getScheduledKeys(): string[] {
  return pushControls.getScheduled().map(({ key }) => key);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  pushControls.resetState();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a moved reminder is scheduled once, at its new time', async () => {
  const { setReminders } = createScheduler();
  await setReminders(buildReminder('dose', 60));

  await setReminders(buildReminder('dose', 135));

  expect(pushControls.getScheduled()).toMatchObject([buildReminder('dose', 135)]);
});

test('a reminder that no record calls for is cancelled', async () => {
  const { setReminders } = createScheduler();
  await setReminders(buildReminder('swimming', 60), buildReminder('choir', 90));

  await setReminders(buildReminder('choir', 90));

  expect(getScheduledKeys()).toEqual(['choir']);
});

test('an unchanged reminder is not scheduled again', async () => {
  const { setReminders } = createScheduler();
  await setReminders(buildReminder('swimming', 60));
  const schedule = jest.spyOn(fakePush, 'schedule');

  await setReminders(buildReminder('swimming', 60), buildReminder('choir', 90));

  expect(schedule.mock.calls.map(([{ key }]) => key)).toEqual(['choir']);
});

test('a start schedules every reminder again, because Android may have dropped its alarm', async () => {
  const { families, setReminders } = createScheduler();
  await setReminders(buildReminder('swimming', 60));
  const schedule = jest.spyOn(fakePush, 'schedule');

  await createScheduler({ getFamilies: () => families }).setReminders(
    buildReminder('swimming', 60),
  );

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('the 64 slots go to essential, then repeating, then the soonest reminders', async () => {
  const events = Array.from({ length: 100 }, (_, index) => buildReminder(`${index}`, index + 1));
  const routine = buildReminder('routine', 0, { trigger: { type: 'daily', hour: 7, minute: 0 } });
  const dose = buildReminder('dose', 9000, { isEssential: true });

  await createScheduler().setReminders(...[...events].reverse(), routine, dose);

  const expectedEventKeys = events.slice(0, 62).map(({ key }) => key);
  expect(getScheduledKeys()).toEqual(['dose', 'routine', ...expectedEventKeys]);
});

test('a reminder in the past is not scheduled', async () => {
  await createScheduler().setReminders(buildReminder('swimming', -1));

  expect(getScheduledKeys()).toEqual([]);
});

test.each([
  [30, ['swimming']],
  [90, []],
])('%i minutes after its time, an undelivered reminder leaves %j', async (minutes, expected) => {
  const { setReminders } = createScheduler();
  await setReminders(buildReminder('swimming', 1));
  jest.setSystemTime(NOW + minutes * MINUTE_MS);

  await setReminders();

  expect(getScheduledKeys()).toEqual(expected);
});

test('every family gets its reminders', async () => {
  const { families, setReminders } = createScheduler();
  families.push(buildFamilyState());

  await setReminders(buildReminder('swimming', 60));

  const scheduledFamilyIds = pushControls.getScheduled().map(({ familyId }) => familyId);
  expect(scheduledFamilyIds).toEqual(families.map(({ familyId }) => familyId));
});

test('leaving a family cancels its reminders', async () => {
  const { families, setReminders, replaceTable } = createScheduler();
  await setReminders(buildReminder('swimming', 60));
  families.pop();

  await replaceTable('notes');

  expect(getScheduledKeys()).toEqual([]);
});

test('a family whose cache was lost keeps its reminders until it has synced', async () => {
  const { families, setReminders, replaceTable } = createScheduler();
  await setReminders(buildReminder('swimming', 60));
  Object.assign(families[0]!, { tables: {}, hasRecords: false });

  await replaceTable('notes');

  expect(getScheduledKeys()).toEqual(['swimming']);
});

test('a category that is off has no reminders', async () => {
  const { families, setReminders } = createScheduler();
  const settings = {
    id: 'settings',
    calendar_enabled: false,
    tasks_enabled: true,
    rewards_enabled: true,
    chat_enabled: true,
    health_enabled: true,
    safety_enabled: true,
    family_enabled: true,
  };
  families[0] = buildFamilyState({ 'notification-settings': [settings] });

  await setReminders(buildReminder('event', 60), buildReminder('task', 60, { category: 'tasks' }));

  expect(getScheduledKeys()).toEqual(['task']);
});

test('a source does not run again for a change to another collection', async () => {
  const { getReminders, setReminders, replaceTable } = createScheduler();
  await setReminders();

  await replaceTable('notes');

  expect(getReminders).toHaveBeenCalledTimes(1);
});

test('a burst of changes runs one pass, after a delay', async () => {
  const getFamilies = jest.fn(() => []);
  const { scheduler } = createScheduler({ getFamilies });

  for (let index = 0; index < 5; index++) scheduler.requestPass();
  await jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS - 1);
  expect(getFamilies).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(10 * RECONCILE_DELAY_MS);

  expect(getFamilies).toHaveBeenCalledTimes(1);
});

test('permission is not checked while there is nothing to schedule', async () => {
  const checkPermission = jest.fn(async () => true);

  await createScheduler({ checkPermission }).setReminders();

  expect(checkPermission).not.toHaveBeenCalled();
});

test('nothing is scheduled without permission', async () => {
  const { setReminders } = createScheduler({ checkPermission: async () => false });

  await setReminders(buildReminder('swimming', 60));

  expect(getScheduledKeys()).toEqual([]);
});

test('a reminder that the phone refuses does not cost the later ones', async () => {
  jest.spyOn(fakePush, 'schedule').mockRejectedValueOnce(new Error('Refused'));
  const { setReminders } = createScheduler({ onError: jest.fn() });

  await setReminders(buildReminder('swimming', 60), buildReminder('choir', 90));

  expect(getScheduledKeys()).toEqual(['choir']);
});

test('a stopped scheduler schedules nothing', async () => {
  const { scheduler, setReminders } = createScheduler();
  scheduler.stop();

  await setReminders(buildReminder('swimming', 60));

  expect(getScheduledKeys()).toEqual([]);
});
