import { randomUUID } from 'node:crypto';

import { tapButton } from '../support/actions';
import { test } from '../support/screenshots';

test('onboarding', async ({ installApp, capture, t }) => {
  const page = await installApp();
  await page.getByRole('heading', { name: 'Porchlight' }).waitFor();
  await capture(page, 'onboarding-welcome');
  await tapButton(page, t('onboarding.language'));
  await capture(page, 'onboarding-language');
  await tapButton(page, t('common.close'));

  const popupPromise = page.waitForEvent('popup');
  await tapButton(page, t('onboarding.signIn'));
  const popup = await popupPromise;
  await popup.setViewportSize(page.viewportSize()!);
  await capture(popup, 'onboarding-web-sign-in');
  await popup.locator('a.button').click();
  await popup.locator('[name=login]').fill(`${randomUUID().slice(0, 8)}@example.com`);
  await popup.locator('[name=password]').fill('short');
  await popup.getByRole('button').click();
  await capture(popup, 'onboarding-web-sign-up-error');
  await popup.locator('[name=password]').fill('a long passphrase');
  await popup.getByRole('button').click();

  await page.getByText(t('onboarding.chooseTitle')).waitFor();
  await capture(page, 'onboarding-choose');
  await tapButton(page, t('onboarding.joinByCode'));
  await tapButton(page, t('onboarding.joinSubmit'));
  await capture(page, 'onboarding-join-error');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('onboarding.createTitle'));
  await capture(page, 'onboarding-create');
});
