import { openDestination } from './navigation';

import type { Family, Schemas } from '@/lib/api/types';

export type LimitName = keyof Schemas['Limits'];

declare module '@/lib/navigation' {
  interface ScreenParams {
    /** limit names the tier limit that the user has just reached. */
    Subscription: { limit?: LimitName } | undefined;
  }
}

/** An expired tier acts as Free from that moment, offline too. */
export function getEffectiveTier(family: Family, now: Date = new Date()): Family['tier'] {
  const isExpired = family.tier_expires_at !== null && new Date(family.tier_expires_at) <= now;
  return isExpired ? 'free' : family.tier;
}

export function hasCapacity(family: Family, limit: LimitName, currentCount: number): boolean {
  const maxCount = family.tier_limits[getEffectiveTier(family)][limit];
  return maxCount === null || currentCount < maxCount;
}

export function openSubscription(limit: LimitName): void {
  openDestination({ name: 'Subscription', params: { limit } });
}

/** True when one more record fits. Otherwise opens the Subscription screen, naming the limit. */
export function ensureCapacity(family: Family, limit: LimitName, currentCount: number): boolean {
  const isAllowed = hasCapacity(family, limit, currentCount);
  if (!isAllowed) openSubscription(limit);
  return isAllowed;
}
