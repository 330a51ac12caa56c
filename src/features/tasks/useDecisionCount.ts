import { getTasksAwaitingApproval } from './selectors';

import { getPendingRedemptions } from '@/features/rewards/public';
import { isParent } from '@/lib/roles';
import { useCurrentMember, useRecords } from '@/store/records';

/** The photos and reward requests that wait for this parent. */
export function useDecisionCount(): number {
  const canDecide = isParent(useCurrentMember());
  const tasks = useRecords('tasks');
  const redemptions = useRecords('redemptions');
  if (!canDecide) return 0;
  return getTasksAwaitingApproval(tasks).length + getPendingRedemptions(redemptions).length;
}
