import type { Locator, Page } from '@playwright/test';

/** Screens under the top one stay in the page, so text lookups must skip hidden matches. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Taps the last button whose name starts with name. The last one is the one in an open sheet. */
export async function tapButton(page: Page, name: string): Promise<void> {
  await page
    .getByRole('button', { name: startsWith(name) })
    .last()
    .click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page
    .getByRole('tab', { name: startsWith(name) })
    .last()
    .click();
}

export async function openTile(page: Page, name: string): Promise<void> {
  await page.getByRole('tab').last().click();
  await tapButton(page, name);
}

/** Sets a DateTimeButton to `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await tapButton(page, `${label},`);
  const input = page.getByRole('dialog', { name: label }).getByRole('textbox');
  await input.fill(value);
  await input.press('Enter');
}

/** Cuts the phone off from the API, and keeps the app itself loadable for a restart. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.evaluate((value) => fakeControls.network.setOffline(value), isOffline);
}

/** Quits the app and opens it again. An offline phone stays offline. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
}

function startsWith(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}
