import type { Locator, Page, WebSocketRoute } from '@playwright/test';

import {
  getField,
  getText,
  openTab,
  openTile,
  restartApp,
  setOffline,
  tapButton,
} from './support/actions';
import { getThreadId, postMessage, setPermission } from './support/chat';
import { callAs, createFamily, expect, test } from './support/fixtures';

async function openThread(page: Page, title: string): Promise<Page> {
  await openTab(page, 'Chat');
  await tapButton(page, title);
  return page;
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await getField(page, 'Message').fill(text);
  await tapButton(page, 'Send');
}

/** Newest first. */
function getBubbles(page: Page, text?: string | RegExp): Locator {
  return page.getByRole('log').getByRole('button').filter({ hasText: text });
}

test('a message is received, counted as unread, and then marked read', async ({
  family,
  openPhone,
}) => {
  const parent = await openThread(await openPhone(family, 'parent'), 'Lena');
  const child = await openPhone(family, 'child');

  await sendMessage(parent, 'Dinner is ready');
  // The demo family already has one unread message for the child.
  await expect(child.getByRole('tab', { name: 'Chat, 2 new' })).toBeVisible();
  await expect(getText(parent, /^Sent$/)).toBeVisible();
  await openThread(child, 'Amina');

  await expect(getBubbles(child, 'Dinner is ready')).toBeVisible();
  await expect(getText(parent, /^Read$/)).toBeVisible();
});

test('messages written offline arrive once and in order, behind their photo', async ({
  openPhone,
}) => {
  const family = await createFamily({ with_records: false });
  const parent = await openThread(await openPhone(family, 'parent'), 'Lena');
  const child = await openThread(await openPhone(family, 'child'), 'Amina');
  await setOffline(parent, true);
  await tapButton(parent, 'Add a photo');
  await tapButton(parent, 'Choose from library');
  await expect(parent.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  for (const text of ['One', 'Two', 'Three']) await sendMessage(parent, text);
  await restartApp(parent);
  await expect(getBubbles(await openThread(parent, 'Lena'), /\w/)).toHaveText([
    'Three',
    'Two',
    'One',
  ]);

  await setOffline(parent, false);

  await expect(getText(parent, /^Read$/)).toBeVisible();
  await expect(getBubbles(child, /\w/)).toHaveText(['Three', 'Two', 'One']);
  const photo = child.getByRole('button', { name: 'Photo from Amina' }).locator('img');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('two phones that start a direct thread offline end up in one', async ({ openPhone }) => {
  const family = await createFamily({ with_records: false });
  const parent = await openPhone(family, 'parent');
  const child = await openPhone(family, 'child');
  await Promise.all([setOffline(parent, true), setOffline(child, true)]);
  await sendMessage(await openThread(parent, 'Lena'), 'From Amina');
  await sendMessage(await openThread(child, 'Amina'), 'From Lena');

  await Promise.all([setOffline(parent, false), setOffline(child, false)]);

  await expect(getBubbles(parent, /^From/)).toHaveCount(2);
  await expect(getBubbles(child, /^From/)).toHaveCount(2);
});

test('a dropped socket misses nothing, and sends go over REST meanwhile', async ({ openPhone }) => {
  const family = await createFamily({ with_records: false });
  const parent = await openThread(await openPhone(family, 'parent'), 'Lena');
  const child = await openPhone(family, 'child');
  const connections: WebSocketRoute[] = [];
  let isLosingFrames = false;
  await child.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    client.onMessage((frame) => isLosingFrames || server.send(frame));
    server.onMessage((frame) => isLosingFrames || client.send(frame));
    connections.push(client);
  });
  await restartApp(child);
  await sendMessage(await openThread(child, 'Amina'), 'One');
  await expect(getText(child, /^Read$/)).toBeVisible();

  isLosingFrames = true;
  await sendMessage(child, 'Two');
  await expect(getBubbles(parent, 'Two')).toBeVisible();
  await sendMessage(parent, 'Three');
  await expect(getText(parent, /^Sent$/)).toBeVisible();
  isLosingFrames = false;
  await connections[0]?.close();

  await expect(getBubbles(child)).toHaveText(['Three', 'Two', 'One']);
  await expect.poll(() => connections.length).toBe(2);
});

test('older messages are paged in without moving the list', async ({ openPhone }) => {
  const family = await createFamily({ with_records: false });
  const threadId = await getThreadId(family);
  for (let number = 1; number <= 70; number++) {
    await postMessage(family, 'parent', threadId, `Number ${number}.`);
  }
  const parent = await openPhone(family, 'parent');
  let releasePage = () => {};
  const pageGate = new Promise<void>((resolve) => (releasePage = resolve));
  await parent.route(/before_sequence/, (route) => pageGate.then(() => route.continue()));
  await openThread(parent, 'Family');
  const oldestCached = getBubbles(parent, 'Number 21.');
  // Rows render in batches, and the footer follows the last rendered one, not the oldest cached.
  await expect(async () => {
    await parent.getByRole('log').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(oldestCached).toBeInViewport({ timeout: 500 });
    await expect(parent.getByRole('button', { name: 'Show older' })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  const expectedBox = await oldestCached.boundingBox();

  releasePage();

  await expect(getBubbles(parent, 'Number 20.')).toBeInViewport();
  expect(await oldestCached.boundingBox()).toEqual(expectedBox);
});

test('a draft is kept per thread across a restart', async ({ family, openPhone }) => {
  const parent = await openThread(await openPhone(family, 'parent'), 'Jonas');
  await getField(parent, 'Message').fill('Half a thought');

  await restartApp(parent);

  await expect(getField(await openThread(parent, 'Lena'), 'Message')).toHaveValue('');
  await tapButton(parent, 'Back');
  await tapButton(parent, 'Jonas');
  await expect(getField(parent, 'Message')).toHaveValue('Half a thought');
});

test('a parent deletes a child’s message from the family thread', async ({ family, openPhone }) => {
  const parent = await openThread(await openPhone(family, 'parent'), 'Family');
  const child = await openThread(await openPhone(family, 'child'), 'Family');
  await expect(getBubbles(child, 'On it')).toBeVisible();

  await getBubbles(parent, 'On it').click();
  await tapButton(parent, 'Delete message');
  await parent.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getBubbles(child, 'On it')).toHaveCount(0);
});

test('withdrawing a permission closes the child’s open thread', async ({ family, openPhone }) => {
  const child = await openThread(await openPhone(family, 'child'), 'Emir');

  await setPermission(family, ['child', 'adult'], false);

  await expect(getText(child, 'You can’t message Emir right now.')).toBeVisible();
  await expect(getField(child, 'Message')).toBeHidden();
});

test('a parent allows a child to message a service worker', async ({ family, openPhone }) => {
  await callAs(
    family,
    'parent',
    'POST',
    `members/${family.members.service_worker.id}/set-permissions`,
    { chat_enabled: true },
  );
  const child = await openPhone(family, 'child');
  await openTab(child, 'Chat');
  await expect(child.getByRole('button', { name: 'Rosa' })).toBeHidden();
  const parent = await openPhone(family, 'parent');
  await openTile(parent, 'Members');
  await tapButton(parent, 'Lena');

  await parent.getByRole('checkbox', { name: 'Rosa' }).click();

  await expect(child.getByRole('button', { name: 'Rosa' })).toBeVisible();
});
