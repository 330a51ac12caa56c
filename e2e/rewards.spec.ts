import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getField, getText, openTile, setOffline, tapButton } from './support/actions';
import type { TestFamily } from './support/family';
import { callAs, createFamily, expect, test } from './support/fixtures';
import { getServerAmounts } from './support/points';

/** The catalog holds ice cream for 20 points. */
async function createFamilyWithBalance(amount: number): Promise<TestFamily> {
  const family = await createFamily({ with_records: false });
  const adjustment = { member_id: family.members.child.id, amount, title: 'Helping out' };
  await callAs(family, 'parent', 'POST', 'point-transactions', { id: randomUUID(), ...adjustment });
  await callAs(family, 'parent', 'POST', 'rewards', {
    id: randomUUID(),
    name: 'Ice cream',
    cost: 20,
  });
  return family;
}

async function openRewards(page: Page): Promise<Page> {
  await openTile(page, 'Rewards');
  return page;
}

function getBalance(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

test('acceptance 5: with 5 points, Redeem is disabled at a cost of 20', async ({ openPhone }) => {
  const child = await openRewards(await openPhone(await createFamilyWithBalance(5), 'child'));

  await expect(getBalance(child, 'Your points: 5')).toBeVisible();
  await expect(child.getByRole('button', { name: 'Redeem: Ice cream' })).toBeDisabled();
  await expect(getText(child, '15 more to go')).toBeVisible();
});

test('points are deducted when a parent approves', async ({ openPhone }) => {
  const family = await createFamilyWithBalance(30);
  const child = await openRewards(await openPhone(family, 'child'));
  const parent = await openRewards(await openPhone(family, 'parent'));

  await tapButton(child, 'Redeem');
  await expect(getBalance(child, 'Your points: 30')).toBeVisible();
  await tapButton(parent, 'Approve');

  await expect(getBalance(child, 'Your points: 10')).toBeVisible();
});

test('an offline approval that the balance no longer covers is refused', async ({ openPhone }) => {
  const family = await createFamilyWithBalance(30);
  const parent = await openRewards(await openPhone(family, 'parent'));
  await tapButton(await openRewards(await openPhone(family, 'child')), 'Redeem');
  await expect(getText(parent, 'Lena would like this')).toBeVisible();
  await setOffline(parent, true);
  await tapButton(parent, 'Approve');
  const adjustment = { member_id: family.members.child.id, amount: -15, title: 'Broken vase' };
  await callAs(family, 'co_parent', 'POST', 'point-transactions', {
    id: randomUUID(),
    ...adjustment,
  });

  await setOffline(parent, false);

  await expect(getText(parent, 'Lena is 5 points short')).toBeVisible();
  await expect(getBalance(parent, 'Lena’s points: 15')).toBeVisible();
  expect(await getServerAmounts(family)).toEqual([30, -15]);
});

test('a parent gives and redeems points for a child without a login', async ({ openPhone }) => {
  const family = await createFamilyWithBalance(5);
  const parent = await openRewards(await openPhone(family, 'parent'));
  await parent.getByRole('radio', { name: /^Mateo/ }).click();

  await tapButton(parent, 'Adjust points');
  await getField(parent, 'Points').fill('25');
  await getField(parent, 'Reason').fill('Swimming badge');
  await tapButton(parent, 'Save');
  await tapButton(parent, 'Redeem: Ice cream');
  await parent.getByRole('button', { name: 'Redeem', exact: true }).click();

  await expect(getBalance(parent, 'Mateo’s points: 5')).toBeVisible();
  const route = `point-transactions?member_id=${family.members.young_child.id}`;
  await expect
    .poll(async () => (await callAs(family, 'parent', 'GET', route)).results)
    .toMatchObject([{ amount: -20 }, { amount: 25, title: 'Swimming badge' }]);
});
