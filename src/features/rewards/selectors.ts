import type { PointTransaction, Redemption, Reward } from './types';

import type { Member } from '@/lib/api/types';
import { isHouseholdMember } from '@/lib/roles';
import { compareStrings } from '@/lib/text';
import { compareByCreation } from '@/lib/timestamps';

export interface HistoryEntry {
  id: string;
  kind: PointTransaction['kind'] | 'rejection';
  title: string;
  amount: number;
  timestamp: number;
}

export function canEarnPoints(member: Member): boolean {
  return member.status === 'active' && isHouseholdMember(member);
}

/** The members who collect points, children first. */
export function getEarningMembers(members: readonly Member[]): Member[] {
  return members
    .filter(canEarnPoints)
    .sort((first, second) => Number(second.role === 'child') - Number(first.role === 'child'));
}

/** Cheapest first. */
export function sortRewards(rewards: readonly Reward[]): Reward[] {
  return [...rewards].sort(
    (first, second) => first.cost - second.cost || compareStrings(first.name, second.name),
  );
}

/** The cheapest reward that the member cannot afford yet. */
export function findNextReward(rewards: readonly Reward[], member: Member): Reward | undefined {
  return sortRewards(rewards).find(({ cost }) => cost > (member.points_balance ?? 0));
}

/** Oldest first. */
export function getPendingRedemptions(redemptions: readonly Redemption[]): Redemption[] {
  return redemptions.filter(({ status }) => status === 'pending').sort(compareByCreation);
}

/** Keyed by source, because a queued write's transaction and the server's have different ids. */
function getTransactionKey({ id, kind, source_id, source_sequence }: PointTransaction): string {
  return `${kind}/${source_id ?? id}/${source_sequence}`;
}

/** The member's transactions and rejected requests, newest first. */
export function getHistory(
  transactions: readonly PointTransaction[],
  redemptions: readonly Redemption[],
  memberId: string,
): HistoryEntry[] {
  const entries = new Map<string, HistoryEntry>();
  for (const transaction of transactions) {
    if (transaction.member_id !== memberId) continue;
    const { id, kind, title, amount, created_at } = transaction;
    const timestamp = Date.parse(created_at);
    entries.set(getTransactionKey(transaction), { id, kind, title, amount, timestamp });
  }
  for (const { id, member_id, status, name, decided_at } of redemptions) {
    if (member_id !== memberId || status !== 'rejected' || decided_at === null) continue;
    const timestamp = Date.parse(decided_at);
    entries.set(id, { id, kind: 'rejection', title: name, amount: 0, timestamp });
  }
  return [...entries.values()].sort((first, second) => second.timestamp - first.timestamp);
}
