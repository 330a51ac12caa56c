import { getField, getText, openTile, restartApp, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { signIn, signUp, submitCreateFamily } from './support/onboarding';

test('acceptance 1: a new family has the empty checklist and one parent', async ({
  installApp,
}) => {
  const page = await installApp();

  await signUp(page);
  await submitCreateFamily(page, 'Test Home', 'Sam');

  await expect(getText(page, 'Test Home')).toBeVisible();
  await expect(getText(page, '0 of 3')).toBeVisible();
  await openTile(page, 'Members');
  await expect(page.getByRole('button', { name: /Parent/ })).toHaveText([/Sam/]);
});

test('a child signs in with a username, and stays signed in', async ({ family, installApp }) => {
  const page = await installApp();
  await signIn(page, family.members.child.username, family.password);
  await expect(getText(page, 'Hi, Lena!')).toBeVisible();

  await restartApp(page);

  await expect(getText(page, 'Hi, Lena!')).toBeVisible();
});

test('the language chosen at Welcome reaches the sign-in page', async ({ installApp }) => {
  const page = await installApp();
  await tapButton(page, 'Language');
  await page.getByRole('radio', { name: 'Bosanski' }).click();

  const popup = page.waitForEvent('popup');
  await tapButton(page, 'Prijavi se');

  await expect((await popup).getByLabel('Lozinka')).toBeVisible();
});

test('an invalid form keeps what was typed', async ({ installApp }) => {
  const page = await installApp();
  await signUp(page);

  await submitCreateFamily(page, 'Test Home', '   ');

  await expect(getText(page, 'Please fill this in.')).toBeVisible();
  await expect(getField(page, 'Family name')).toHaveValue('Test Home');
});
