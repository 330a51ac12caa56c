import { createFakeServices, fakeControls } from '@dev/fakeServices';
import { fakePush, pushControls } from '@dev/fakes/push';
import { buildEvent } from '@dev/testing/events';
import { buildFamily, buildMember } from '@dev/testing/records';
import { renderApp, storeSession } from '@dev/testing/renderApp';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Notification } from './types';

import { createApp } from '@/App';
import { i18n } from '@/i18n';
import { navigationRef } from '@/lib/navigation';

const INBOX = { name: 'Notifications', params: undefined } as const;
const rosa = buildMember({ display_name: 'Rosa', role: 'service_worker' });

function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    id: 'notification',
    member_id: 'reader',
    actor_id: rosa.id,
    category: 'family',
    type: 'member_joined',
    params: {},
    ref_id: rosa.id,
    read_at: null,
    created_at: '2027-01-05T09:00:00.123456Z',
    ...fields,
  };
}

function renderInbox(...notifications: Notification[]) {
  return renderApp({ records: { notifications, members: [rosa] }, destination: INBOX });
}

function buildUpcomingEvent() {
  const start_at = new Date(Date.now() + 86_400_000).toISOString();
  return buildEvent({ start_at, end_at: start_at, reminder_minutes: 10 });
}

beforeEach(pushControls.resetState);

test('a row opens its record and becomes read', async () => {
  const { replica } = await renderInbox(buildNotification());

  await userEvent.press(screen.getByRole('button', { name: /^Rosa/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { memberId: rosa.id } });
  expect(replica.store.getState().unsentMutations).toMatchObject([
    { path: 'notifications/notification/read' },
  ]);
});

test('Mark All Read clears the badge offline, and covers only the rows that were shown', async () => {
  const { replica } = await renderInbox(buildNotification(), buildNotification({ id: 'other' }));
  expect(pushControls.getBadgeCount()).toBe(2);

  await userEvent.press(screen.getByRole('button', { name: 'Mark All Read' }));

  expect(pushControls.getBadgeCount()).toBe(0);
  expect(replica.store.getState().unsentMutations).toMatchObject([
    { body: { created_until: '2027-01-05T09:00:00.124Z' } },
  ]);
});

test('a type from a newer server shows a general line', async () => {
  await renderInbox(buildNotification({ type: 'from_the_future' }));

  expect(screen.getByText(/Update Porchlight/)).toBeOnTheScreen();
});

test('a reminder tapped while the app was closed opens its destination', async () => {
  const family = buildFamily();
  await fakePush.schedule({
    id: 'reminder',
    familyId: family.id,
    key: 'reminder',
    category: 'calendar',
    title: 'Swimming',
    body: '',
    trigger: { type: 'date', timestamp: Date.now() },
    destination: { name: 'NotificationSettings', params: undefined },
  });
  pushControls.fireReminder('reminder');
  await storeSession(buildMember(), family, {});
  fakeControls.network.setOffline(true);
  const App = createApp(createFakeServices('http://127.0.0.1'));

  render(<App />);

  expect(await screen.findByText('Notification settings')).toBeOnTheScreen();
});

test('the first reminder asks for permission, and a refusal shows the way back', async () => {
  pushControls.setPermission('undetermined', false);

  await renderApp({ records: { events: [buildUpcomingEvent()] }, destination: INBOX });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(pushControls.getScheduled()).toEqual([]);
});

test('reminders follow a change of language', async () => {
  await renderApp({ records: { events: [buildUpcomingEvent()] } });
  await waitFor(() => expect(pushControls.getScheduled()).toHaveLength(1));
  const englishBody = pushControls.getScheduled()[0]?.body;

  await act(() => i18n.changeLanguage('de'));

  await waitFor(() => expect(pushControls.getScheduled()[0]?.body).not.toBe(englishBody));
});
