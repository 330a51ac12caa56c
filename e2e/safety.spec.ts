import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getField, getText, openTile, restartApp, setOffline, tapButton } from './support/actions';
import type { TestFamily } from './support/family';
import { callAs, createFamily, expect, test } from './support/fixtures';

async function openSafety(page: Page): Promise<Page> {
  await openTile(page, 'Safety');
  return page;
}

function getRequestSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Location request' });
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function moveTo(page: Page, name: Parameters<typeof fakeControls.location.moveTo>[0]) {
  return page.evaluate((value) => fakeControls.location.moveTo(value), name);
}

async function askForPickup(page: Page): Promise<void> {
  await tapButton(page, 'Ask to Be Picked Up');
  await getButton(page, 'Send').click();
}

async function enableAutomaticAlerts(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Automatic alerts' }).click();
  await expect(getText(page, /even when the app is closed or not in use/)).toBeVisible();
  await tapButton(page, 'Continue');
  await waitForGeofenceCount(page, 2);
}

function waitForGeofenceCount(page: Page, count: number): Promise<void> {
  const getCount = () => page.evaluate(() => fakeControls.location.getGeofences().length);
  return expect.poll(getCount).toBe(count);
}

async function listResults(family: TestFamily, collection: string) {
  return (await callAs(family, 'parent', 'GET', collection)).results;
}

test('a child shares their location from any screen', async ({ family, openPhone }) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openPhone(family, 'child');
  await moveTo(child, 'home');

  await tapButton(parent, 'Request Location');
  await expect(getText(parent, /^Waiting for an answer · \d+:\d\d left/)).toBeVisible();
  await expect(getRequestSheet(child)).toContainText('Amina is asking where you are');
  await tapButton(child, 'Share My Location');

  await expect(getText(parent, 'Lena · at Home')).toBeVisible();
  await expect(getText(parent, 'Just now · within 15 m')).toBeVisible();
  await expect(getRequestSheet(child)).toBeHidden();
});

test('a tapped push opens the request', async ({ family, openPhone }) => {
  const child = await openPhone(family, 'child');
  const body = { id: randomUUID(), child_id: family.members.child.id };
  await callAs(family, 'parent', 'POST', 'location-requests', body);
  const push = {
    family_id: family.id,
    type: 'location_requested',
    category: 'safety',
    ref_id: body.id,
  } as const;

  await child.evaluate((value) => fakeControls.push.firePush(value), push);

  await expect(getRequestSheet(child)).toBeVisible();
  await expect(child.getByRole('heading', { name: 'Safety' })).toBeVisible();
});

test('a child declines a request', async ({ family, openPhone }) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openPhone(family, 'child');

  await tapButton(parent, 'Request Location');
  await tapButton(child, 'Decline');

  await expect(getText(parent, /^Request declined/)).toBeVisible();
});

test('a request expires on both phones without the worker', async ({ family, openPhone }) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openPhone(family, 'child');
  await tapButton(parent, 'Request Location');
  await expect(getRequestSheet(child)).toBeVisible();

  for (const page of [parent, child]) await page.clock.setSystemTime(Date.now() + 601_000);

  await expect(getText(parent, /^Request expired/)).toBeVisible();
  await expect(getRequestSheet(child)).toBeHidden();
  expect((await listResults(family, 'location-requests'))[0].status).toBe('pending');
});

test('acceptance 7: denied permission makes a request unavailable', async ({
  family,
  openPhone,
}) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openPhone(family, 'child');
  await child.evaluate(() => fakeControls.location.setPermission('denied'));
  await expect(getText(parent, 'Location access is off on Lena’s phone')).toBeVisible();

  await tapButton(parent, 'Request Location');

  await expect(getText(parent, /^Location unavailable/)).toBeVisible();
  await expect(getRequestSheet(child)).toBeHidden();
});

test('denying the system prompt makes a request unavailable', async ({ family, openPhone }) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openPhone(family, 'child');
  await child.evaluate(() => fakeControls.location.setPromptAnswer('denied'));

  await tapButton(parent, 'Request Location');
  await tapButton(child, 'Share My Location');

  await expect(getText(parent, /^Location unavailable/)).toBeVisible();
  await expect(getButton(child, 'Open Settings')).toBeVisible();
});

test('a position that never arrives times out', async ({ family, openPhone }) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openPhone(family, 'child');
  await moveTo(child, 'no signal');

  await tapButton(parent, 'Request Location');
  await tapButton(child, 'Share My Location');

  await expect(getText(parent, /^Location unavailable/)).toBeVisible({ timeout: 30_000 });
});

test('offline, a location request fails at once and is not queued', async ({
  family,
  openPhone,
}) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  await setOffline(parent, true);

  await tapButton(parent, 'Request Location');

  await expect(getText(parent, /^This needs a connection/)).toBeVisible({ timeout: 3000 });
  await expect(getText(parent, /^Waiting for an answer/)).toBeHidden();
});

test('a parent answers a pickup request', async ({ family, openPhone }) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openSafety(await openPhone(family, 'child'));

  await askForPickup(child);
  await tapButton(parent, 'On my way');

  await expect(getText(child, 'Amina is on the way')).toBeVisible();
  await expect(getButton(parent, 'On my way, Lena')).toBeHidden();
});

test('a pickup request that fails offline is sent by Retry', async ({ family, openPhone }) => {
  const child = await openSafety(await openPhone(family, 'child'));
  await setOffline(child, true);
  await askForPickup(child);
  await expect(getText(child, /^Not sent/)).toBeVisible();
  await setOffline(child, false);

  await tapButton(child, 'Retry');

  await expect(getText(child, 'You asked to be picked up')).toBeVisible();
});

test('without background permission, a child reports arriving', async ({ family, openPhone }) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openSafety(await openPhone(family, 'child'));
  await expect(getText(parent, 'Automatic alerts are off')).toBeVisible();

  await tapButton(child, 'I Arrived');
  await child.getByRole('dialog').getByRole('button', { name: 'Home' }).click();

  await expect(getText(parent, /^Lena arrived at Home$/)).toBeVisible();
});

test('a restart gives no alert, and moving between places does', async ({ family, openPhone }) => {
  const demoAlertCount = (await listResults(family, 'safety-alerts')).length;
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openSafety(await openPhone(family, 'child'));
  await enableAutomaticAlerts(child);
  await expect(getText(parent, 'Automatic alerts are off')).toBeHidden();

  await restartApp(child);
  await expect(child.getByRole('tab').first()).toBeVisible();
  await moveTo(child, 'school');
  await moveTo(child, 'home');

  await expect(getText(parent, /^Lena left School$/)).toBeVisible();
  await expect(getText(parent, /^Lena entered Home$/)).toBeVisible();
  expect(await listResults(family, 'safety-alerts')).toHaveLength(demoAlertCount + 2);
});

test('turning safety off stops the geofences and erases the position', async ({
  family,
  openPhone,
}) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  const child = await openSafety(await openPhone(family, 'child'));
  await enableAutomaticAlerts(child);

  await callAs(family, 'parent', 'POST', `members/${family.members.child.id}/set-permissions`, {
    school_visible: true,
    chat_enabled: true,
    health_visible: false,
    safety_enabled: false,
  });

  await waitForGeofenceCount(child, 0);
  await expect(getText(parent, 'Location sharing is off')).toBeVisible();
  await expect(getText(parent, 'Lena · at School')).toBeHidden();
  await expect(getButton(parent, 'Request Location, Lena')).toBeHidden();
});

test('a parent adds a Safe Place by dropping a pin', async ({ family, openPhone }) => {
  const parent = await openSafety(await openPhone(family, 'parent'));
  await tapButton(parent, 'Add Safe Place');

  await getField(parent, 'Name').fill('City pool');
  const map = parent.getByRole('img', { name: 'Map for dropping a pin' });
  await map.click({ position: { x: 300, y: 60 } });
  await expect(getField(parent, 'Latitude')).not.toBeEmpty();
  await parent.getByRole('slider', { name: 'Radius' }).click({ position: { x: 324, y: 24 } });
  await tapButton(parent, 'Save');

  await expect(parent.getByRole('button', { name: /City pool/ })).toContainText('2 km around');
  await expect
    .poll(async () => (await listResults(family, 'safe-places'))[0])
    .toMatchObject({
      name: 'City pool',
      lat: expect.closeTo(48.151, 2),
      lng: expect.closeTo(11.57, 2),
    });
});

test('acceptance 8: a second Safe Place on Free prompts an upgrade', async ({ openPhone }) => {
  const family = await createFamily({ tier: 'free', with_records: false });
  const place = { id: randomUUID(), name: 'School', lat: 48.15, lng: 11.56, radius_m: 200 };
  await callAs(family, 'parent', 'POST', 'safe-places', place);
  const parent = await openSafety(await openPhone(family, 'parent'));

  await tapButton(parent, 'Add Safe Place');

  await expect(parent.getByRole('heading', { name: 'Subscription' })).toBeVisible();
  await expect(getField(parent, 'Name')).toBeHidden();
});
