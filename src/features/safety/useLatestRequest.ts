import { findLatestRequest, getRequestStatus } from './selectors';

import { useNow } from '@/lib/useNow';
import { useRecords } from '@/store/records';

/** The child's latest request with its status by the clock, which ticks while it is pending. */
export function useLatestRequest(childId: string) {
  const request = findLatestRequest(useRecords('location-requests'), childId);
  const now = useNow(request?.status === 'pending' ? 1000 : undefined);
  return { request: request && { ...request, status: getRequestStatus(request, now) }, now };
}
