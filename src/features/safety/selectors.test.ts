import { buildAlert, buildLocation, buildRequest } from '@dev/testing/safetyRecords';

import {
  findNewerMovement,
  getLastPosition,
  getOpenPickups,
  getRemainingMs,
  getRequestStatus,
  isOutcomeCurrent,
} from './selectors';

const now = new Date('2027-01-12T12:00:00Z');

function getTimestamp(offsetMinutes: number): string {
  return new Date(now.getTime() + offsetMinutes * 60_000).toISOString();
}

function buildPosition(offsetMinutes: number) {
  return getLastPosition(buildLocation({ located_at: getTimestamp(offsetMinutes) }), now);
}

test.each([
  ['pending', 0.01, 'pending'],
  ['pending', 0, 'expired'],
  ['shared', -5, 'shared'],
] as const)('a %s request with %d minutes left is %s', (status, minutes, expectedStatus) => {
  const request = buildRequest({ status, expires_at: getTimestamp(minutes) });

  expect(getRequestStatus(request, now)).toBe(expectedStatus);
});

test('the countdown never exceeds ten minutes on a phone whose clock is behind', () => {
  expect(getRemainingMs(buildRequest({ expires_at: getTimestamp(12) }), now)).toBe(600_000);
});

test('a cached position is hidden after seven days', () => {
  expect(buildPosition(-7 * 24 * 60 - 1)).toBeNull();
});

test.each([
  [-10, true],
  [-1, false],
])('a request declined 5 minutes ago, with a position at %d: current is %s', (offset, expected) => {
  const request = buildRequest({ status: 'declined', responded_at: getTimestamp(-5) });

  expect(isOutcomeCurrent(request, buildPosition(offset), now)).toBe(expected);
});

test('each child has at most one open pickup, the latest', () => {
  const latest = buildAlert({ occurred_at: getTimestamp(-1) });
  const siblings = buildAlert({ child_id: 'sibling', occurred_at: getTimestamp(-9) });
  const earlier = buildAlert({ occurred_at: getTimestamp(-5) });

  expect(getOpenPickups([earlier, siblings, latest], now)).toEqual([latest, siblings]);
});

test.each([
  ['answered', { occurred_at: getTimestamp(-2), answered_at: getTimestamp(-1) }],
  ['over twelve hours old', { occurred_at: getTimestamp(-12 * 60 - 1) }],
])('a pickup that is %s is not open', (_description, fields) => {
  expect(getOpenPickups([buildAlert(fields)], now)).toEqual([]);
});

test.each([
  [-10, true],
  [-1, false],
])('a departure 5 minutes ago, with a position at %d: newer is %s', (offset, expected) => {
  const alert = buildAlert({ kind: 'left_place', occurred_at: getTimestamp(-5) });

  expect(findNewerMovement([alert], 'child', buildPosition(offset)) === alert).toBe(expected);
});
