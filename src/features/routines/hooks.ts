import { findRun } from './selectors';
import type { RoutineRun } from './types';

import { getWallClock } from '@/lib/calendarDates';
import { getRecords } from '@/lib/sync/records';
import { useNow } from '@/lib/useNow';
import { useFamily, useReplicaState } from '@/store/records';

/** Today's date in the family's time zone. */
export function useFamilyToday(): string {
  return getWallClock(useNow(), useFamily().time_zone).date;
}

export function useRun(routineId: string, date: string): RoutineRun | undefined {
  return useReplicaState(({ tables }) =>
    findRun(getRecords(tables, 'routine-runs'), routineId, date),
  );
}
