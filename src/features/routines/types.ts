import type { RecordOf } from '@/lib/sync/records';

export type Routine = RecordOf<'routines'>;
export type RoutineRun = RecordOf<'routine-runs'>;
export type RoutineStep = Routine['steps'][number];

export const MAX_STEP_COUNT = 20;
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const WORKING_DAYS = [1, 2, 3, 4, 5];
