import { create } from 'zustand';

import type { Me } from '@/lib/api/types';
import type { Replica } from '@/lib/sync/Replica';

interface SessionState {
  isRestored: boolean;
  /** Null while signed out. */
  me: Me | null;
  /** One per membership. All stay in sync, because reminders cover every family. */
  replicas: readonly Replica[];
  activeFamilyId: string | null;
}

export const useSession = create<SessionState>(() => ({
  isRestored: false,
  me: null,
  replicas: [],
  activeFamilyId: null,
}));

export function findActiveReplica(state: SessionState = useSession.getState()): Replica | null {
  return state.replicas.find(({ familyId }) => familyId === state.activeFamilyId) ?? null;
}

export function getActiveReplica(): Replica {
  const replica = findActiveReplica();
  if (!replica) throw new Error('getActiveReplica was called while no family is open');
  return replica;
}
