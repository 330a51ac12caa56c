import type { Page } from '@playwright/test';

import { getField, getText, openTile, restartApp, tapButton } from './support/actions';
import { API_URL } from './support/addresses';
import { callAs, expect, test } from './support/fixtures';
import { signUp } from './support/onboarding';

async function submitDeletion(page: Page): Promise<void> {
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await tapButton(page, 'Delete my account');
}

function getSignInButton(page: Page) {
  return page.getByRole('button', { name: 'Sign in' });
}

test('acceptance 11: an owner with other members must transfer ownership first', async ({
  family,
  openPhone,
}) => {
  const owner = await openPhone(family, 'parent');
  await openTile(owner, 'Settings');

  await tapButton(owner, 'Delete Account');

  await expect(getText(owner, 'Transfer ownership first')).toBeVisible();
  await expect(getField(owner, 'Type DELETE to confirm')).toBeHidden();

  await tapButton(owner, 'Transfer ownership');
  await tapButton(owner, 'Jonas');
  await owner.getByRole('alertdialog').getByRole('button', { name: 'Transfer' }).click();
  await submitDeletion(owner);

  await expect(getSignInButton(owner)).toBeVisible();
  await expect(callAs(family, 'parent', 'GET', '/api/v1/me')).rejects.toThrow('401');
});

test('a user without a family deletes their account', async ({ installApp }) => {
  const page = await installApp();
  await signUp(page);
  await tapButton(page, 'Settings');

  await tapButton(page, 'Delete Account');
  await submitDeletion(page);

  await expect(getSignInButton(page)).toBeVisible();
});

test('the web page deletes an account without the app', async ({ family, createPage }) => {
  const page = await createPage();
  await page.goto(`${API_URL}/accounts/delete`);

  await page.getByLabel('Email or username').fill(family.members.adult.username);
  await page.getByLabel('Password').fill(family.password);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is closed' })).toBeVisible();
  await expect(callAs(family, 'adult', 'GET', '/api/v1/me')).rejects.toThrow('401');
});

test('only screens opened after the opt-in are reported', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await page.clock.install();
  await restartApp(page);
  const reportedNames: string[] = [];
  page.on('requestfinished', (request) => {
    if (!request.url().includes('/analytics/') || request.method() !== 'POST') return;
    for (const { name } of request.postDataJSON().events) reportedNames.push(name);
  });
  await openTile(page, 'Settings');
  await page.clock.fastForward('01:00');

  await page.getByRole('switch', { name: 'Share usage analytics' }).click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('session/v1')))
    .toContain('"analytics_opt_in":true');
  await tapButton(page, 'Privacy summary');
  await expect(getText(page, 'Who sees what')).toBeVisible();
  await page.clock.fastForward('01:00');

  await expect.poll(() => reportedNames).toEqual(['screen.PrivacySummary']);
});

test('the chosen language outlasts a restart', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, 'Settings');

  await tapButton(page, 'Language');
  await page.getByRole('radio', { name: 'Bosanski' }).click();
  await expect(getText(page, 'Izbriši račun')).toBeVisible();
  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Više' })).toBeVisible();
});
