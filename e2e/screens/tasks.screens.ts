import { getField, openTab, setOffline, tapButton } from '../support/actions';
import { createFamily } from '../support/family';
import { getCheckbox } from '../support/points';
import { test } from '../support/screenshots';

test('tasks, as a parent', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTab(page, t('tasks.title'));
  await capture(page, 'tasks-open');
  await tapButton(page, t('tasks.sendBack'));
  await capture(page, 'tasks-send-back');
  await tapButton(page, t('common.close'));
  await page.getByRole('button', { name: /Tidy your room.*Lena/ }).click();
  await capture(page, 'tasks-approval');
  // In German, "Send back" starts with the word for "Back".
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();

  await page.getByRole('heading', { name: t('rewards.waitingForYou') }).hover();
  await page.mouse.wheel(0, 380);
  await capture(page, 'tasks-open-scrolled');
  await tapButton(page, 'Walk Bruno');
  await capture(page, 'tasks-detail');
  await tapButton(page, t('tasks.editTask'));
  await capture(page, 'tasks-editor');
  await getField(page, t('tasks.notes')).focus();
  await capture(page, 'tasks-editor-end');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.back'));
  await openTab(page, t('tasks.sections.done'));
  await capture(page, 'tasks-done');
});

test('tasks, as a child', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'child');
  await openTab(page, t('tasks.title'));
  await capture(page, 'tasks-child');
  await setOffline(page, true);
  await getCheckbox(page, 'Walk Bruno').click();
  await openTab(page, t('tasks.sections.done'));
  await capture(page, 'tasks-child-offline');
});

test('tasks, empty', async ({ openPhone, capture, t }) => {
  const page = await openPhone(await createFamily({ with_records: false }), 'parent');
  await openTab(page, t('tasks.title'));
  await capture(page, 'tasks-empty');
  await tapButton(page, t('tasks.newTask'));
  await getField(page, t('rewards.pointsLabel')).fill('1001');
  await tapButton(page, t('common.save'));
  await capture(page, 'tasks-editor-error');
});
