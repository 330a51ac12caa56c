import { getField, openTile, setOffline, tapButton } from '../support/actions';
import { createFamily } from '../support/family';
import { test } from '../support/screenshots';

test('lists', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('lists.title'));
  await capture(page, 'lists');

  await tapButton(page, 'Groceries');
  await capture(page, 'lists-shopping');
  await tapButton(page, t('lists.editSuggestions'));
  await capture(page, 'lists-suggestions');
  await tapButton(page, t('common.close'));
  await setOffline(page, true);
  await getField(page, t('lists.newItem')).fill('3 limes');
  await tapButton(page, t('lists.addItem'));
  await page.getByRole('checkbox', { name: 'Yogurt' }).click();
  await capture(page, 'lists-shopping-offline');

  await tapButton(page, 'Milk');
  await capture(page, 'lists-item-editor');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('lists.editList'));
  await capture(page, 'lists-editor');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.back'));
  await tapButton(page, 'Saturday clean-up');
  await capture(page, 'lists-checklist');
});

test('lists, empty', async ({ openPhone, capture, t }) => {
  const page = await openPhone(await createFamily({ with_records: false }), 'parent');
  await openTile(page, t('lists.title'));
  await capture(page, 'lists-empty');

  await tapButton(page, t('lists.newList'));
  await tapButton(page, t('common.save'));
  await capture(page, 'lists-editor-error');
});
