import { openTile, tapButton } from '../support/actions';
import { createFamily } from '../support/family';
import { test } from '../support/screenshots';

test('rewards, as a child', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'child');
  await openTile(page, t('rewards.title'));
  await capture(page, 'rewards-child');
  await page.mouse.wheel(0, 700);
  await capture(page, 'rewards-history');
});

test('rewards, as a parent', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('rewards.title'));
  await capture(page, 'rewards-parent');
  await tapButton(page, t('rewards.adjust'));
  await capture(page, 'rewards-adjustment');
  await tapButton(page, t('common.close'));
  await tapButton(page, `${t('rewards.editReward')}: Ice cream`);
  await capture(page, 'rewards-editor');
});

test('rewards, empty', async ({ openPhone, capture, t }) => {
  const page = await openPhone(await createFamily({ with_records: false }), 'parent');
  await openTile(page, t('rewards.title'));
  await capture(page, 'rewards-empty');
});
