import type { Page } from '@playwright/test';

import { getField, getText, openTile, restartApp, tapButton } from './support/actions';
import { callAs, expect, test } from './support/fixtures';

async function openNotes(page: Page): Promise<Page> {
  await openTile(page, 'Notes');
  return page;
}

async function startNote(page: Page, title: string, body: string): Promise<void> {
  await tapButton(page, 'New note');
  await getField(page, 'Title').fill(title);
  await getField(page, 'Text').fill(body);
}

test('a note with a photo reaches the chosen member only', async ({ family, openPhone }) => {
  const adult = await openNotes(await openPhone(family, 'adult'));
  const child = await openNotes(await openPhone(family, 'child'));

  await startNote(adult, 'Guitar chords', 'E minor, then G');
  await tapButton(adult, 'Add a photo');
  await tapButton(adult, 'Choose from library');
  await expect(adult.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await adult.getByRole('radio', { name: 'Chosen members' }).click();
  await adult.getByRole('checkbox', { name: 'Lena' }).click();
  await tapButton(adult, 'Save');

  await tapButton(child, 'Guitar chords');
  const photo = child.getByRole('button', { name: 'Photo 1', exact: true }).locator('img');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  expect(JSON.stringify(await callAs(family, 'parent', 'GET', 'sync'))).not.toContain('chords');
});

test('typed text survives a closed app, and its draft ends with Save', async ({
  family,
  openPhone,
}) => {
  const parent = await openNotes(await openPhone(family, 'parent'));
  await startNote(parent, 'Lemon cake', '3 eggs, 2 lemons');

  await restartApp(parent);
  await tapButton(await openNotes(parent), 'Keep writing');

  await expect(getField(parent, 'Text')).toHaveValue('3 eggs, 2 lemons');
  await tapButton(parent, 'Save');
  await expect(getText(parent, /^Lemon cake$/)).toBeVisible();
  expect(await parent.evaluate(() => Object.keys(localStorage).join())).not.toContain('draft/');
});

test('a restored draft is discarded only after a question', async ({ family, openPhone }) => {
  const parent = await openNotes(await openPhone(family, 'parent'));
  await startNote(parent, 'Lemon cake', '3 eggs');
  await restartApp(parent);
  await tapButton(await openNotes(parent), 'Keep writing');
  await expect(getField(parent, 'Text')).toHaveValue('3 eggs');

  await tapButton(parent, 'Close');
  await tapButton(parent, 'Discard');

  await tapButton(parent, 'New note');
  await expect(getField(parent, 'Text')).toHaveValue('');
});

test('a sync during typing keeps the text, and both edits merge', async ({ family, openPhone }) => {
  const { results } = await callAs(family, 'parent', 'GET', 'notes');
  const note = results.find(({ title }: { title: string }) => title === 'Gift ideas for Jonas');
  const parent = await openNotes(await openPhone(family, 'parent'));
  await tapButton(parent, note.title);
  await tapButton(parent, 'Edit note');
  await getField(parent, 'Text').fill('A telescope');

  await callAs(family, 'parent', 'PATCH', `notes/${note.id}`, { title: 'Renamed elsewhere' });
  await expect
    .poll(() => parent.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Renamed elsewhere');
  await tapButton(parent, 'Save');

  await expect
    .poll(() => callAs(family, 'parent', 'GET', `notes/${note.id}`))
    .toMatchObject({ title: 'Renamed elsewhere', body: 'A telescope' });
});

test('search finds a word in a note’s text', async ({ family, openPhone }) => {
  const parent = await openNotes(await openPhone(family, 'parent'));

  await getField(parent, 'Search notes').fill('CABIN');

  await expect(getText(parent, 'Summer trip ideas')).toBeVisible();
  await expect(getText(parent, 'Wi-Fi and spare key')).toBeHidden();
});

test('a pinned note is pinned on its readers’ phones', async ({ family, openPhone }) => {
  const author = await openNotes(await openPhone(family, 'co_parent'));
  const child = await openNotes(await openPhone(family, 'child'));

  await tapButton(author, 'Pin Summer trip ideas');

  await expect(child.getByRole('img', { name: 'Pinned' })).toHaveCount(2);
});
