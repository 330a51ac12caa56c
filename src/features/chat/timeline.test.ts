import { buildMessage } from '@dev/testing/chat';

import { buildTimeline } from './timeline';

function getLocalTime(day: number, hour: number, minute: number): string {
  return new Date(2027, 0, day, hour, minute).toISOString();
}

test('consecutive messages of one sender form a group', () => {
  const messages = [buildMessage(1), buildMessage(2), buildMessage(3, { sender_id: 'lena' })];

  expect(buildTimeline(messages)).toMatchObject([
    { message: { sequence: 3 }, isFirstInGroup: true, isLastInGroup: true },
    { message: { sequence: 2 }, isFirstInGroup: false, isLastInGroup: true },
    { message: { sequence: 1 }, isFirstInGroup: true, isLastInGroup: false },
  ]);
});

test.each([
  [getLocalTime(10, 23, 29), null],
  [getLocalTime(10, 23, 30), 'time'],
  [getLocalTime(11, 0, 0), 'day'],
])('after a message at 23:00, one at %s has the separator %s', (sent_at, expectedSeparator) => {
  const earlier = buildMessage(1, { sent_at: getLocalTime(10, 23, 0) });

  const [entry] = buildTimeline([earlier, buildMessage(2, { sent_at })]);

  expect(entry?.separator).toBe(expectedSeparator);
});

test('the first unread message starts a group', () => {
  const unread = buildMessage(2);

  const [entry] = buildTimeline([buildMessage(1), unread], unread.id);

  expect(entry).toMatchObject({ isFirstUnread: true, isFirstInGroup: true });
});
