import { useEffect, useState } from 'react';

import type { Tier } from '@/lib/products';
import type { Offer } from '@/platform/interfaces/billing';
import { getServices } from '@/platform/services';

type OffersState =
  | { status: 'loading' }
  | { status: 'unavailable' }
  | { status: 'ready'; offers: Offer[]; storeTier: Tier };

async function loadOffers(): Promise<OffersState> {
  const { billing } = getServices();
  try {
    const [offers, storeTier] = await Promise.all([billing.getOffers(), billing.currentTier()]);
    return offers.length > 0 ? { status: 'ready', offers, storeTier } : { status: 'unavailable' };
  } catch {
    return { status: 'unavailable' };
  }
}

/** The store's prices, and the tier that the store account already pays for. */
export function useOffers(): OffersState & { reload(): void } {
  const [state, setState] = useState<OffersState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') void loadOffers().then(setState);
  }, [state.status]);

  return { ...state, reload: () => setState({ status: 'loading' }) };
}
