import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { addCalendarDays, getInstant, getWallClock } from '../src/lib/calendarDates';

import {
  getField,
  getText,
  openTile,
  pickDateTime,
  restartApp,
  setOffline,
  tapButton,
} from './support/actions';
import type { MemberName, TestFamily } from './support/family';
import { callAs, createFamily, expect, test as base } from './support/fixtures';

const TIME_ZONE = 'Europe/Berlin';
/** The phones' clocks are set to this day, so the server accepts each of its times as past. */
const DATE = addCalendarDays(getWallClock(new Date(), TIME_ZONE).date, -1);

const test = base.extend<{ openPhoneAt(name: MemberName, time: string): Promise<Page> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  family: async ({}, use) => use(await createFamily({ with_records: false })),
  openPhoneAt: ({ family, openPhone }, use) =>
    use(async (name, time) => {
      const page = await openPhone(family, name);
      await setClock(page, time);
      await restartApp(page);
      return page;
    }),
});

function setClock(page: Page, time: string): Promise<void> {
  return page.clock.setSystemTime(getInstant(DATE, time, TIME_ZONE));
}

function addMedication(family: TestFamily, time = '08:00') {
  return callAs(family, 'parent', 'POST', 'health-items', {
    id: randomUUID(),
    member_id: family.members.child.id,
    type: 'medication',
    name: 'Amoxicillin',
    schedule_times: [time],
  });
}

function markDose(family: TestFamily, name: MemberName, itemId: string) {
  return callAs(family, name, 'POST', 'dose-logs', {
    id: randomUUID(),
    health_item_id: itemId,
    scheduled_date: DATE,
    scheduled_time: '08:00',
    taken_at: getInstant(DATE, '08:02', TIME_ZONE),
  });
}

async function getDoseLogs(family: TestFamily) {
  return (await callAs(family, 'parent', 'GET', 'dose-logs')).results;
}

function getTriggers(page: Page) {
  return page.evaluate(() => fakeControls.push.getScheduled().map(({ trigger }) => trigger));
}

function waitForDailyReminder(page: Page, hour: number, minute = 0): Promise<void> {
  return expect.poll(() => getTriggers(page)).toEqual([{ type: 'daily', hour, minute }]);
}

function fireReminder(page: Page, action: 'markTaken' | 'none'): Promise<void> {
  return page.evaluate((value) => {
    const [reminder] = fakeControls.push.getScheduled();
    fakeControls.push.fireReminder(reminder!.id, value);
  }, action);
}

async function createMedicationInApp(page: Page): Promise<void> {
  await openTile(page, 'Health');
  await tapButton(page, 'Add for Lena');
  await tapButton(page, 'Medication');
  await getField(page, 'Medication name').fill('Amoxicillin');
  await tapButton(page, 'Save');
}

async function markOnHealthScreen(page: Page): Promise<void> {
  await openTile(page, 'Health');
  await tapButton(page, 'Mark Taken');
}

const EXPECTED_LOG = {
  scheduled_date: DATE,
  scheduled_time: '08:00:00',
  taken_at: expect.stringContaining(
    getInstant(DATE, '08:00', TIME_ZONE).toISOString().slice(0, 15),
  ),
};

test('acceptance 10: Mark Taken on the 08:00 reminder records the dose', async ({
  family,
  openPhoneAt,
}) => {
  const parent = await openPhoneAt('parent', '07:30');
  await createMedicationInApp(parent);
  await waitForDailyReminder(parent, 8);

  await setClock(parent, '08:00');
  await fireReminder(parent, 'markTaken');

  await expect(getText(parent, /^Given by Amina at 08:0\d$/).last()).toBeVisible();
  await expect.poll(() => getDoseLogs(family)).toMatchObject([EXPECTED_LOG]);
});

test('acceptance 10: offline, the dose is recorded and syncs later', async ({
  family,
  openPhoneAt,
}) => {
  const parent = await openPhoneAt('parent', '07:30');
  await setOffline(parent, true);
  await createMedicationInApp(parent);
  await waitForDailyReminder(parent, 8);

  await setClock(parent, '08:00');
  await fireReminder(parent, 'markTaken');
  await expect(getText(parent, 'This dose is recorded.')).toBeVisible();
  await setClock(parent, '11:00');
  await setOffline(parent, false);

  await expect.poll(() => getDoseLogs(family)).toMatchObject([EXPECTED_LOG]);
});

test('the other parent sees who gave a dose, and loses its reminder', async ({
  family,
  openPhoneAt,
}) => {
  await addMedication(family);
  const parent = await openPhoneAt('parent', '07:40');
  await openTile(parent, 'Health');
  await waitForDailyReminder(parent, 8);

  await markOnHealthScreen(await openPhoneAt('co_parent', '07:40'));

  await expect(getText(parent, /^Given by Jonas at 07:4\d$/)).toBeVisible();
  const weekday = new Date(DATE).getUTCDay() || 7;
  const timestamp = getInstant(DATE, '08:00', TIME_ZONE).getTime();
  await expect
    .poll(async () =>
      (await getTriggers(parent)).filter(
        (trigger) =>
          trigger.type === 'daily' ||
          (trigger.type === 'weekly'
            ? trigger.weekday === weekday
            : trigger.timestamp === timestamp),
      ),
    )
    .toEqual([]);
});

test('a reminder on a phone that has not synced shows who gave the dose', async ({
  family,
  openPhoneAt,
}) => {
  const { id } = await addMedication(family);
  const parent = await openPhoneAt('parent', '08:05');
  await waitForDailyReminder(parent, 8);
  await setOffline(parent, true);
  await markDose(family, 'co_parent', id);

  await parent.evaluate(() => {
    fakeControls.network.setOffline(false);
    fakeControls.push.fireReminder(fakeControls.push.getScheduled()[0]!.id, 'markTaken');
  });

  await expect(getText(parent, 'This dose has already been given.')).toBeVisible();
  await expect(getText(parent, 'Given by Jonas at 08:02')).toBeVisible();
  expect(await getDoseLogs(family)).toHaveLength(1);
});

test('two parents who mark a dose offline are both told', async ({ family, openPhoneAt }) => {
  await addMedication(family);
  const phones = [await openPhoneAt('parent', '08:00'), await openPhoneAt('co_parent', '08:00')];
  for (const page of phones) {
    await waitForDailyReminder(page, 8);
    await setOffline(page, true);
    await markOnHealthScreen(page);
  }

  for (const page of phones) await setOffline(page, false);

  for (const page of phones) await expect(getText(page, 'Marked more than once')).toBeVisible();
  for (const name of ['parent', 'co_parent'] as const) {
    const { results } = await callAs(family, name, 'GET', 'notifications');
    expect(results).toMatchObject([{ type: 'dose_marked_twice' }]);
  }
});

test('a dose is still due after its reminder fired and the app restarted', async ({
  family,
  openPhoneAt,
}) => {
  await addMedication(family, '20:00');
  const parent = await openPhoneAt('parent', '19:59');
  await waitForDailyReminder(parent, 20);
  await fireReminder(parent, 'none');

  await setClock(parent, '20:20');
  await restartApp(parent);
  await markOnHealthScreen(parent);

  await expect
    .poll(() => getDoseLogs(family))
    .toMatchObject([{ scheduled_date: DATE, scheduled_time: '20:00:00' }]);
});

test('moving a dose from 08:00 to 09:15 leaves one reminder', async ({ family, openPhoneAt }) => {
  await addMedication(family);
  const parent = await openPhoneAt('parent', '07:00');
  await waitForDailyReminder(parent, 8);

  await openTile(parent, 'Health');
  await tapButton(parent, 'Medications');
  await tapButton(parent, 'Amoxicillin');
  await tapButton(parent, 'Edit');
  await pickDateTime(parent, 'Dose 1', '09:15');
  await tapButton(parent, 'Save');

  await waitForDailyReminder(parent, 9, 15);
});

test('deleting a medication returns to the list and cancels its reminder', async ({
  family,
  openPhoneAt,
}) => {
  await addMedication(family);
  const parent = await openPhoneAt('parent', '07:00');
  await waitForDailyReminder(parent, 8);

  await openTile(parent, 'Health');
  for (const name of ['Medications', 'Amoxicillin', 'Edit', 'Delete'])
    await tapButton(parent, name);

  await expect(getText(parent, 'Nothing here for Lena')).toBeVisible();
  await expect.poll(() => getTriggers(parent)).toEqual([]);
});

test('revoking health_visible empties the area and cancels its reminders', async ({
  family,
  openPhoneAt,
}) => {
  const route = `members/${family.members.adult.id}/set-permissions`;
  await addMedication(family);
  await callAs(family, 'parent', 'POST', route, { health_visible: true });
  const adult = await openPhoneAt('adult', '07:00');
  await openTile(adult, 'Health');
  await waitForDailyReminder(adult, 8);

  await callAs(family, 'parent', 'POST', route, { health_visible: false });

  await expect(getText(adult, 'Health isn’t shared with you')).toBeVisible();
  await expect.poll(() => getTriggers(adult)).toEqual([]);
  await expect
    .poll(() => adult.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Amoxicillin/);
});
