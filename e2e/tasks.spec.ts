import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import {
  getField,
  getText,
  openTab,
  pickDateTime,
  restartApp,
  setOffline,
  tapButton,
} from './support/actions';
import type { TestFamily } from './support/family';
import { callAs, createFamily, expect, test } from './support/fixtures';
import { expectBalance, getCheckbox, getServerAmounts, openTasks } from './support/points';

async function createFamilyWithTask(fields: object): Promise<TestFamily> {
  const family = await createFamily({ with_records: false });
  const task = { id: randomUUID(), title: 'Feed the fish', assignee_id: family.members.child.id };
  await callAs(family, 'parent', 'POST', 'tasks', { ...task, ...fields });
  return family;
}

/** By role, because Home shows the same task behind the Tasks tab. */
function getTaskRow(page: Page): Locator {
  return page.getByRole('button', { name: /^(Photo proof )?Feed the fish/ });
}

async function submitPhoto(child: Page): Promise<void> {
  await getCheckbox(child, 'Feed the fish').click();
  await tapButton(child, 'Choose from library');
}

test('acceptance 4: a child finishes a 10-point task and gains 10', async ({ openPhone }) => {
  const family = await createFamily({ with_records: false });
  const parent = await openTasks(await openPhone(family, 'parent'));
  const child = await openTasks(await openPhone(family, 'child'));
  await tapButton(parent, 'New task');
  await getField(parent, 'What needs doing?').fill('Feed the fish');
  await getCheckbox(parent, 'Lena').click();
  await getField(parent, 'Points').fill('10');
  await tapButton(parent, 'Save');
  await expectBalance(child, 0);

  await getCheckbox(child, 'Feed the fish').click();

  await expectBalance(child, 10);
  await expect.poll(() => getServerAmounts(family)).toEqual([10]);
});

test('acceptance 4, offline: the points show at once, and sync once', async ({ openPhone }) => {
  const family = await createFamilyWithTask({ points: 10 });
  const child = await openTasks(await openPhone(family, 'child'));
  await setOffline(child, true);

  await getCheckbox(child, 'Feed the fish').click();
  await expectBalance(child, 10);
  await restartApp(child);
  await expectBalance(await openTasks(child), 10);
  await openTab(child, 'Done');
  await expect(getText(child, 'Pending sync')).toBeVisible();
  expect(await getServerAmounts(family)).toEqual([]);
  await setOffline(child, false);

  await expect.poll(() => getServerAmounts(family)).toEqual([10]);
  await expect(getText(child, 'Pending sync')).toBeHidden();
  await expectBalance(child, 10);
});

test('a photo is sent back, retaken and approved', async ({ openPhone }) => {
  const family = await createFamilyWithTask({ points: 15, requires_photo: true });
  const parent = await openTasks(await openPhone(family, 'parent'));
  const child = await openTasks(await openPhone(family, 'child'));

  await submitPhoto(child);
  await tapButton(parent, 'Send back');
  await getField(parent, 'What’s still missing?').fill('The small tank too');
  await tapButton(parent, 'Send back');
  await expect(getTaskRow(child)).toContainText('Sent back: The small tank too');
  await submitPhoto(child);
  await expectBalance(child, 0);
  await tapButton(parent, 'Approve');

  await expectBalance(child, 15);
});

test('a photo taken offline survives a restart', async ({ openPhone }) => {
  const family = await createFamilyWithTask({ requires_photo: true });
  const child = await openTasks(await openPhone(family, 'child'));
  await setOffline(child, true);
  await submitPhoto(child);
  await expect(getTaskRow(child)).toContainText('Waiting for approval');

  await restartApp(child);
  await openTasks(child);
  await setOffline(child, false);

  const parent = await openTasks(await openPhone(family, 'parent'));
  await expect(getTaskRow(parent)).toContainText('Lena sent a photo');
});

test('a rotating chore passes to the next member', async ({ family, openPhone }) => {
  const child = await openTasks(await openPhone(family, 'child'));
  const parent = await openTasks(await openPhone(family, 'parent'));
  await parent.getByRole('radio', { name: 'Jonas' }).click();
  await expect(getCheckbox(parent, 'Walk Bruno')).toBeHidden();

  await getCheckbox(child, 'Walk Bruno').click();

  await expect(parent.getByRole('button', { name: /^Walk Bruno/ })).toContainText('Tomorrow');
});

test('a due time schedules a reminder, and completing removes it', async ({ openPhone }) => {
  const parent = await openTasks(
    await openPhone(await createFamily({ with_records: false }), 'parent'),
  );
  const getScheduled = () =>
    parent.evaluate(() => JSON.stringify(fakeControls.push.getScheduled()));
  await tapButton(parent, 'New task');
  await getField(parent, 'What needs doing?').fill('Call the plumber');
  await parent.getByRole('radio', { name: 'Tomorrow' }).click();
  await parent.getByRole('switch', { name: 'Time and reminder' }).click();
  await pickDateTime(parent, 'Due time', '09:15');

  await tapButton(parent, 'Save');
  await expect.poll(getScheduled).toContain('Call the plumber');
  await getCheckbox(parent, 'Call the plumber').click();

  await expect.poll(getScheduled).not.toContain('Call the plumber');
});
