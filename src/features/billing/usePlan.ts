import { findCurrentSubscription } from './selectors';

import { isOwner } from '@/lib/roles';
import { getEffectiveTier } from '@/lib/tiers';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useFamily, useRecords } from '@/store/records';

export function usePlan() {
  const family = useFamily();
  const tier = getEffectiveTier(family, useNow());
  return {
    family,
    tier,
    subscription: findCurrentSubscription(tier, useRecords('subscriptions')),
    isOwner: isOwner(useCurrentMember(), family),
  };
}
