import { getText, openTile, tapButton } from '../support/actions';
import { test } from '../support/screenshots';

test('media', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('notes.title'));
  await getText(page, 'Summer trip ideas').click();
  await tapButton(page, t('notes.photo', { number: 1 }));
  await capture(page, 'media-viewer');
  await page.route('**/api/v1/media/*', (route) => route.abort());
  await tapButton(page, t('media.next'));
  await getText(page, t('media.loadFailed')).waitFor();
  await capture(page, 'media-viewer-error');

  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.back'));
  await tapButton(page, t('notes.newNote'));
  await tapButton(page, t('notes.addPhoto'));
  await capture(page, 'media-picker');
  await tapButton(page, t('media.chooseFromLibrary'));
  await capture(page, 'media-picked');
});
