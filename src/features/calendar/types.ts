import type { RecordOf } from '@/lib/sync/records';

export type CalendarEvent = RecordOf<'events'>;
export type EventCategory = CalendarEvent['category'];

/** The server's Event model documents each field. */
export type RecurrenceRule = Pick<
  CalendarEvent,
  | 'recurrence'
  | 'recurrence_interval'
  | 'recurrence_weekdays'
  | 'recurrence_week_of_month'
  | 'recurrence_day_of_month'
  | 'recurrence_end_date'
>;

/** The occurrences of a series that an edit or a delete applies to. */
export type Scope = 'this' | 'following' | 'all';

/** Calendar dates, both inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

/** A start and an end on one zone's wall clock. Both times are null for an all-day span. */
export interface Span {
  startDate: string;
  startTime: string | null;
  endDate: string;
  endTime: string | null;
}

/** One entry of the calendar. Its span is in the viewer's time zone. */
export interface Occurrence extends Span {
  key: string;
  /** The id of the event, or of the health item. */
  recordId: string;
  /** Null for a health appointment. */
  event: CalendarEvent | null;
  /** Identifies the occurrence within its series: its start date in the event's own zone. */
  date: string;
  title: string;
  assigneeIds: readonly string[];
}

export const NO_RECURRENCE: RecurrenceRule = {
  recurrence: 'none',
  recurrence_interval: 1,
  recurrence_weekdays: [],
  recurrence_week_of_month: null,
  recurrence_day_of_month: null,
  recurrence_end_date: null,
};

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';
