import { useState } from 'react';

import type { Query } from '@/lib/api/client';
import { type HistoryPager, useHistory } from '@/store/history';
import { useFamily } from '@/store/records';

// The cache holds 30 days. Starting a day short of that covers a phone whose clock is behind.
const CACHED_DURATION_MS = 29 * 24 * 60 * 60 * 1000;

/** Pages the records from before the cached ones. cutoffParameter names the list route's filter. */
export function useOlderRecords(
  collection: 'tasks' | 'point-transactions',
  cutoffParameter: 'completed_before' | 'created_before',
  query: Query,
): HistoryPager {
  const [cutoff] = useState(() => new Date(Date.now() - CACHED_DURATION_MS));
  const isFamilyOlder = Date.parse(useFamily().created_at) < cutoff.getTime();
  const pager = useHistory(collection, { ...query, [cutoffParameter]: cutoff.toISOString() });
  return { ...pager, hasMore: pager.hasMore && isFamilyOlder };
}
