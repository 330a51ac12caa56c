import { useState } from 'react';

import { buyProduct, type Outcome, restorePurchases } from './purchases';

import { playHaptic } from '@/lib/haptics';
import { isHigherTier, type ProductId, type Tier } from '@/lib/products';
import { useOnlineAction } from '@/store/onlineAction';
import { useReplica } from '@/store/records';

export type PurchaseFlow = ReturnType<typeof usePurchaseFlow>;

export function usePurchaseFlow(currentTier: Tier) {
  const replica = useReplica();
  const [result, setResult] = useState<{ outcome: Outcome; tierBefore: Tier } | null>(null);

  async function runFlow(getOutcome: () => Promise<Outcome>): Promise<void> {
    setResult(null);
    const outcome = await getOutcome();
    setResult({ outcome, tierBefore: currentTier });
    if (outcome.type === 'purchased') void playHaptic('success');
  }

  const buy = useOnlineAction((productId: ProductId) =>
    runFlow(() => buyProduct(replica, productId)),
  );
  const restore = useOnlineAction(() => runFlow(() => restorePurchases(replica)));

  // An approval or a late confirmation shows itself only as a higher tier.
  const isWaiting = result?.outcome.type === 'pending' || result?.outcome.type === 'unconfirmed';
  const outcome: Outcome | undefined =
    isWaiting && currentTier !== 'free' && isHigherTier(currentTier, result.tierBefore)
      ? { type: 'purchased', tier: currentTier }
      : result?.outcome;

  return { buy, restore, outcome };
}
