import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getText, openTile, setOffline, tapButton } from './support/actions';
import type { MemberName, TestFamily } from './support/family';
import { callAs, createFamily, expect, test } from './support/fixtures';

/** The parent adds an event for assignee, tomorrow, with a reminder. Returns its id. */
async function addEvent(family: TestFamily, assigneeId: string): Promise<string> {
  const id = randomUUID();
  const start_at = new Date(Date.now() + 86_400_000).toISOString();
  const times = { start_at, end_at: start_at, reminder_minutes: 10 };
  const event = { id, title: 'Swimming', assignee_ids: [assigneeId], ...times };
  await callAs(family, 'parent', 'POST', 'events', event);
  return id;
}

function getScheduled(page: Page) {
  return page.evaluate(() => fakeControls.push.getScheduled());
}

async function countUnread(family: TestFamily, name: MemberName): Promise<number> {
  const { results } = await callAs(family, name, 'GET', 'notifications');
  return results.filter(({ read_at }: { read_at: string | null }) => !read_at).length;
}

test('a notification arrives live, opens its event, and vanishes with it', async ({
  openPhone,
}) => {
  const family = await createFamily({ with_records: false });
  const page = await openPhone(family, 'child');
  await openTile(page, 'Notifications');

  const eventId = await addEvent(family, family.members.child.id);
  await page.getByRole('button', { name: /Swimming.*Unread/ }).click();

  await expect(page.getByRole('heading', { name: 'Swimming' })).toBeVisible();
  await expect.poll(() => countUnread(family, 'child')).toBe(0);
  await tapButton(page, 'Back');
  await callAs(family, 'parent', 'DELETE', `events/${eventId}`);
  await expect(page.getByRole('heading', { name: 'Earlier' })).toBeHidden();
});

test('Mark All Read works offline and reaches the server later', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, 'Notifications');
  await setOffline(page, true);

  await tapButton(page, 'Mark All Read');

  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  await setOffline(page, false);
  await expect.poll(() => countUnread(family, 'parent')).toBe(0);
});

test('turning a category off stops its reminders and notifications', async ({ openPhone }) => {
  const family = await createFamily({ with_records: false });
  await addEvent(family, family.members.child.id);
  const page = await openPhone(family, 'child');
  await expect.poll(() => getScheduled(page)).toHaveLength(1);
  await openTile(page, 'Notifications');
  await tapButton(page, 'Notification settings');

  const saved = page.waitForResponse(
    (response) => response.request().method() === 'PATCH' && /-settings\//.test(response.url()),
  );
  await page.getByRole('switch', { name: 'Calendar' }).click();
  await saved;
  await addEvent(family, family.members.child.id);

  await expect.poll(() => getScheduled(page)).toEqual([]);
  expect(await countUnread(family, 'child')).toBe(1);
});

test('a tapped push fetches its record, opens it and marks it read', async ({ openPhone }) => {
  const family = await createFamily({ with_records: false });
  const page = await openPhone(family, 'child');
  const ref_id = await addEvent(family, family.members.child.id);

  await page.evaluate((push) => fakeControls.push.firePush(push), {
    family_id: family.id,
    type: 'event_assigned',
    category: 'calendar' as const,
    ref_id,
  });

  await expect(page.getByRole('heading', { name: 'Swimming' })).toBeVisible();
  await expect.poll(() => countUnread(family, 'child')).toBe(0);
});

test.describe('a nanny in two families', () => {
  /** Rosa's phone shows family, and has one reminder, from otherFamily. */
  async function joinSecondFamily(family: TestFamily) {
    const otherFamily = await createFamily({ with_records: false });
    const id = randomUUID();
    await callAs(otherFamily, 'parent', 'POST', 'invites', { id, role: 'service_worker' });
    const { code } = await callAs(otherFamily, 'parent', 'GET', `invites/${id}`);
    const body = { code, display_name: 'Rosa' };
    const joined = await callAs(family, 'service_worker', 'POST', '/api/v1/invites/accept', body);
    await addEvent(otherFamily, joined.member_id);
    return { otherFamily, memberId: joined.member_id };
  }

  test('opens the other family from its reminder', async ({ openPhone }) => {
    const family = await createFamily({ with_records: false });
    await joinSecondFamily(family);
    const page = await openPhone(family, 'service_worker');
    await expect.poll(() => getScheduled(page)).toHaveLength(1);
    const [reminder] = await getScheduled(page);

    await page.evaluate((id) => fakeControls.push.fireReminder(id), reminder!.id);

    await expect(page.getByRole('heading', { name: 'Swimming' })).toBeVisible();
  });

  test('loses the reminders of a family that removes her', async ({ openPhone }) => {
    const family = await createFamily({ with_records: false });
    const { otherFamily, memberId } = await joinSecondFamily(family);
    const page = await openPhone(family, 'service_worker');
    await expect.poll(() => getScheduled(page)).toHaveLength(1);

    await callAs(otherFamily, 'parent', 'DELETE', `members/${memberId}`);

    await expect.poll(() => getScheduled(page)).toEqual([]);
  });
});

test('signing out clears reminders and the badge', async ({ family, openPhone }) => {
  const page = await openPhone(family, 'parent');
  await expect.poll(() => getScheduled(page)).not.toEqual([]);

  await openTile(page, 'Settings');
  await tapButton(page, 'Sign out');
  await expect(getText(page, 'Sign out?')).toBeVisible();
  await tapButton(page, 'Sign out');

  await expect.poll(() => getScheduled(page)).toEqual([]);
  expect(await page.evaluate(() => fakeControls.push.getBadgeCount())).toBe(0);
});
