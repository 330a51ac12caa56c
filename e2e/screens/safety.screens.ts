import { openTile, setOffline, tapButton } from '../support/actions';
import { createFamily } from '../support/family';
import { expect } from '../support/fixtures';
import { test } from '../support/screenshots';

test('safety', async ({ family, openPhone, capture, t }) => {
  const parent = await openPhone(family, 'parent');
  const child = await openPhone(family, 'child');
  await openTile(parent, t('safety.title'));
  await capture(parent, 'safety-parent');

  await tapButton(parent, t('safety.requestLocation'));
  await expect(child.getByRole('dialog')).toBeVisible();
  await capture(parent, 'safety-parent-waiting');
  await capture(child, 'safety-incoming-request');
  await tapButton(child, t('safety.decline'));

  await openTile(child, t('safety.title'));
  await capture(child, 'safety-child');
  await child.getByRole('switch').click();
  await capture(child, 'safety-child-disclosure');
  await tapButton(child, t('safety.disclosureDecline'));

  await child.evaluate(() => fakeControls.location.setPermission('denied'));
  await setOffline(child, true);
  await tapButton(child, t('safety.askPickup'));
  await tapButton(child, t('safety.pickupConfirm'));
  await capture(child, 'safety-child-not-sent');
  await setOffline(child, false);
  await tapButton(child, t('common.retry'));
  await expect(parent.getByText(t('safety.onMyWay'), { exact: true }).last()).toBeVisible();
  await capture(parent, 'safety-parent-pickup');

  await parent.getByRole('button', { name: t('safety.around', { distance: '200 m' }) }).click();
  await capture(parent, 'safety-place-editor');
});

test('safety, empty', async ({ openPhone, capture, t }) => {
  const page = await openPhone(await createFamily({ with_records: false }), 'parent');
  await openTile(page, t('safety.title'));
  await capture(page, 'safety-empty');

  await tapButton(page, t('safety.addPlace'));
  await tapButton(page, t('common.save'));
  await capture(page, 'safety-place-editor-error');
});
