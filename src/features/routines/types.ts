import type { RecordOf } from '@/lib/sync/records';

export type Routine = RecordOf<'routines'>;
export type RoutineRun = RecordOf<'routine-runs'>;
export type RoutineStep = Routine['steps'][number];

export const MAX_STEP_COUNT = 20;
