import { buildRoutine, buildRun } from '@dev/testing/points';
import { buildFamily, buildMember, buildTables } from '@dev/testing/records';

import { routineReminderSource } from './reminders';

import { i18n } from '@/i18n';
import type { ReminderTrigger } from '@/lib/reminders/types';
import { ALL_WEEKDAYS } from '@/lib/weekdays';

const parent = buildMember();
const child = buildMember({ id: 'child', role: 'child' });

/** For a routine at 07:30, on a phone in Berlin. By default it is early on Saturday, 24 October. */
function getTriggers({
  member = child,
  assignee = child,
  weekdays = [6, 7],
  isFinished = false,
  familyTimeZone = 'Europe/Berlin',
  now = '2026-10-24T04:00:00Z',
} = {}): ReminderTrigger[] {
  const tables = buildTables({
    routines: [buildRoutine({ weekdays, reminder_time: '07:30:00' })],
    'routine-runs': isFinished ? [buildRun('2026-10-24')] : [],
    members: [parent, assignee],
  });
  const family = buildFamily({ time_zone: familyTimeZone });
  return routineReminderSource
    .getReminders({ tables, family, member, now: new Date(now), t: i18n.t })
    .map(({ trigger }) => trigger);
}

function buildWeeklyTrigger(weekday: number): ReminderTrigger {
  return { type: 'weekly', weekday, hour: 7, minute: 30 };
}

function buildSingleTrigger(instant: string): ReminderTrigger {
  return { type: 'date', timestamp: Date.parse(instant) };
}

test('a routine repeats on each of its weekdays', () => {
  expect(getTriggers()).toEqual([6, 7].map(buildWeeklyTrigger));
});

test('a routine for every day needs one trigger', () => {
  expect(getTriggers({ weekdays: ALL_WEEKDAYS })).toEqual([{ type: 'daily', hour: 7, minute: 30 }]);
});

test('a routine that is finished early stays silent today only', () => {
  expect(getTriggers({ isFinished: true })).toEqual([
    buildWeeklyTrigger(7),
    ...['2026-10-31T06:30Z', '2026-11-07T06:30Z', '2026-11-14T06:30Z'].map(buildSingleTrigger),
  ]);
});

test('a finished routine repeats again once its time has passed', () => {
  const triggers = getTriggers({ isFinished: true, now: '2026-10-24T06:00:00Z' });

  expect(triggers).toEqual([6, 7].map(buildWeeklyTrigger));
});

test('a traveller is reminded at the family’s wall-clock time, across daylight saving', () => {
  expect(getTriggers({ familyTimeZone: 'Europe/London' }).slice(0, 2)).toEqual(
    ['2026-10-24T06:30Z', '2026-10-25T07:30Z'].map(buildSingleTrigger),
  );
});

test('a parent is not reminded for a child with a login', () => {
  expect(getTriggers({ member: parent })).toEqual([]);
});

test('a parent is reminded for a child without a login', () => {
  expect(getTriggers({ member: parent, assignee: { ...child, user_id: null } })).toHaveLength(2);
});
