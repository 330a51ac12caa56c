import { openTile, tapButton } from '../support/actions';
import { createFamily } from '../support/family';
import { test } from '../support/screenshots';

test('notifications', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('notifications.title'));
  await capture(page, 'notifications-inbox');

  await tapButton(page, t('notifications.markAllRead'));
  await capture(page, 'notifications-read');
  await tapButton(page, t('notifications.settingsTitle'));
  await capture(page, 'notifications-settings');
});

test('notifications, empty and denied', async ({ openPhone, capture, t }) => {
  const page = await openPhone(await createFamily({ with_records: false }), 'child');
  await openTile(page, t('notifications.title'));
  await capture(page, 'notifications-empty');

  await page.evaluate(() => fakeControls.push.setPermission('denied'));
  await tapButton(page, t('notifications.settingsTitle'));
  const calendarSwitch = page.getByRole('switch').first();
  await calendarSwitch.click();
  await calendarSwitch.click();
  await capture(page, 'notifications-denied');
});
