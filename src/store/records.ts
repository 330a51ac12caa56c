/** Hooks that read the open family's records. Screens have no other source of data. */
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Family, Member } from '@/lib/api/types';
import type { Replica, ReplicaState } from '@/lib/sync/Replica';
import {
  type CollectionName,
  getRecords,
  getTable,
  type RecordOf,
  type Table,
} from '@/lib/sync/records';
import { compareByCreation } from '@/lib/timestamps';

export const ReplicaContext = createContext<Replica | null>(null);

export function useReplica(): Replica {
  const replica = useContext(ReplicaContext);
  if (!replica) throw new Error('useReplica was called while no family is open');
  return replica;
}

/** selector must return a primitive or a stable reference. */
export function useReplicaState<T>(selector: (state: ReplicaState) => T): T {
  return useStore(useReplica().store, selector);
}

export function useRecords<C extends CollectionName>(collection: C): readonly RecordOf<C>[] {
  return useReplicaState(({ tables }) => getRecords(tables, collection));
}

export function useTable<C extends CollectionName>(collection: C): Table<C> {
  return useReplicaState(({ tables }) => getTable(tables, collection));
}

export function useRecord<C extends CollectionName>(
  collection: C,
  id: string | null | undefined,
): RecordOf<C> | undefined {
  return useReplicaState(({ tables }) => (id ? getTable(tables, collection).get(id) : undefined));
}

export function useFamily(): Family {
  const family = useRecord('families', useReplica().familyId);
  if (!family) throw new Error('useFamily was called before the first snapshot');
  return family;
}

export function useCurrentMember(): Member {
  const member = useRecord('members', useReplica().memberId);
  if (!member) throw new Error('useCurrentMember was called before the first snapshot');
  return member;
}

/** In the order in which they joined. */
export function useActiveMembers(): readonly Member[] {
  const members = useRecords('members');
  return useMemo(
    () => members.filter(({ status }) => status === 'active').sort(compareByCreation),
    [members],
  );
}
