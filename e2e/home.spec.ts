import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getField, getText, openTab, setOffline, tapButton } from './support/actions';
import { callAs, expect, test } from './support/fixtures';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

async function expectRowOpens(page: Page, rowText: string, heading: string): Promise<void> {
  await page.getByRole('button').filter({ hasText: rowText }).first().click();
  await expect(getHeading(page, heading).first()).toBeVisible();
  await tapButton(page, 'Back');
}

test('a parent’s rows open their screens', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');

  await expectRowOpens(page, 'Swimming', 'Swimming');
  await expectRowOpens(page, 'Morning routine', 'Morning routine');
  await expectRowOpens(page, 'Sign the trip form', 'Sign the trip form');
  await expectRowOpens(page, 'Tidy your room', 'Tidy your room');
  await expectRowOpens(page, 'Rosa has joined', 'Rosa');
});

test('a parent approves from Home, and the child’s points follow', async ({
  family,
  openPhone,
}) => {
  const parent = await openPhone(family, 'parent');
  const child = await openPhone(family, 'child');

  await parent.getByRole('button', { name: /^Approve.*Tidy your room/ }).click();

  await expect(parent.getByRole('button', { name: 'To approve: 1' })).toBeVisible();
  await expect(child.getByRole('button', { name: /Points: 100/ })).toBeVisible();
});

test('a child finishes a routine on Home', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'child');

  await page.getByRole('checkbox', { name: 'Pack school bag' }).click();
  await page.getByRole('checkbox', { name: 'Feed Bruno' }).click();

  await expect(page.getByRole('button', { name: /Points: 95/ })).toBeVisible();
});

test('an adult sees own points, and no approvals or doses', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'adult');

  await expect(getText(page, /Waiting for you|Amoxicillin/)).toHaveCount(0);
  await expectRowOpens(page, 'Points', 'Rewards');
});

test('a service worker sees only what is assigned or shared', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'service_worker');

  await expect(getText(page, /Pancake breakfast|Morning routine|Saturday clean-up/)).toHaveCount(0);
  await expectRowOpens(page, 'Swimming', 'Swimming');
  await expectRowOpens(page, 'Groceries', 'Groceries');
});

test('an observer has the calendar and shared lists', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'observer');

  await expect(page.getByRole('tab')).toContainText(['Home', 'Calendar', 'More']);
  await expect(page.getByRole('tab')).toHaveCount(3);
  await expectRowOpens(page, 'Pancake breakfast', 'Pancake breakfast');
});

test('the day rolls over at midnight', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await page.clock.install();
  await page.reload();
  await expect(getText(page, 'Pancake breakfast')).toBeVisible();

  await page.clock.fastForward('24:00:00');

  await expect(getText(page, 'Pancake breakfast')).toHaveCount(0);
});

test('search works offline, without accents, and opens its result', async ({
  family,
  openPhone,
}) => {
  await callAs(family, 'parent', 'POST', 'notes', { id: randomUUID(), title: 'Ćevapi', body: '' });
  const page = await openPhone(family, 'parent');
  await setOffline(page, true);
  await tapButton(page, 'Search');

  await getField(page, 'Events, tasks, notes and more').fill('cevapi');

  await expectRowOpens(page, 'Ćevapi', 'Ćevapi');
});

test('search finds nothing that the member may not see', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'child');
  await tapButton(page, 'Search');

  await getField(page, 'Events, tasks, notes and more').fill('roller skates');

  await expect(getText(page, 'Nothing found for “roller skates”')).toBeVisible();
});

test('a tap on the open tab scrolls it to the top', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  const greeting = page.getByRole('heading', { name: /^Good \w+, Amina/ });
  await page.getByRole('heading', { name: 'New for you' }).scrollIntoViewIfNeeded();
  await expect(greeting).not.toBeInViewport();

  await openTab(page, 'Home');

  await expect(greeting).toBeInViewport();
});
