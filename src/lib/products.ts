import type { Schemas } from '@/lib/api/types';

export type ProductId = Schemas['Subscription']['product_id'];
export type Tier = Schemas['Family']['tier'];
export type PaidTier = Exclude<Tier, 'free'>;
export type BillingPeriod = 'yearly' | 'monthly';

/** From lowest to highest. */
export const TIERS: readonly Tier[] = ['free', 'premium', 'family_plus'];

export const PRODUCTS: Record<ProductId, { tier: PaidTier; period: BillingPeriod }> = {
  premium_yearly: { tier: 'premium', period: 'yearly' },
  premium_monthly: { tier: 'premium', period: 'monthly' },
  family_plus_yearly: { tier: 'family_plus', period: 'yearly' },
  family_plus_monthly: { tier: 'family_plus', period: 'monthly' },
};

export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];

export function isHigherTier(tier: Tier, other: Tier): boolean {
  return TIERS.indexOf(tier) > TIERS.indexOf(other);
}
