import { buildMember } from '@dev/testing/records';

import { findNextReward, getHistory } from './selectors';
import type { PointTransaction, Redemption } from './types';

function buildTransaction(fields: Partial<PointTransaction>): PointTransaction {
  return {
    id: 'transaction',
    member_id: 'child',
    kind: 'task',
    amount: 8,
    title: 'Dust',
    source_id: 'task',
    source_sequence: 0,
    created_at: '2027-01-10T09:00:00Z',
    ...fields,
  };
}

test.each([
  [0, 20],
  [20, 100],
  [85, 100],
  [250, undefined],
])('with %i points the next reward costs %s', (points_balance, expectedCost) => {
  const rewards = [250, 20, 100].map((cost) => ({ id: `${cost}`, name: '', emoji: '🎁', cost }));

  expect(findNextReward(rewards, buildMember({ points_balance }))?.cost).toBe(expectedCost);
});

test('a queued award and the server’s copy of it are one history entry', () => {
  const transactions = [buildTransaction({ id: 'queued' }), buildTransaction({ id: 'stored' })];

  expect(getHistory(transactions, [], 'child')).toHaveLength(1);
});

test('an award, its reversal and the next award are three entries', () => {
  const transactions = [
    buildTransaction({ id: 'a' }),
    buildTransaction({ id: 'b', kind: 'task_reversal', amount: -8 }),
    buildTransaction({ id: 'c', source_sequence: 1 }),
  ];

  expect(getHistory(transactions, [], 'child')).toHaveLength(3);
});

test('the history holds the member’s transactions and rejections, newest first', () => {
  const rejection: Redemption = {
    id: 'rejection',
    reward_id: null,
    member_id: 'child',
    name: 'Ice cream',
    emoji: '🍦',
    cost: 20,
    status: 'rejected',
    decided_by_id: 'parent',
    decided_at: '2027-01-11T09:00:00Z',
    created_at: '2027-01-09T09:00:00Z',
  };
  const transactions = [
    buildTransaction({ id: 'own' }),
    buildTransaction({ id: 'other', member_id: 'sibling', source_id: 'other' }),
  ];

  const history = getHistory(transactions, [rejection], 'child');

  expect(history.map(({ id }) => id)).toEqual(['rejection', 'own']);
});
