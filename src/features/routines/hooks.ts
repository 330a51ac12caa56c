import { findRun } from './selectors';
import type { RoutineRun } from './types';

import { getRecords } from '@/lib/sync/records';
import { useReplicaState } from '@/store/records';

export function useRun(routineId: string, date: string): RoutineRun | undefined {
  return useReplicaState(({ tables }) =>
    findRun(getRecords(tables, 'routine-runs'), routineId, date),
  );
}
