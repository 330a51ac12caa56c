import { buildEvent } from '@dev/testing/events';
import { buildTables } from '@dev/testing/records';

import { notificationPresenters } from './notificationPresenters';

import { i18n } from '@/i18n';

const event = buildEvent();

function describeNotification(type: string, params: Record<string, string> = {}, events = [event]) {
  const tables = buildTables({ events });
  const notification = { refId: event.id, params, actorName: 'Jonas', tables, t: i18n.t };
  return notificationPresenters[type]?.describe(notification);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['event_assigned', 'Jonas added you to “Swimming”'],
  ['event_added', 'Jonas added “Swimming”'],
  ['event_changed', 'Jonas changed “Swimming”'],
])('%s presents the stored event', (type, expectedTitle) => {
  expect(describeNotification(type)).toEqual({
    title: expectedTitle,
    detail: 'Wednesday, 3 March · 16:00 – 17:00',
    destination: { name: 'Event', params: { eventId: event.id } },
  });
});

test.each([
  ['event_cancelled', 'Jonas cancelled “Picnic”'],
  ['event_unassigned', 'Jonas took you off “Picnic”'],
])('%s presents an event that is not cached', (type, expectedTitle) => {
  const params = { title: 'Picnic', date: '2027-03-10', scope: 'this' };

  expect(describeNotification(type, params, [])).toEqual({
    title: expectedTitle,
    detail: 'Wednesday, 10 March',
    destination: { name: 'Tabs', params: { screen: 'Calendar' } },
  });
});

test('a cancelled series names the date from which it is cancelled', () => {
  const params = { title: 'Picnic', date: '2027-03-10', scope: 'following' };

  expect(describeNotification('event_cancelled', params)?.detail).toBe('From Wednesday, 10 March');
});

test('a cancelled health event has a generic title', () => {
  const params = { date: '2027-03-10', scope: 'this' };

  expect(describeNotification('event_cancelled', params)?.title).toBe(
    'Jonas cancelled “Health appointment”',
  );
});
