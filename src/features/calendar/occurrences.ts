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

function buildOccurrence(event: CalendarEvent, date: string, timeZone: string): Occurrence {
  const { startDate, startTime, endDate, endTime } = getSpanInZone(event, date, timeZone);
  return {
    startDate,
    startTime,
    endDate,
    endTime,
    key: `${event.id}/${date}`,
    recordId: event.id,
    event,
    date,
    title: event.title,
    assigneeIds: event.assignee_ids,
  };
}

/** By the viewer's time zone, the event, and the date. */
const occurrenceCaches: Record<string, WeakMap<CalendarEvent, Map<string, Occurrence>>> = {};

/** The result keeps its identity until the event changes, so that its row does not render. */
export function getOccurrence(event: CalendarEvent, date: string, timeZone: string): Occurrence {
  const cache = (occurrenceCaches[timeZone] ??= new WeakMap());
  let occurrences = cache.get(event);
  if (!occurrences) {
    occurrences = new Map();
    cache.set(event, occurrences);
  }
  let occurrence = occurrences.get(date);
  if (!occurrence) {
    occurrence = buildOccurrence(event, date, timeZone);
    occurrences.set(date, occurrence);
  }
  return occurrence;
}

/** Rules out most events by comparing strings, before any zone conversion. */
export function mayOverlap(event: CalendarEvent, paddedRange: DateRange): boolean {
  const start = event.start_date ?? event.start_at ?? '';
  if (start > paddedRange.toDate) return false;
  return (
    event.recurrence !== 'none' || (event.end_date ?? event.end_at ?? '') >= paddedRange.fromDate
  );
}

/** The start dates of the occurrences that start or continue in range, in the event's own zone. */
function getOverlappingDates(event: CalendarEvent, range: DateRange): string[] {
  const { startDate, endDate } = getFirstSpan(event);
  if (startDate === endDate) return getOccurrenceDates(event, range);
  const fromDate = addCalendarDays(range.fromDate, -countDaysBetween(startDate, endDate));
  return getOccurrenceDates(event, { fromDate, toDate: range.toDate });
}

/** Every occurrence of events that a viewer in timeZone sees on a date in range, unordered. */
export function expandOccurrences(
  events: readonly CalendarEvent[],
  range: DateRange,
  timeZone: string,
): Occurrence[] {
  const paddedRange = padRange(range);
  const occurrences: Occurrence[] = [];
  for (const event of events) {
    if (!mayOverlap(event, paddedRange)) continue;
    const ownRange = event.all_day || event.time_zone === timeZone ? range : paddedRange;
    for (const date of getOverlappingDates(event, ownRange)) {
      const occurrence = getOccurrence(event, date, timeZone);
      if (overlapsRange(occurrence, range)) occurrences.push(occurrence);
    }
  }
  return occurrences;
}

/** By start, with all-day occurrences first on their date. */
export function compareOccurrences(first: Occurrence, second: Occurrence): number {
  if (first.startDate !== second.startDate) return first.startDate < second.startDate ? -1 : 1;
  if (first.startTime !== second.startTime) {
    return (first.startTime ?? '') < (second.startTime ?? '') ? -1 : 1;
  }
  return compareStrings(first.title, second.title) || compareStrings(first.key, second.key);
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
      const group = groups.get(date);
      if (group) group.push(occurrence);
      else groups.set(date, [occurrence]);
      if (date >= lastDate) break;
      date = addCalendarDays(date, 1);
    }
  }
  return groups;
}
