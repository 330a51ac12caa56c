/** Places occurrences on the viewer's calendar. */
import {
  convertToSpan,
  getFirstSpan,
  getOccurrenceDates,
  getOccurrenceInstants,
  getOccurrenceSpan,
} from './recurrence';
import type { CalendarEvent, DateRange, Occurrence, Span } from './types';

import { addCalendarDays, countDaysBetween } from '@/lib/calendarDates';
import { compareStrings } from '@/lib/text';

/** Two zones differ by at most 26 hours. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

export function padRange({ fromDate, toDate }: DateRange): DateRange {
  return {
    fromDate: addCalendarDays(fromDate, -MAX_ZONE_DIFFERENCE_DAYS),
    toDate: addCalendarDays(toDate, MAX_ZONE_DIFFERENCE_DAYS),
  };
}

/** The last date on which span is shown. One that ends at midnight stays off the next date. */
export function getLastDate({ startDate, endDate, endTime }: Span): string {
  return endTime === '00:00' && endDate > startDate ? addCalendarDays(endDate, -1) : endDate;
}

export function overlapsRange(span: Span, { fromDate, toDate }: DateRange): boolean {
  return span.startDate <= toDate && getLastDate(span) >= fromDate;
}

export function getSpanInZone(event: CalendarEvent, date: string, timeZone: string): Span {
  const instants = event.time_zone === timeZone ? null : getOccurrenceInstants(event, date);
  return instants
    ? convertToSpan(instants.start, instants.end, timeZone)
    : getOccurrenceSpan(event, date);
}

const occurrencesByEvent = new WeakMap<CalendarEvent, Map<string, Occurrence>>();

/** The result keeps its identity until the event changes, so that its row does not render. */
export function getOccurrence(event: CalendarEvent, date: string, timeZone: string): Occurrence {
  const cache = occurrencesByEvent.get(event) ?? new Map<string, Occurrence>();
  const cacheKey = `${date}/${timeZone}`;
  const occurrence = cache.get(cacheKey) ?? {
    ...getSpanInZone(event, date, timeZone),
    key: `${event.id}/${date}`,
    recordId: event.id,
    event,
    date,
    title: event.title,
    assigneeIds: event.assignee_ids,
  };
  occurrencesByEvent.set(event, cache.set(cacheKey, occurrence));
  return occurrence;
}

/** Rules out most events by comparing strings, before any zone conversion. */
export function mayOverlap(event: CalendarEvent, paddedRange: DateRange): boolean {
  const start = event.start_date ?? event.start_at ?? '';
  const end = event.end_date ?? event.end_at ?? '';
  return (
    start <= paddedRange.toDate && (event.recurrence !== 'none' || end >= paddedRange.fromDate)
  );
}

/** Every occurrence of events that a viewer in timeZone sees on a date in range, unordered. */
export function expandOccurrences(
  events: readonly CalendarEvent[],
  range: DateRange,
  timeZone: string,
): Occurrence[] {
  const paddedRange = padRange(range);
  return events
    .filter((event) => mayOverlap(event, paddedRange))
    .flatMap((event) => {
      const { startDate, endDate } = getFirstSpan(event);
      const fromDate =
        startDate === endDate
          ? paddedRange.fromDate
          : addCalendarDays(paddedRange.fromDate, -countDaysBetween(startDate, endDate));
      const dates = getOccurrenceDates(event, { fromDate, toDate: paddedRange.toDate });
      return dates.map((date) => getOccurrence(event, date, timeZone));
    })
    .filter((occurrence) => overlapsRange(occurrence, range));
}

/** By start, with all-day occurrences first on their date. */
export function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    compareStrings(first.startDate, second.startDate) ||
    compareStrings(first.startTime ?? '', second.startTime ?? '') ||
    compareStrings(first.title, second.title) ||
    compareStrings(first.key, second.key)
  );
}

/** Lists an occurrence under each date in range that it covers. Dates without one are absent. */
export function groupByDate(
  occurrences: readonly Occurrence[],
  range: DateRange,
): Map<string, Occurrence[]> {
  const groups = new Map<string, Occurrence[]>();
  for (const occurrence of occurrences) {
    const lastDate = getLastDate(occurrence);
    let date = occurrence.startDate > range.fromDate ? occurrence.startDate : range.fromDate;
    while (date <= range.toDate) {
      const group = groups.get(date) ?? [];
      group.push(occurrence);
      groups.set(date, group);
      if (date >= lastDate) break;
      date = addCalendarDays(date, 1);
    }
  }
  return groups;
}
