import type { Page } from '@playwright/test';

import { getText, openTile, restartApp, setOffline, tapButton } from './support/actions';
import type { TestFamily } from './support/family';
import { callAs, createFamily, expect, test } from './support/fixtures';

function createFreeFamily(): Promise<TestFamily> {
  return createFamily({ tier: 'free', with_records: false });
}

async function getServerTier(family: TestFamily): Promise<string> {
  return (await callAs(family, 'parent', 'GET', 'sync')).records.families[0].tier;
}

async function addThreeLists(family: TestFamily): Promise<void> {
  for (const title of ['Groceries', 'Hardware', 'Pharmacy']) {
    const list = { id: crypto.randomUUID(), title, kind: 'shopping' };
    await callAs(family, 'parent', 'POST', 'lists', list);
  }
}

async function tapNewList(page: Page): Promise<void> {
  await openTile(page, 'Lists');
  await expect(getText(page, 'Pharmacy')).toBeVisible();
  await tapButton(page, 'New list');
}

/** Erases all that the app stored except its sign-in. The fake store's account stays. */
async function reinstallApp(page: Page): Promise<void> {
  await page.goto('/metadata.json');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (!key.startsWith('dev/') && !key.startsWith('session/')) localStorage.removeItem(key);
    }
  });
  await page.goto('/');
}

test('buying Premium lifts the limit that opened the screen', async ({ openPhone }) => {
  const family = await createFreeFamily();
  await addThreeLists(family);
  const page = await openPhone(family, 'parent');
  await tapNewList(page);
  await expect(getText(page, 'Free holds 3 lists')).toBeVisible();

  await tapButton(page, 'Buy Premium');
  await expect(getText(page, 'Welcome to Premium')).toBeVisible();
  await tapButton(page, 'Done');
  await tapButton(page, 'New list');

  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('a purchase reaches another member’s phone', async ({ openPhone }) => {
  const family = await createFreeFamily();
  const owner = await openPhone(family, 'parent');
  const coParent = await openPhone(family, 'co_parent');
  await openTile(coParent, 'Free');
  await openTile(owner, 'Free');

  await owner.getByRole('tab', { name: 'Family+' }).click();
  await owner.getByRole('radio', { name: 'Monthly' }).click();
  await tapButton(owner, 'Buy Family+');

  await expect(getText(coParent, /^For the whole family/)).toBeVisible();
  expect(await callAs(family, 'parent', 'GET', 'subscriptions')).toMatchObject({
    results: [{ product_id: 'family_plus_monthly' }],
  });
});

test('acceptance 12: Restore Purchases after a reinstall shows Premium', async ({ openPhone }) => {
  const page = await openPhone(await createFreeFamily(), 'parent');
  await openTile(page, 'Free');
  await tapButton(page, 'Buy Premium');
  await expect(getText(page, 'Welcome to Premium')).toBeVisible();
  await reinstallApp(page);
  await openTile(page, 'Premium');

  await tapButton(page, 'Restore Purchases');

  await expect(getText(page, 'Premium is restored')).toBeVisible();
  await expect(getText(page, /^Renews \d/)).toBeVisible();
});

test('acceptance 12: Restore records a purchase that the server never saw', async ({
  openPhone,
}) => {
  const family = await createFreeFamily();
  const page = await openPhone(family, 'parent');
  await page.evaluate(
    (id) => fakeControls.billing.addTransaction('premium_yearly', id, true),
    family.id,
  );
  await reinstallApp(page);
  await openTile(page, 'Free');
  await expect(getText(page, 'already pays for Premium')).toBeVisible();

  await tapButton(page, 'Restore Purchases');

  await expect(getText(page, 'Premium is restored')).toBeVisible();
  expect(await getServerTier(family)).toBe('premium');
});

for (const [button, outcome, message] of [
  ['Buy Premium', 'cancel', 'Purchase cancelled.'],
  ['Buy Premium', 'fail', 'The purchase didn’t go through.'],
  ['Restore Purchases', 'cancel', 'Restore cancelled.'],
  ['Restore Purchases', 'fail', 'Couldn’t restore your purchases.'],
] as const) {
  test(`${button} with the outcome ${outcome} keeps Free, and says so`, async ({ openPhone }) => {
    const family = await createFreeFamily();
    const page = await openPhone(family, 'parent');
    await page.evaluate((value) => fakeControls.billing.setOutcome(value), outcome);
    await openTile(page, 'Free');

    await tapButton(page, button);

    await expect(getText(page, `${message} Your plan hasn’t changed.`)).toBeVisible();
    expect(await getServerTier(family)).toBe('free');
  });
}

test('a purchase that awaits approval starts once it is approved', async ({ openPhone }) => {
  const page = await openPhone(await createFreeFamily(), 'parent');
  await page.evaluate(() => fakeControls.billing.setOutcome('await approval'));
  await openTile(page, 'Free');
  await tapButton(page, 'Buy Premium');
  await expect(getText(page, 'Waiting for approval')).toBeVisible();

  await page.evaluate(() => fakeControls.billing.approvePendingPurchase());

  await expect(getText(page, 'Welcome to Premium')).toBeVisible();
});

test('a paid purchase that missed the server is recorded at the next launch', async ({
  openPhone,
}) => {
  const family = await createFreeFamily();
  const page = await openPhone(family, 'parent');
  await page.route('**/purchases', (route) => route.abort());
  await openTile(page, 'Free');
  await tapButton(page, 'Buy Premium');
  await expect(getText(page, 'we couldn’t confirm it yet')).toBeVisible();
  await page.unrouteAll();

  await restartApp(page);

  await expect.poll(() => getServerTier(family)).toBe('premium');
});

test('offline, a limit opens the screen from the cached limits', async ({ openPhone }) => {
  const family = await createFreeFamily();
  await addThreeLists(family);
  const page = await openPhone(family, 'parent');
  await setOffline(page, true);

  await tapNewList(page);

  await expect(getText(page, 'Free holds 3 lists')).toBeVisible();
  await expect(getText(page, 'Prices and purchases need a connection.')).toBeVisible();
});

test('a co-parent at a limit sees whom to ask, and no Buy', async ({ openPhone }) => {
  const family = await createFreeFamily();
  await addThreeLists(family);
  const page = await openPhone(family, 'co_parent');

  await tapNewList(page);

  await expect(getText(page, 'Ask Amina')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Buy|Restore)/ })).toHaveCount(0);
});

test('prices load on Retry after the store was unavailable', async ({ openPhone }) => {
  const page = await openPhone(await createFreeFamily(), 'parent');
  await page.evaluate(() => fakeControls.billing.setOutcome('store unavailable'));
  await openTile(page, 'Free');
  await expect(getText(page, 'The store isn’t answering')).toBeVisible();
  await page.evaluate(() => fakeControls.billing.setOutcome('succeed'));

  await tapButton(page, 'Retry');

  await expect(getText(page, '€29.99')).toBeVisible();
});

test('acceptance 2: a Free family with 5 members gets Subscription, and no code', async ({
  openPhone,
}) => {
  const family = await createFreeFamily();
  for (const name of ['adult', 'observer', 'service_worker'] as const) {
    await callAs(family, 'parent', 'DELETE', `members/${family.members[name].id}`);
  }
  const page = await openPhone(family, 'parent');
  await openTile(page, 'Members');

  await tapButton(page, 'Add a member');
  await tapButton(page, 'Invite a member');

  await expect(getText(page, 'Free holds 5 members')).toBeVisible();
  expect((await callAs(family, 'parent', 'GET', 'invites')).results).toEqual([]);
});
