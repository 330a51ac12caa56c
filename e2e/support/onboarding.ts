import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getField, tapButton } from './actions';

const PASSWORD = 'a long passphrase';

async function openSignInPage(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await tapButton(page, 'Sign in');
  return popup;
}

/** Signs in from Welcome, through the server's pages. */
export async function signIn(page: Page, login: string, password = PASSWORD): Promise<void> {
  const popup = await openSignInPage(page);
  await popup.getByLabel('Email or username').fill(login);
  await popup.getByLabel('Password').fill(password);
  await popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
}

/** Creates an account from Welcome, through the server's pages, and returns its login. */
export async function signUp(page: Page, kind: 'adult' | 'child' = 'adult'): Promise<string> {
  const name = `user${randomUUID().slice(0, 8)}`;
  const login = kind === 'child' ? name : `${name}@example.com`;
  const popup = await openSignInPage(page);
  await popup.getByRole('link', { name: 'Create an account' }).click();
  if (kind === 'child') await popup.getByRole('link', { name: 'I’m a child' }).click();
  await popup.getByLabel(kind === 'child' ? 'Username' : 'Email address').fill(login);
  await popup.getByLabel('New password').fill(PASSWORD);
  await popup.getByRole('button', { name: 'Create account' }).click({ noWaitAfter: true });
  return login;
}

export async function submitCreateFamily(
  page: Page,
  name: string,
  displayName: string,
): Promise<void> {
  await tapButton(page, 'Create Family');
  await getField(page, 'Family name').fill(name);
  await getField(page, 'Your name').fill(displayName);
  await page.getByRole('button', { name: 'Create', exact: true }).click();
}

export async function submitInviteCode(
  page: Page,
  code: string,
  displayName: string,
): Promise<void> {
  await tapButton(page, 'Join by Invite Code');
  await getField(page, 'Invite code').fill(code);
  await getField(page, 'Your name').fill(displayName);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}
