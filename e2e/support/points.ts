import { expect, type Locator, type Page } from '@playwright/test';

import { openTab } from './actions';
import { callAs, type TestFamily } from './family';

export async function openTasks(page: Page): Promise<Page> {
  await openTab(page, 'Tasks');
  return page;
}

export function getCheckbox(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

/** The balance in the title line of a child's Tasks tab. */
export async function expectBalance(page: Page, points: number): Promise<void> {
  await expect(page.getByRole('button', { name: `Rewards, ${points} points` })).toBeVisible();
}

/** The child's transactions on the server, oldest first. */
export async function getServerAmounts(family: TestFamily): Promise<number[]> {
  const page: { results: { amount: number }[] } = await callAs(
    family,
    'child',
    'GET',
    'point-transactions',
  );
  return page.results.map(({ amount }) => amount).reverse();
}
