import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getField, getText, openTile, setOffline, tapButton } from './support/actions';
import { callAs, createFamily, expect, test } from './support/fixtures';
import { signIn, signUp, submitCreateFamily, submitInviteCode } from './support/onboarding';

const INVITE_CODE = /^[A-Z0-9]{4} [A-Z0-9]{4}$/;

async function openMember(page: Page, name: string): Promise<void> {
  await openTile(page, 'Members');
  await tapButton(page, name);
}

async function createInvite(page: Page, role: string): Promise<string> {
  await openTile(page, 'Members');
  await tapButton(page, 'Add a member');
  await tapButton(page, 'Invite a member');
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).click();
  await tapButton(page, 'Create invite');
  return readInviteCode(page);
}

async function readInviteCode(page: Page): Promise<string> {
  await expect(page.getByRole('heading', { name: 'Invite code' })).toBeVisible();
  return getText(page, INVITE_CODE).last().innerText();
}

async function confirmDialog(page: Page, label: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: label }).click();
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
}

test('acceptance 3: a second phone joins as a child, and the code works once', async ({
  installApp,
}) => {
  test.slow();
  const parent = await installApp();
  await signUp(parent);
  await submitCreateFamily(parent, 'Test Home', 'Sam');
  const code = await createInvite(parent, 'Child');

  const child = await installApp();
  await signUp(child, 'child');
  await submitInviteCode(child, code, 'Mia');

  await openTile(child, 'Members');
  await expect(child.getByRole('button', { name: /^Mia.*Child/ })).toBeVisible();
  await expect(getText(parent, 'Mia has joined')).toBeVisible();

  const latecomer = await installApp();
  await signUp(latecomer, 'child');
  await submitInviteCode(latecomer, code, 'Tom');
  await expect(getText(latecomer, /already used/)).toBeVisible();
});

test('a removed member returns to Create or Join, with nothing of the family left', async ({
  family,
  openPhone,
}) => {
  const parent = await openPhone(family, 'parent');
  const adult = await openPhone(family, 'adult');
  await openTile(adult, 'Lists');
  await expect.poll(() => readStorage(adult)).toContain('Groceries');

  await openMember(parent, 'Emir');
  await tapButton(parent, 'Remove from family');
  await confirmDialog(parent, 'Remove');

  await expect(getText(adult, 'Join by Invite Code')).toBeVisible();
  await expect
    .poll(() => readStorage(adult))
    .not.toMatch(new RegExp(`${family.id}|Maple House|Groceries|Amina`));
});

test('a role change alters the other phone’s tabs and cache at once', async ({
  family,
  openPhone,
}) => {
  const parent = await openPhone(family, 'parent');
  const adult = await openPhone(family, 'adult');
  await expect(adult.getByRole('tab', { name: /^Chat/ })).toBeVisible();
  await expect.poll(() => readStorage(adult)).toContain('Saturday clean-up');

  await openMember(parent, 'Emir');
  await tapButton(parent, 'Change role');
  await parent.getByRole('radio', { name: /^Observer/ }).click();
  await confirmDialog(parent, 'Change role');

  await expect(adult.getByRole('tab', { name: /^Chat/ })).toBeHidden();
  await expect.poll(() => readStorage(adult)).not.toContain('Saturday clean-up');
});

test('turning a child’s chat off removes the tab', async ({ family, openPhone }) => {
  const parent = await openPhone(family, 'parent');
  const child = await openPhone(family, 'child');
  await expect(child.getByRole('tab', { name: /^Chat/ })).toBeVisible();

  await openMember(parent, 'Lena');
  await parent.getByRole('switch', { name: 'Chat', exact: true }).click();

  await expect(child.getByRole('tab', { name: /^Chat/ })).toBeHidden();
});

test('a permission cannot be changed offline', async ({ family, openPhone }) => {
  const parent = await openPhone(family, 'parent');
  await openMember(parent, 'Lena');
  await setOffline(parent, true);

  await parent.getByRole('switch', { name: 'Health' }).click();

  await expect(getText(parent, /needs a connection/)).toBeVisible();
  await expect(parent.getByRole('switch', { name: 'Health' })).not.toBeChecked();
});

test('a parent adds a pet', async ({ family, openPhone }) => {
  const parent = await openPhone(family, 'parent');
  await openTile(parent, 'Members');

  await tapButton(parent, 'Add a member');
  await tapButton(parent, 'Add a pet');
  await getField(parent, 'Name').fill('Minka');
  await parent.getByRole('radio', { name: '🐱' }).click();
  await tapButton(parent, 'Save');

  await expect(parent.getByRole('button', { name: /^Minka.*Pet/ })).toContainText('🐱');
});

test('a child without a login gets one, and stays the same member', async ({
  family,
  openPhone,
  installApp,
}) => {
  const parent = await openPhone(family, 'parent');
  await openMember(parent, 'Mateo');
  await tapButton(parent, 'Add a login');
  const code = await readInviteCode(parent);

  const child = await installApp();
  await signUp(child, 'child');
  await submitInviteCode(child, code, 'Matti');

  await openTile(child, 'Members');
  await expect(child.getByRole('button', { name: /^Mateo.*You/ })).toBeVisible();
});

test('a child signs in with the password that a parent set', async ({
  family,
  openPhone,
  installApp,
}) => {
  const { username } = family.members.child;
  const parent = await openPhone(family, 'parent');
  await openMember(parent, 'Lena');
  await tapButton(parent, 'Reset password');
  await getField(parent, 'New password').fill('purple giraffe');
  await tapButton(parent, 'Set password');
  await expect(getText(parent, username)).toBeVisible();

  const child = await installApp();
  await signIn(child, username, 'purple giraffe');

  await expect(getText(child, 'Maple House')).toBeVisible();
});

test('a revoked invite leaves the list', async ({ openPhone }) => {
  const parent = await openPhone(await createFamily({ with_records: false }), 'parent');
  await createInvite(parent, 'Observer');

  await tapButton(parent, 'Revoke invite');
  await confirmDialog(parent, 'Revoke invite');

  await expect(parent.getByRole('heading', { name: 'Members' })).toBeVisible();
  await expect(getText(parent, INVITE_CODE)).toBeHidden();
});

test('an adult joins a second family and switches back', async ({ family, openPhone }) => {
  const otherFamily = await createFamily({ with_records: false });
  await callAs(otherFamily, 'parent', 'PATCH', `/api/v1/families/${otherFamily.id}`, {
    name: 'Oak House',
  });
  const id = randomUUID();
  await callAs(otherFamily, 'parent', 'POST', 'invites', { id, role: 'service_worker' });
  const { code } = await callAs(otherFamily, 'parent', 'GET', `invites/${id}`);
  const nanny = await openPhone(family, 'service_worker');

  await tapButton(nanny, 'Maple House, switch family');
  await submitInviteCode(nanny, code, 'Rosa');
  await tapButton(nanny, 'Oak House, switch family');
  await nanny.getByRole('radio', { name: /^Maple House/ }).click();

  await expect(nanny.getByRole('button', { name: 'Maple House, switch family' })).toBeVisible();
});

test('a parent sets the family’s time zone', async ({ family, openPhone }) => {
  const parent = await openPhone(family, 'parent');
  await openMember(parent, 'Maple House');

  await tapButton(parent, 'Time zone');
  await getField(parent, 'Search for a city').fill('new york');
  await tapButton(parent, 'New York');

  await expect(parent.getByRole('button', { name: /^Time zone.*New York/ })).toBeVisible();
});

test('an adult leaves the family', async ({ family, openPhone }) => {
  const adult = await openPhone(family, 'adult');
  await openMember(adult, 'Maple House');

  await tapButton(adult, 'Leave family');
  await confirmDialog(adult, 'Leave family');

  await expect(getText(adult, 'Join by Invite Code')).toBeVisible();
});

test('deleting the family closes it on every phone', async ({ family, openPhone }) => {
  const parent = await openPhone(family, 'parent');
  const adult = await openPhone(family, 'adult');
  await openMember(parent, 'Maple House');

  await tapButton(parent, 'Delete family');
  await getField(parent, 'Type DELETE to confirm').fill('DELETE');
  await tapButton(parent, 'Delete this family');

  await expect(getText(parent, 'Join by Invite Code')).toBeVisible();
  await expect(getText(adult, 'Join by Invite Code')).toBeVisible();
});

test('a parent deletes a child’s account', async ({ family, openPhone }) => {
  const parent = await openPhone(family, 'parent');
  await openMember(parent, 'Lena');

  await tapButton(parent, 'Delete child’s account');
  await getField(parent, 'Type DELETE to confirm').fill('DELETE');
  await tapButton(parent, 'Delete for good');

  await expect(parent.getByRole('heading', { name: 'Members' })).toBeVisible();
  await expect(callAs(family, 'child', 'GET', '/api/v1/me')).rejects.toThrow('401');
});
