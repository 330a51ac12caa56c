import { getField, openTile, restartApp, tapButton } from '../support/actions';
import { createFamily } from '../support/family';
import { test } from '../support/screenshots';

test('notes', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'co_parent');
  await openTile(page, t('notes.title'));
  await capture(page, 'notes');

  await tapButton(page, 'Summer trip ideas');
  await capture(page, 'notes-note');
  await tapButton(page, t('notes.editNote'));
  await capture(page, 'notes-editor');
  await page.getByRole('radio', { name: t('notes.visibilities.members') }).click();
  await tapButton(page, t('common.save'));
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await capture(page, 'notes-editor-error');
});

test('notes, empty', async ({ openPhone, capture, t }) => {
  const page = await openPhone(await createFamily({ with_records: false }), 'parent');
  await openTile(page, t('notes.title'));
  await capture(page, 'notes-empty');

  await tapButton(page, t('notes.newNote'));
  await getField(page, t('notes.noteTitle')).fill('Lemon cake');
  await restartApp(page);
  await openTile(page, t('notes.title'));
  await capture(page, 'notes-draft');
});
