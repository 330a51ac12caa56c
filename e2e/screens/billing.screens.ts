import { openTile, setOffline, tapButton } from '../support/actions';
import { createFamily } from '../support/family';
import { test } from '../support/screenshots';

test('subscription, at a limit', async ({ openPhone, capture, t }) => {
  const page = await openPhone(await createFamily({ tier: 'free' }), 'parent');
  const buyLabel = t('billing.buy', { tier: t('billing.tiers.premium') });
  await openTile(page, t('lists.title'));
  await tapButton(page, t('lists.newList'));
  await capture(page, 'billing-limit');

  await setOffline(page, true);
  await capture(page, 'billing-offline');
  await page.evaluate(() => fakeControls.billing.setOutcome('store unavailable'));
  await setOffline(page, false);
  await capture(page, 'billing-unavailable');

  await page.evaluate(() => fakeControls.billing.setOutcome('fail'));
  await tapButton(page, t('common.retry'));
  await tapButton(page, buyLabel);
  await capture(page, 'billing-failed');
  await page.evaluate(() => fakeControls.billing.setOutcome('await approval'));
  await tapButton(page, buyLabel);
  await capture(page, 'billing-pending');
  await page.evaluate(() => fakeControls.billing.approvePendingPurchase());
  await page.getByText(t('billing.thanks')).waitFor();
  await capture(page, 'billing-success');
});

test('subscription, on Premium', async ({ family, openPhone, capture, t }) => {
  const owner = await openPhone(family, 'parent');
  await openTile(owner, t('billing.tiers.premium'));
  await capture(owner, 'billing-owner');

  const coParent = await openPhone(family, 'co_parent');
  await openTile(coParent, t('billing.tiers.premium'));
  await capture(coParent, 'billing-not-owner');
});
