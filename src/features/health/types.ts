import type { RecordOf } from '@/lib/sync/records';

export type HealthItem = RecordOf<'health-items'>;
export type HealthItemType = HealthItem['type'];
export type DoseLog = RecordOf<'dose-logs'>;

/** A date (`yyyy-MM-dd`) and a time (`HH:mm`) in the family's time zone. */
export interface WallClock {
  date: string;
  time: string;
}

/** One occurrence of a medication. */
export interface Dose extends WallClock {
  item: HealthItem;
  /** Earliest first. Empty means "not recorded", and more than one means "marked twice". */
  logs: DoseLog[];
}

/** What a reminder knows about its dose. A repeating reminder has no date. */
export interface DoseReference {
  itemId: string;
  time: string;
  date?: string;
}
