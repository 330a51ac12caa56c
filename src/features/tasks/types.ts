import type { RecordOf } from '@/lib/sync/records';

export type Task = RecordOf<'tasks'>;
export type TaskSection = 'open' | 'routines' | 'done';

export const REPEATS = [
  'none',
  'daily',
  'weekdays',
  'weekly',
  'biweekly',
  'monthly',
  'yearly',
] as const satisfies Task['repeat'][];

export const MAX_NOTES_LENGTH = 2000;
export const MAX_REASON_LENGTH = 300;
