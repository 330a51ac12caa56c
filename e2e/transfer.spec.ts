import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getText, openTile, setOffline, tapButton } from './support/actions';
import { callAs, createFamily, expect, test } from './support/fixtures';

async function openSetting(page: Page, name: string): Promise<void> {
  await openTile(page, 'Settings');
  await tapButton(page, name);
}

test('a school calendar is previewed, imported for a child, and not duplicated', async ({
  openPhone,
}) => {
  const family = await createFamily({ with_records: false });
  const page = await openPhone(family, 'parent');
  await openSetting(page, 'Import a calendar');

  await tapButton(page, 'Choose a file');
  await expect(getText(page, '4 new events')).toBeVisible();
  await expect(page.getByRole('button', { name: /cancelled.*Bake sale/ })).toBeVisible();
  expect((await callAs(family, 'parent', 'GET', 'events')).results).toEqual([]);
  await page.getByRole('checkbox', { name: 'Lena' }).click();
  await page.getByRole('radio', { name: 'School' }).click();
  await tapButton(page, 'Import events');

  await expect(getText(page, 'Your calendar is in')).toBeVisible();
  const expectedEvent = { category: 'school', assignee_ids: [family.members.child.id] };
  const { results } = await callAs(family, 'child', 'GET', 'events');
  expect(results).toMatchObject(Array(4).fill(expectedEvent));
  await tapButton(page, 'Choose another file');
  await expect(getText(page, '4 already here')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('a file that is no calendar gets a message', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await openSetting(page, 'Import a calendar');
  await page.evaluate(() => fakeControls.documents.setNextDocument('plan.csv', 'Subject,Date'));

  await tapButton(page, 'Choose a file');

  await expect(page.getByRole('alert')).toContainText('This isn’t a calendar file');
});

test('importing offline says that it needs a connection', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await openSetting(page, 'Import a calendar');
  await setOffline(page, true);

  await tapButton(page, 'Choose a file');

  await expect(page.getByRole('alert')).toContainText('This needs a connection');
});

test('the worker builds an export, and the app shares it', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await openSetting(page, 'Export');
  await tapButton(page, 'Create export');
  await expect(getText(page, 'Your export is ready')).toBeVisible();

  const download = page.waitForEvent('download');
  await tapButton(page, 'Save or share');

  // A ZIP file stores its entries' names uncompressed.
  const archive = await readFile(await (await download).path(), 'latin1');
  for (const name of ['calendar.ics', 'data/tasks.json', 'images/']) {
    expect(archive.includes(name), name).toBe(true);
  }
});
