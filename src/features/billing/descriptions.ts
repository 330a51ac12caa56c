import type { TFunction } from 'i18next';

import { findUpgradeTier, type Subscription } from './selectors';

import type { Family } from '@/lib/api/types';
import { formatDate } from '@/lib/dates';
import { PRODUCTS, type Tier } from '@/lib/products';
import { getEffectiveTier, type LimitName } from '@/lib/tiers';

/** The line under the plan's name. Only the owner's phone has a subscription. */
export function describePlanStatus(
  tier: Tier,
  subscription: Subscription | undefined,
  t: TFunction,
): string {
  if (!subscription) return t(tier === 'free' ? 'billing.status.free' : 'billing.status.paid');
  if (subscription.status === 'on_hold') return t('billing.status.onHold');
  const date = formatDate(new Date(subscription.expires_at), 'withYear');
  if (subscription.status === 'grace_period') return t('billing.status.gracePeriod', { date });
  if (!subscription.renewal_product_id) return t('billing.status.ends', { date });
  if (subscription.renewal_product_id === subscription.product_id) {
    return t('billing.status.renews', { date });
  }
  const next = PRODUCTS[subscription.renewal_product_id];
  const plan = `${t(`billing.tiers.${next.tier}`)} (${t(`billing.periods.${next.period}`)})`;
  return t('billing.status.changes', { plan, date });
}

/** Says which limit was reached, and what lifts it. Null when the family's tier has none. */
export function describeLimit(family: Family, limit: LimitName, t: TFunction): string | null {
  const tier = getEffectiveTier(family);
  const count = family.tier_limits[tier][limit];
  if (count === null) return null;
  const reached = t(`billing.reached.${limit}`, { tier: t(`billing.tiers.${tier}`), count });

  const upgradeTier = findUpgradeTier(family, limit);
  if (!upgradeTier) return `${reached} ${t('billing.remedy.none')}`;
  const number = family.tier_limits[upgradeTier][limit];
  const remedy = count === 0 ? 'included' : number === null ? 'unlimited' : 'raised';
  const values = { tier: t(`billing.tiers.${upgradeTier}`), number };
  return `${reached} ${t(`billing.remedy.${remedy}`, values)}`;
}
