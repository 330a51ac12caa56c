import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getField, getText, openTile, restartApp, setOffline, tapButton } from './support/actions';
import { callAs, expect, test } from './support/fixtures';

async function openGroceries(page: Page): Promise<Page> {
  await openTile(page, 'Lists');
  await tapButton(page, 'Groceries');
  return page;
}

async function addItem(page: Page, text: string): Promise<void> {
  await getField(page, 'New item').fill(text);
  await tapButton(page, 'Add item');
}

function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

test('a parent and a child see each other’s changes at once', async ({ family, openPhone }) => {
  const parent = await openGroceries(await openPhone(family, 'parent'));
  const child = await openGroceries(await openPhone(family, 'child'));

  await addItem(parent, '2 kg potatoes');
  await getCheckbox(child, 'Potatoes').click();

  await expect(getCheckbox(parent, 'Potatoes')).toBeChecked();
});

test('acceptance 9: an item added offline is pending, then syncs', async ({
  family,
  openPhone,
}) => {
  const parent = await openGroceries(await openPhone(family, 'parent'));
  const child = await openGroceries(await openPhone(family, 'child'));
  await setOffline(parent, true);

  await addItem(parent, 'Carrots');
  await expect(parent.getByRole('button', { name: /^Carrots/ })).toContainText('Pending sync');
  await expect(getCheckbox(child, 'Carrots')).toBeHidden();
  await setOffline(parent, false);

  await expect(getCheckbox(child, 'Carrots')).toBeVisible();
  await expect(getText(parent, 'Pending sync')).toBeHidden();
});

test('checks made offline survive a restart', async ({ family, openPhone }) => {
  const parent = await openGroceries(await openPhone(family, 'parent'));
  const child = await openGroceries(await openPhone(family, 'child'));
  await setOffline(parent, true);
  await getCheckbox(parent, 'Milk').click();
  await getCheckbox(parent, 'Lemons').click();

  await restartApp(parent);
  await expect(getText(await openGroceries(parent), 'Pending sync')).toHaveCount(2);
  await setOffline(parent, false);

  await expect(getCheckbox(child, 'Milk')).toBeChecked();
  await expect(getCheckbox(child, 'Lemons')).toBeChecked();
  await expect(getText(parent, 'Pending sync')).toHaveCount(0);
});

test('an unshared list leaves a service worker’s phone', async ({ family, openPhone }) => {
  const nanny = await openGroceries(await openPhone(family, 'service_worker'));
  const parent = await openGroceries(await openPhone(family, 'parent'));

  await tapButton(parent, 'Edit list');
  await getCheckbox(parent, 'Rosa').click();
  await tapButton(parent, 'Save');
  await addItem(parent, 'Surprise cake');

  await expect(getText(nanny, 'This isn’t here any more')).toBeVisible();
  await expect
    .poll(() => nanny.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Groceries|Cherry tomatoes|Surprise cake/);
});

test('the family’s choice of aisle is remembered', async ({ family, openPhone }) => {
  const parent = await openGroceries(await openPhone(family, 'parent'));
  await tapButton(parent, 'Lemons');
  await parent.getByRole('radio', { name: 'Frozen' }).click();
  await tapButton(parent, 'Save');
  await tapButton(parent, 'Lemons');
  await tapButton(parent, 'Delete item');
  const child = await openGroceries(await openPhone(family, 'child'));

  await tapButton(child, 'Add Lemons');

  await expect(child.getByRole('heading', { name: 'Frozen' })).toBeVisible();
});

test('a refused write shows its reason and content', async ({ family, openPhone }) => {
  const id = randomUUID();
  await callAs(family, 'parent', 'POST', 'lists', { id, title: 'Party', kind: 'shopping' });
  const child = await openPhone(family, 'child');
  await openTile(child, 'Lists');
  await tapButton(child, 'Party');
  await setOffline(child, true);
  await addItem(child, 'Balloons');
  await callAs(family, 'parent', 'DELETE', `lists/${id}`);

  await setOffline(child, false);
  await tapButton(child, 'Review');

  await expect(getText(child, 'Balloons')).toBeVisible();
  await expect(getText(child, 'This was deleted, or isn’t shared with you.').first()).toBeVisible();
});
