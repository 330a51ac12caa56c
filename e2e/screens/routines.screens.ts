import { openTab, tapButton } from '../support/actions';
import { createFamily } from '../support/family';
import { getCheckbox } from '../support/points';
import { test } from '../support/screenshots';

test('routines, as a child', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'child');
  await openTab(page, t('tasks.title'));
  await openTab(page, t('tasks.sections.routines'));
  await capture(page, 'routines-child');
  await tapButton(page, 'Morning routine');
  await capture(page, 'routines-detail');
  await getCheckbox(page, 'Pack school bag').click();
  await getCheckbox(page, 'Feed Bruno').click();
  await capture(page, 'routines-completed');
});

test('routines, as a parent', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTab(page, t('tasks.title'));
  await openTab(page, t('tasks.sections.routines'));
  await capture(page, 'routines-parent');
});

test('routines, empty', async ({ openPhone, capture, t }) => {
  const page = await openPhone(await createFamily({ with_records: false }), 'parent');
  await openTab(page, t('tasks.title'));
  await openTab(page, t('tasks.sections.routines'));
  await capture(page, 'routines-empty');
  await tapButton(page, t('routines.createRoutine'));
  await tapButton(page, t('common.save'));
  await capture(page, 'routines-editor-error');
  await tapButton(page, t('routines.templates.morning.name'));
  await capture(page, 'routines-editor');
  await page.getByRole('switch', { name: t('routines.reminder') }).click();
  await page
    .getByRole('button', { name: `${t('routines.reminderTime')},` })
    .scrollIntoViewIfNeeded();
  await capture(page, 'routines-editor-end');
});
