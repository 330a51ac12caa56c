import type { RecordOf } from '@/lib/sync/records';

export type HealthItem = RecordOf<'health-items'>;
export type HealthItemType = HealthItem['type'];
export type DoseLog = RecordOf<'dose-logs'>;

/** One occurrence of a medication. date and time (`HH:mm`) are in the family's time zone. */
export interface Dose {
  item: HealthItem;
  date: string;
  time: string;
  /** Earliest first. Empty means "not recorded", and more than one means "marked twice". */
  logs: DoseLog[];
}

/** What a reminder knows about its dose. A repeating reminder has no date. */
export interface DoseReference {
  itemId: string;
  time: string;
  date?: string;
}

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
