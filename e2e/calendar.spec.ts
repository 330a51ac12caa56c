import type { Page } from '@playwright/test';

import {
  getField,
  getText,
  openTab,
  pickDateTime,
  restartApp,
  setOffline,
  tapButton,
} from './support/actions';
import { getDate, getRows, postEvent } from './support/calendar';
import { callAs, createFamily, expect, test as base } from './support/fixtures';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  family: async ({}, use) => use(await createFamily({ with_records: false })),
});

const THREE_WEEKS = { recurrence: 'weekly', recurrence_end_date: getDate(15) };

async function openCalendar(page: Page, view: string = 'Agenda'): Promise<Page> {
  await openTab(page, 'Calendar');
  await openTab(page, view);
  return page;
}

function getReminderTitles(page: Page): Promise<string[]> {
  return page.evaluate(() => fakeControls.push.getScheduled().map(({ title }) => title));
}

async function renameOccurrence(page: Page, index: number, scope: string): Promise<void> {
  await getRows(page, 'Swimming').nth(index).click();
  await tapButton(page, 'Edit event');
  await getField(page, 'Title').fill('Diving');
  await tapButton(page, 'Save');
  await tapButton(page, scope);
  await expect(page.getByRole('heading', { name: 'Diving' })).toBeVisible();
  await tapButton(page, 'Back');
}

test('an event appears on another phone, and its reminder opens it', async ({
  family,
  openPhone,
}) => {
  const parent = await openCalendar(await openPhone(family, 'parent'));
  const child = await openCalendar(await openPhone(family, 'child'));

  await tapButton(parent, 'New event');
  await getField(parent, 'Title').fill('Football');
  await pickDateTime(parent, 'Start date', getDate(2));
  await parent.getByRole('checkbox', { name: 'Lena' }).click();
  await tapButton(parent, 'Reminder');
  await parent.getByRole('radio', { name: '30 minutes before' }).click();
  await tapButton(parent, 'Save');

  await expect(getRows(child, 'Football')).toBeVisible();
  await expect.poll(() => getReminderTitles(child)).toEqual(['Football']);
  await child.evaluate(() =>
    fakeControls.push.fireReminder(fakeControls.push.getScheduled()[0]!.id),
  );
  await expect(child.getByRole('heading', { name: 'Football' })).toBeVisible();
});

test('deleting a weekly event removes its reminders from both phones', async ({
  family,
  openPhone,
}) => {
  await postEvent(family, 'Swimming', getDate(1), { ...THREE_WEEKS, reminder_minutes: 30 });
  const parent = await openCalendar(await openPhone(family, 'parent'));
  const coParent = await openPhone(family, 'co_parent');
  await expect.poll(() => getReminderTitles(parent)).toHaveLength(3);
  await expect.poll(() => getReminderTitles(coParent)).toHaveLength(3);

  await getRows(parent, 'Swimming').first().click();
  await tapButton(parent, 'Delete event');
  await tapButton(parent, 'All events');

  await expect.poll(() => getReminderTitles(parent)).toEqual([]);
  await expect.poll(() => getReminderTitles(coParent)).toEqual([]);
});

for (const [scope, expectedTitles] of [
  ['Only this one', [/Swimming/, /Diving/, /Swimming/]],
  ['This and following', [/Swimming/, /Diving/, /Diving/]],
  ['All events', [/Diving/, /Diving/, /Diving/]],
] as const) {
  test(`“${scope}”, edited offline, survives a restart and syncs`, async ({
    family,
    openPhone,
  }) => {
    await postEvent(family, 'Swimming', getDate(1), THREE_WEEKS);
    const parent = await openCalendar(await openPhone(family, 'parent'));
    const child = await openCalendar(await openPhone(family, 'child'));
    await setOffline(parent, true);

    await renameOccurrence(parent, 1, scope);
    await restartApp(parent);
    await expect(getRows(await openCalendar(parent), '16:00')).toHaveText([...expectedTitles]);
    await setOffline(parent, false);

    await expect(getRows(child, '16:00')).toHaveText([...expectedTitles]);
    await expect(getText(parent, 'Pending sync')).toHaveCount(0);
  });
}

test('deleting one week keeps the others', async ({ family, openPhone }) => {
  await postEvent(family, 'Swimming', getDate(1), THREE_WEEKS);
  const parent = await openCalendar(await openPhone(family, 'parent'));

  await getRows(parent, 'Swimming').nth(1).click();
  await tapButton(parent, 'Delete event');
  await tapButton(parent, 'Only this one');

  await expect(getRows(parent, '16:00')).toHaveCount(2);
  await expect
    .poll(async () => (await callAs(family, 'child', 'GET', 'events')).results[0].excluded_dates)
    .toEqual([getDate(8)]);
});

test('a service worker receives only their events', async ({ family, openPhone }) => {
  await postEvent(family, 'Picnic', getDate(1));
  await postEvent(family, 'Swimming', getDate(2), {
    assignee_ids: [family.members.service_worker.id],
  });

  const worker = await openCalendar(await openPhone(family, 'service_worker'));

  await expect(getRows(worker, '16:00')).toHaveText([/Swimming/]);
  expect(await worker.evaluate(() => JSON.stringify(localStorage))).not.toContain('Picnic');
});

test('an observer reads an event, and cannot add, edit or delete', async ({
  family,
  openPhone,
}) => {
  await postEvent(family, 'Picnic', getDate(1));
  const observer = await openCalendar(await openPhone(family, 'observer'));
  await expect(observer.getByRole('button', { name: 'New event' })).toBeHidden();

  await getRows(observer, 'Picnic').click();

  await expect(observer.getByRole('heading', { name: 'Picnic' })).toBeVisible();
  await expect(observer.getByRole('button', { name: /^(Edit|Delete) event/ })).toHaveCount(0);
});

test('a health event reaches no one outside its audience', async ({ family, openPhone }) => {
  const eventId = await postEvent(family, 'Therapy', getDate(1), { category: 'health' });
  await postEvent(family, 'Picnic', getDate(2));

  const adult = await openCalendar(await openPhone(family, 'adult'));

  await expect(getRows(adult, '16:00')).toHaveText([/Picnic/]);
  const readEverything = async (name: keyof typeof family.members) =>
    JSON.stringify([
      await callAs(family, name, 'GET', 'sync'),
      await callAs(family, name, 'GET', 'notifications'),
    ]);
  expect(await readEverything('co_parent')).toContain(eventId);
  for (const name of ['adult', 'child', 'service_worker', 'observer'] as const) {
    expect(await readEverything(name)).not.toContain(eventId);
  }
});

test('a missing title and an end before the start get field errors', async ({
  family,
  openPhone,
}) => {
  const parent = await openCalendar(await openPhone(family, 'parent'));

  await tapButton(parent, 'New event');
  await pickDateTime(parent, 'End date', getDate(-1));
  await tapButton(parent, 'Save');

  await expect(parent.getByRole('alert')).toHaveText([
    /Not saved yet/,
    'Please fill this in.',
    'The end can’t be before the start.',
  ]);
});

test('the editor warns about a busy member', async ({ family, openPhone }) => {
  await postEvent(family, 'Piano', getDate(0), { assignee_ids: [family.members.child.id] });
  const parent = await openCalendar(await openPhone(family, 'parent'));

  await tapButton(parent, 'New event');
  await pickDateTime(parent, 'Start time', '16:30');
  await parent.getByRole('checkbox', { name: 'Lena' }).click();

  await expect(getText(parent, /Lena already has “Piano”/)).toBeVisible();
});

test('an event is copied to the phone’s calendar on request', async ({ family, openPhone }) => {
  const parent = await openCalendar(await openPhone(family, 'parent'));

  await tapButton(parent, 'New event');
  await getField(parent, 'Title').fill('Picnic');
  await parent.getByRole('switch', { name: 'Copy to phone calendar' }).click();
  await tapButton(parent, 'Save');

  await expect(getText(parent, 'Copied to your phone’s calendar')).toBeVisible();
  const copies = await parent.evaluate(() => fakeControls.deviceCalendar.getEvents());
  expect(copies).toMatchObject([{ title: 'Picnic' }]);
});

test('a month older than the cache loads once the phone is online', async ({
  family,
  openPhone,
}) => {
  await postEvent(family, 'Wedding', '2019-06-15');
  const parent = await openCalendar(await openPhone(family, 'parent'), 'Month');
  await setOffline(parent, true);
  await pickDateTime(parent, 'Go to date', '2019-06-15');
  await expect(getText(parent, /over a year ago/)).toBeVisible();

  await setOffline(parent, false);

  await expect(getRows(parent, 'Wedding')).toBeVisible();
});

test('a date with events shows them, and a second tap opens the editor', async ({
  family,
  openPhone,
}) => {
  await postEvent(family, 'Picnic', '2040-06-15');
  const parent = await openCalendar(await openPhone(family, 'parent'), 'Month');
  await pickDateTime(parent, 'Go to date', '2040-06-01');

  await tapButton(parent, 'Friday, 15 June');
  await expect(getRows(parent, 'Picnic')).toBeVisible();
  await tapButton(parent, 'Friday, 15 June');

  await expect(parent.getByRole('button', { name: 'Start date, 15 Jun 2040' })).toBeVisible();
});

test('a swipe opens the next month', async ({ family, openPhone }) => {
  const parent = await openCalendar(await openPhone(family, 'observer'), 'Month');
  await pickDateTime(parent, 'Go to date', '2040-06-01');
  await expect(parent.getByRole('dialog')).toBeHidden();

  await parent.mouse.move(320, 300);
  await parent.mouse.down();
  await parent.mouse.move(80, 300, { steps: 8 });
  await parent.mouse.up();

  await expect(parent.getByRole('button', { name: 'Go to date, July 2040' })).toBeVisible();
});
