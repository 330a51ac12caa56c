import { SubscriptionScreen } from './SubscriptionScreen';
import { startTransactionRecovery } from './lateTransactions';

import type { Feature } from '@/lib/feature';

export const billingFeature: Feature = {
  editors: { Subscription: SubscriptionScreen },
  start: startTransactionRecovery,
};
