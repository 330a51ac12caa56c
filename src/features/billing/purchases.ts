/** Buying and restoring. A transaction is finished only after the server has recorded it. */
import { isInForce } from './selectors';

import { callApi } from '@/lib/api/client';
import { ResponseError, NetworkError } from '@/lib/api/errors';
import { type PaidTier, type ProductId, PRODUCTS } from '@/lib/products';
import { isOwner } from '@/lib/roles';
import type { Replica } from '@/lib/sync/Replica';
import { getTable } from '@/lib/sync/records';
import type { StoreTransaction } from '@/platform/interfaces/billing';
import { getServices } from '@/platform/services';
import { findActiveReplica, useSession } from '@/store/session';

export type Outcome =
  | { type: 'purchased' | 'restored' | 'changeScheduled'; tier: PaidTier }
  | { type: 'pending' | 'unconfirmed' | 'nothingToRestore' | 'offline' }
  | { type: 'purchaseCancelled' | 'purchaseFailed' | 'restoreCancelled' | 'restoreFailed' }
  | { type: 'refused'; message: string };

/** Returns the product that the transaction has in force, or null when it has ended. */
async function recordTransaction(
  replica: Replica,
  transaction: StoreTransaction,
): Promise<ProductId | null> {
  const { billing, crashReporter } = getServices();
  const subscription = await callApi('post', '/api/v1/families/{family_id}/purchases', {
    params: { family_id: replica.familyId },
    body: { store: billing.store, receipt: transaction.receipt },
  });
  // If finishing fails, the store delivers the transaction again.
  if (!transaction.isFinished) {
    await billing.finishTransaction(transaction).catch(crashReporter.reportError);
  }
  await replica.pull();
  return isInForce(subscription) ? subscription.product_id : null;
}

/** Nobody should pay, or type a store password, while the result cannot be recorded. */
async function requireServer(replica: Replica): Promise<void> {
  await replica.pull();
  const { pullError } = replica.store.getState();
  if (pullError) throw pullError;
}

function describeFailure(error: unknown, type: 'purchaseFailed' | 'restoreFailed'): Outcome {
  if (error instanceof NetworkError) return { type: 'offline' };
  return error instanceof ResponseError
    ? { type: 'refused', message: error.body.message }
    : { type };
}

async function confirmPurchase(
  replica: Replica,
  productId: ProductId,
  transaction: StoreTransaction,
): Promise<Outcome> {
  try {
    const activeProductId = await recordTransaction(replica, transaction);
    if (activeProductId === null) return { type: 'purchaseFailed' };
    const type = activeProductId === productId ? 'purchased' : 'changeScheduled';
    return { type, tier: PRODUCTS[productId].tier };
  } catch (error) {
    const isFinal = error instanceof ResponseError && error.status < 500 && error.status !== 429;
    return isFinal ? describeFailure(error, 'purchaseFailed') : { type: 'unconfirmed' };
  }
}

export async function buyProduct(replica: Replica, productId: ProductId): Promise<Outcome> {
  const { billing } = getServices();
  try {
    await requireServer(replica);
    // A purchase replaces the account's subscription. The server refuses another family's.
    for (const owned of (await billing.getTransactions()).filter(({ isActive }) => isActive)) {
      const activeProductId = await recordTransaction(replica, owned);
      if (activeProductId === productId)
        return { type: 'restored', tier: PRODUCTS[productId].tier };
    }
    const result = await billing.purchase(productId, replica.familyId);
    if (result.status === 'cancelled') return { type: 'purchaseCancelled' };
    if (result.status === 'pending') return { type: 'pending' };
    return await confirmPurchase(replica, productId, result.transaction);
  } catch (error) {
    return describeFailure(error, 'purchaseFailed');
  }
}

export async function restorePurchases(replica: Replica): Promise<Outcome> {
  try {
    await requireServer(replica);
    const transactions = await getServices().billing.restore();
    if (transactions === 'cancelled') return { type: 'restoreCancelled' };
    let outcome: Outcome = { type: 'nothingToRestore' };
    for (const transaction of transactions) {
      const productId = await recordTransaction(replica, transaction);
      if (productId) outcome = { type: 'restored', tier: PRODUCTS[productId].tier };
    }
    return outcome;
  } catch (error) {
    return describeFailure(error, 'restoreFailed');
  }
}

export function isOwnedReplica({ store, familyId, memberId }: Replica): boolean {
  const { tables } = store.getState();
  const family = getTable(tables, 'families').get(familyId);
  const member = getTable(tables, 'members').get(memberId);
  return family !== undefined && member !== undefined && isOwner(member, family);
}

/** Records a transaction that completed without a tap: a renewal, an approval, or a lost purchase. */
export async function recordLateTransaction(transaction: StoreTransaction): Promise<void> {
  const { replicas } = useSession.getState();
  const replica = transaction.familyId
    ? replicas.find(({ familyId }) => familyId === transaction.familyId)
    : findActiveReplica();
  if (replica && isOwnedReplica(replica)) await recordTransaction(replica, transaction);
}
