import { isOwnedReplica, recordLateTransaction } from './purchases';

import { combineStopFunctions, subscribeToForeground } from '@/lib/subscriptions';
import type { StoreTransaction } from '@/platform/interfaces/billing';
import { getServices } from '@/platform/services';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

/** A failure needs no message: the store keeps the transaction until it is finished. */
function tryRecording(transaction: StoreTransaction): Promise<void> {
  return recordLateTransaction(transaction).catch(() => undefined);
}

async function recordUnfinishedTransactions(): Promise<void> {
  // Only an owner's phone ever contacts the store.
  if (!useSession.getState().replicas.some(isOwnedReplica)) return;
  const transactions = await getServices()
    .billing.getTransactions()
    .catch(() => []);
  for (const transaction of transactions) {
    if (!transaction.isFinished) await tryRecording(transaction);
  }
}

/** Sends unfinished transactions as they arrive, at launch, on resume and after reconnecting. */
export function startTransactionRecovery(): () => void {
  void recordUnfinishedTransactions();
  return combineStopFunctions([
    subscribeToForeground(() => void recordUnfinishedTransactions()),
    getServices().billing.onTransaction((transaction) => void tryRecording(transaction)),
    useConnection.subscribe((current, previous) => {
      const hasReconnected =
        (current.isConnected && !previous.isConnected) ||
        (current.isServerReachable && !previous.isServerReachable);
      if (hasReconnected) void recordUnfinishedTransactions();
    }),
  ]);
}
