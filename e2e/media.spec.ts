import type { Page } from '@playwright/test';

import { getField, getText, openTile, restartApp, setOffline, tapButton } from './support/actions';
import { callAs, createFamily, expect, test } from './support/fixtures';

async function expectImageLoaded(page: Page, label: string): Promise<void> {
  const image = page.getByAltText(label, { exact: true }).filter({ visible: true }).last();
  await expect(image).toHaveJSProperty('naturalWidth', 800);
}

async function addNote(page: Page, title: string, { hasPhoto }: { hasPhoto: boolean }) {
  await tapButton(page, 'New note');
  await getField(page, 'Title').fill(title);
  await getText(page, 'The family').last().click();
  if (hasPhoto) {
    await tapButton(page, 'Add a photo');
    await tapButton(page, 'Choose from library');
    await expectImageLoaded(page, 'Photo 1');
  }
  await tapButton(page, 'Save');
}

async function openNote(page: Page, title: string): Promise<void> {
  await openTile(page, 'Notes');
  await getText(page, title).click();
}

test('a photo taken offline survives a restart, and reaches another phone', async ({
  openPhone,
}) => {
  const family = await createFamily({ with_records: false });
  const author = await openPhone(family, 'parent');
  await setOffline(author, true);
  await openTile(author, 'Notes');
  await addNote(author, 'Flowers', { hasPhoto: true });
  await restartApp(author);
  await openNote(author, 'Flowers');
  await expectImageLoaded(author, 'Photo 1');

  await setOffline(author, false);

  const reader = await openPhone(family, 'child');
  await openNote(reader, 'Flowers');
  await expectImageLoaded(reader, 'Photo 1');
});

test('a failed upload keeps its note queued, and holds up no other', async ({ openPhone }) => {
  const family = await createFamily({ with_records: false });
  const getSavedTitles = async () =>
    (await callAs(family, 'parent', 'GET', 'notes')).results.map(
      (note: { title: string }) => note.title,
    );
  const page = await openPhone(family, 'parent');
  await page.route('**/api/v1/media', (route) => route.abort());
  await openTile(page, 'Notes');
  await addNote(page, 'Flowers', { hasPhoto: true });
  await addNote(page, 'Wi-Fi', { hasPhoto: false });
  await expect.poll(getSavedTitles).toEqual(['Wi-Fi']);

  await page.unrouteAll();

  await expect.poll(getSavedTitles, { timeout: 30_000 }).toEqual(['Flowers', 'Wi-Fi']);
});

test('a file that is not an image is refused, and does not block the queue', async ({
  openPhone,
}) => {
  const family = await createFamily({ with_records: false });
  const page = await openPhone(family, 'parent');
  // The fake picker's file is encoded through this method at upload time.
  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = async () => new Blob(['milk, eggs']);
  });
  await openTile(page, 'Notes');

  await addNote(page, 'Flowers', { hasPhoto: true });
  await expect(getText(page, 'This file isn’t a photo we can read.')).toBeVisible();
  await addNote(page, 'Wi-Fi', { hasPhoto: false });

  await expect
    .poll(() => callAs(family, 'parent', 'GET', 'notes'))
    .toMatchObject({ results: [{ title: 'Wi-Fi' }] });
});

test('an image loads after the access token has expired', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  const expiredHeader = `Bearer ${family.members.parent.tokens.access_token}`;
  await page.route('**/api/v1/{me,media/*}', (route) =>
    route.request().headers().authorization === expiredHeader
      ? route.continue({ headers: { authorization: 'Bearer expired' } })
      : route.continue(),
  );

  await openNote(page, 'Summer trip ideas');

  await expectImageLoaded(page, 'Photo 1');
});

test('the viewer pages through a note’s photos', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await openNote(page, 'Summer trip ideas');
  await tapButton(page, 'Photo 1');
  await expectImageLoaded(page, 'Photo 1 of 2');

  await tapButton(page, 'Next photo');

  await expectImageLoaded(page, 'Photo 2 of 2');
});

test('the viewer loads a photo on Retry', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await page.route('**/api/v1/media/*', (route) => route.abort());
  await openNote(page, 'Summer trip ideas');
  await tapButton(page, 'Photo 1');
  await expect(getText(page, 'Couldn’t load this photo.')).toBeVisible();
  await page.unrouteAll();

  await tapButton(page, 'Retry');

  await expectImageLoaded(page, 'Photo 1 of 2');
});
