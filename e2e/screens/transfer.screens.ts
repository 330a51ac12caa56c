import { getText, openTile, tapButton } from '../support/actions';
import { test } from '../support/screenshots';

test('import and export', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('more.settings'));
  await tapButton(page, t('settings.importCalendar'));
  await capture(page, 'transfer-import');

  await page.evaluate(() => fakeControls.documents.setNextDocument('plan.csv', 'Subject,Date'));
  await tapButton(page, t('transfer.import.chooseFile'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'transfer-import-error');

  await tapButton(page, t('transfer.import.chooseFile'));
  await getText(page, 'school-year.ics').waitFor();
  await capture(page, 'transfer-import-options');
  await getText(page, 'Science fair').scrollIntoViewIfNeeded();
  await capture(page, 'transfer-import-preview');

  await tapButton(page, t('transfer.import.confirm'));
  await getText(page, t('transfer.import.doneTitle')).waitFor();
  await capture(page, 'transfer-import-done');

  await tapButton(page, t('common.back'));
  await tapButton(page, t('settings.exportData'));
  await capture(page, 'transfer-export');
  await tapButton(page, t('transfer.export.create'));
  await getText(page, t('transfer.export.readyTitle')).waitFor();
  await capture(page, 'transfer-export-ready');
});
