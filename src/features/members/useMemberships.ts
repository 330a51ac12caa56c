import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type Membership, selectMembership } from './selectors';

import { combineStopFunctions } from '@/lib/subscriptions';
import type { Replica } from '@/lib/sync/Replica';
import { useSession } from '@/store/session';

/** Every family of the user that has been synced. It also works while no family is open. */
export function useMemberships(): Membership[] {
  const replicas = useSession((state) => state.replicas);
  const subscribe = useCallback(
    (listener: () => void) =>
      combineStopFunctions(replicas.map(({ store }) => store.subscribe(listener))),
    [replicas],
  );
  const selectTables = useShallow((sources: readonly Replica[]) =>
    sources.map(({ store }) => store.getState().tables),
  );
  const allTables = useSyncExternalStore(subscribe, () => selectTables(replicas));
  return replicas.flatMap(
    ({ memberId }, index) => selectMembership(allTables[index] ?? {}, memberId) ?? [],
  );
}

export function useOpenMembership(): Membership | undefined {
  const activeFamilyId = useSession((state) => state.activeFamilyId);
  return useMemberships().find(({ family }) => family.id === activeFamilyId);
}
