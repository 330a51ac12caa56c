import { useCallback, useRef, useState } from 'react';

import { useReplica, useReplicaState } from './records';

import { type Query, sendJson } from '@/lib/api/client';
import type { AnyRecord, CollectionName } from '@/lib/sync/records';

export interface HistoryPager {
  hasMore: boolean;
  isLoading: boolean;
  error: unknown;
  loadMore(): Promise<void>;
}

interface PagerState {
  /** The snapshot and query that this state belongs to. */
  scope: string;
  /** Undefined before the first page, and null after the last. */
  cursor?: string | null;
  isLoading?: boolean;
  error?: unknown;
}

/** Pages records that are older than the working set into the store, where useRecords sees them. */
export function useHistory(collection: CollectionName, query: Query = {}): HistoryPager {
  const replica = useReplica();
  const snapshotCount = useReplicaState((state) => state.snapshotCount);
  const queryJson = JSON.stringify(query);
  const scope = `${snapshotCount}/${collection}/${queryJson}`;
  const [storedState, setState] = useState<PagerState>({ scope });
  const {
    cursor,
    isLoading = false,
    error,
  } = storedState.scope === scope ? storedState : ({ scope } as PagerState);
  const loadingScope = useRef<string | null>(null);

  const loadMore = useCallback(async () => {
    if (cursor === null || loadingScope.current === scope) return;
    loadingScope.current = scope;
    setState({ scope, cursor, isLoading: true });
    let nextState: PagerState;
    try {
      const page = (await sendJson('get', `/api/v1/families/${replica.familyId}/${collection}`, {
        query: { ...JSON.parse(queryJson), cursor },
      })) as { results: AnyRecord[]; next_cursor: string | null };
      // A snapshot in the meantime may mean that the member can no longer see these records.
      if (replica.store.getState().snapshotCount === snapshotCount) {
        replica.addHistory(collection, page.results);
      }
      nextState = { scope, cursor: page.next_cursor };
    } catch (requestError) {
      nextState = { scope, cursor, error: requestError };
    }
    if (loadingScope.current !== scope) return;
    loadingScope.current = null;
    setState(nextState);
  }, [collection, cursor, queryJson, replica, scope, snapshotCount]);

  return { hasMore: cursor !== null, isLoading, error, loadMore };
}
