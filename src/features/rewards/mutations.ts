import { randomUUID } from 'expo-crypto';

import type { PointTransaction, Redemption, Reward } from './types';

import { i18n } from '@/i18n';
import type { Member } from '@/lib/api/types';
import { playHaptic } from '@/lib/haptics';
import { isParent } from '@/lib/roles';
import { type Effect, insertEffect, updateEffect } from '@/lib/sync/mutation';
import { getTable } from '@/lib/sync/records';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { deleteRecord, enqueueMutation } from '@/store/mutations';
import { getActiveReplica } from '@/store/session';
import { showToast } from '@/store/toast';

type NewTransaction = Pick<PointTransaction, 'member_id' | 'kind' | 'amount' | 'title'> &
  Partial<Pick<PointTransaction, 'id' | 'source_id' | 'source_sequence'>>;

/**
 * Shows a change of balance, and its history entry, until the server's version arrives.
 * The balance is absolute, so it stays right when a pull already holds the write.
 */
export function buildTransactionEffects(transaction: NewTransaction): Effect[] {
  const { tables } = getActiveReplica().store.getState();
  const balance = getTable(tables, 'members').get(transaction.member_id)?.points_balance ?? null;
  if (balance === null || transaction.amount === 0) return [];
  return [
    updateEffect('members', transaction.member_id, {
      points_balance: balance + transaction.amount,
    }),
    insertEffect('point-transactions', {
      id: randomUUID(),
      source_id: null,
      source_sequence: 0,
      created_at: new Date().toISOString(),
      ...transaction,
    }),
  ];
}

function buildDecisionEffects(redemption: Redemption, status: 'approved' | 'rejected'): Effect[] {
  return [
    updateEffect('redemptions', redemption.id, {
      status,
      decided_by_id: getActiveReplica().memberId,
      decided_at: new Date().toISOString(),
    }),
    ...buildTransactionEffects({
      member_id: redemption.member_id,
      kind: 'redemption',
      amount: status === 'approved' ? -redemption.cost : 0,
      title: redemption.name,
      source_id: redemption.id,
    }),
  ];
}

/** A parent's redemption is approved at once. Anyone else's waits for a parent. */
export function redeemReward(reward: Reward, member: Member, actor: Member): void {
  const body = { id: randomUUID(), reward_id: reward.id, member_id: member.id };
  const redemption: Redemption = {
    ...reward,
    ...body,
    status: 'pending',
    decided_by_id: null,
    decided_at: null,
    created_at: new Date().toISOString(),
  };
  enqueueMutation({
    route: 'redemptions',
    body,
    effects: [
      insertEffect('redemptions', redemption),
      ...(isParent(actor) ? buildDecisionEffects(redemption, 'approved') : []),
    ],
    label: reward.name,
  });
  void playHaptic('success');
  const message = isParent(actor) ? 'rewards.redeemedToast' : 'rewards.requestedToast';
  showToast(i18n.t(message, { name: reward.name }));
}

export function approveRedemption(redemption: Redemption): void {
  enqueueMutation({
    route: 'redemptions/{id}/approve',
    id: redemption.id,
    effects: buildDecisionEffects(redemption, 'approved'),
    label: redemption.name,
    undoMessage: i18n.t('rewards.approvedToast', { name: redemption.name }),
  });
  void playHaptic('success');
}

export function rejectRedemption(redemption: Redemption): void {
  enqueueMutation({
    route: 'redemptions/{id}/reject',
    id: redemption.id,
    effects: buildDecisionEffects(redemption, 'rejected'),
    label: redemption.name,
    undoMessage: i18n.t('rewards.rejectedToast', { name: redemption.name }),
    ignoresNotFound: true,
  });
}

export function withdrawRedemption(redemption: Redemption): void {
  deleteRecord('redemptions', redemption.id, { label: redemption.name });
}

export function deleteReward(reward: Reward): void {
  deleteWithUndo('rewards', reward.id, reward.name);
}

export function adjustBalance(member: Member, amount: number, reason: string): void {
  const body = { id: randomUUID(), member_id: member.id, amount, title: reason };
  enqueueMutation({
    route: 'point-transactions',
    body,
    effects: buildTransactionEffects({ ...body, kind: 'adjustment' }),
    label: `${member.display_name}: ${reason}`,
  });
}
