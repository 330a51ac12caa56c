import type { Family, Schemas } from '@/lib/api/types';
import { isHigherTier, type PaidTier, PRODUCTS, type Tier } from '@/lib/products';
import { getEffectiveTier, type LimitName } from '@/lib/tiers';
import { compareTimestamps } from '@/lib/timestamps';

export type Subscription = Schemas['Subscription'];

export const PAID_TIERS: readonly PaidTier[] = ['premium', 'family_plus'];

export function isInForce({ status }: Subscription): boolean {
  return status === 'active' || status === 'grace_period';
}

/** The subscription behind the family's tier. On Free, the one that is on hold, if any. */
export function findCurrentSubscription(
  tier: Tier,
  subscriptions: readonly Subscription[],
): Subscription | undefined {
  return subscriptions
    .filter((subscription) =>
      tier === 'free'
        ? subscription.status === 'on_hold'
        : isInForce(subscription) && PRODUCTS[subscription.product_id].tier === tier,
    )
    .sort((first, second) => compareTimestamps(second.expires_at, first.expires_at))[0];
}

/** The lowest tier that raises limit, or any higher tier without one. Undefined at the top. */
export function findUpgradeTier(family: Family, limit?: LimitName): PaidTier | undefined {
  const currentTier = getEffectiveTier(family);
  const getMaxCount = (tier: Tier, name: LimitName) => family.tier_limits[tier][name] ?? Infinity;
  return PAID_TIERS.find((tier) =>
    limit
      ? getMaxCount(tier, limit) > getMaxCount(currentTier, limit)
      : isHigherTier(tier, currentTier),
  );
}
