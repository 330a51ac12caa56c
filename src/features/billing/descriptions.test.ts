import { buildFamily } from '@dev/testing/records';

import { describeLimit, describePlanStatus } from './descriptions';
import type { Subscription } from './selectors';

import { i18n } from '@/i18n';

test.each([
  ['free', 'members', /Free holds 5 members.* Premium makes it 10\./],
  ['free', 'routines', /Free holds 3 routines.* Premium has no limit\./],
  ['free', 'safe_places', /Free holds 1 Safe Place,.* Premium makes it 5\./],
  ['free', 'health_records', /allergies only\. Premium adds medications/],
  ['premium', 'members', /Premium holds 10 members.* Family\+ makes it 20\./],
  ['family_plus', 'safe_places', /holds 20 Safe Places.* our largest plan/],
] as const)('on %s, the %s limit is named with its remedy', (tier, limit, expected) => {
  expect(describeLimit(buildFamily({ tier }), limit, i18n.t)).toMatch(expected);
});

test('an expired tier has the limits of Free', () => {
  const family = buildFamily({ tier: 'premium', tier_expires_at: '2020-01-01T00:00:00Z' });

  expect(describeLimit(family, 'lists', i18n.t)).toMatch('Free holds 3 lists');
});

test('a limit that the tier does not have is not described', () => {
  expect(describeLimit(buildFamily({ tier: 'premium' }), 'lists', i18n.t)).toBeNull();
});

test.each<[Partial<Subscription>, string]>([
  [{}, 'Renews 3 Feb 2027'],
  [{ renewal_product_id: null }, 'Ends 3 Feb 2027'],
  [{ renewal_product_id: 'premium_yearly' }, 'Changes to Premium (Yearly) on 3 Feb 2027'],
  [{ status: 'grace_period' }, 'A payment failed. Fix it in the store by 3 Feb 2027'],
  [{ status: 'on_hold' }, 'Your subscription is on hold in the store'],
])('a subscription with %j reads "%s"', (fields, expected) => {
  const subscription: Subscription = {
    id: 'subscription',
    store: 'app_store',
    product_id: 'premium_monthly',
    renewal_product_id: 'premium_monthly',
    status: 'active',
    expires_at: '2027-02-03T12:00:00Z',
    ...fields,
  };

  expect(describePlanStatus('premium', subscription, i18n.t)).toBe(expected);
});
