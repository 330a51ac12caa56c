/** Expands a series on calendar dates. Time zones apply only to the resulting occurrences. */
import type { CalendarEvent, DateRange, RecurrenceRule, Span } from './types';

import {
  addCalendarDays,
  countDaysBetween,
  getInstant,
  getIsoWeekday,
  getWallClock,
} from '@/lib/calendarDates';

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

/** The number of months since January of year 0. */
export function getMonthIndex(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** A dayOfMonth that the month lacks becomes its last day. */
export function getDateInMonth(monthIndex: number, dayOfMonth: number): string {
  const [year, month] = [Math.floor(monthIndex / 12), monthIndex % 12];
  const lastTimestamp = Date.UTC(year, month + 1, 0);
  const timestamp = Math.min(Date.UTC(year, month, dayOfMonth), lastTimestamp);
  return new Date(timestamp).toISOString().slice(0, 10);
}

function getRuleDateInMonth(rule: RecurrenceRule, anchorDate: string, monthIndex: number): string {
  const week = rule.recurrence_week_of_month;
  if (week === null) {
    return getDateInMonth(monthIndex, rule.recurrence_day_of_month ?? getDayOfMonth(anchorDate));
  }
  const weekEnd = getDateInMonth(monthIndex, week === -1 ? 31 : week * 7);
  return addCalendarDays(weekEnd, -((getIsoWeekday(weekEnd) - getIsoWeekday(anchorDate) + 7) % 7));
}

/** The multiples of step from the last one at or below min, up to max. */
function getMultiples(step: number, min: number, max: number): number[] {
  const multiples = [];
  for (let value = Math.floor(min / step) * step; value <= max; value += step) {
    multiples.push(value);
  }
  return multiples;
}

function getCandidateDates(rule: RecurrenceRule, anchorDate: string, range: DateRange): string[] {
  const interval = rule.recurrence_interval;
  const getDayOffsets = (origin: string, step: number) =>
    getMultiples(
      step,
      countDaysBetween(origin, range.fromDate),
      countDaysBetween(origin, range.toDate),
    );

  switch (rule.recurrence) {
    case 'none':
      return [anchorDate];
    case 'daily':
      return getDayOffsets(anchorDate, interval).map((days) => addCalendarDays(anchorDate, days));
    case 'weekly': {
      const anchorWeekday = getIsoWeekday(anchorDate);
      const monday = addCalendarDays(anchorDate, 1 - anchorWeekday);
      const weekdays = rule.recurrence_weekdays.length ? rule.recurrence_weekdays : [anchorWeekday];
      return getDayOffsets(monday, interval * 7).flatMap((days) =>
        weekdays.map((weekday) => addCalendarDays(monday, days + weekday - 1)),
      );
    }
    case 'monthly':
    case 'yearly': {
      const anchorMonth = getMonthIndex(anchorDate);
      return getMultiples(
        rule.recurrence === 'yearly' ? interval * 12 : interval,
        getMonthIndex(range.fromDate) - anchorMonth,
        getMonthIndex(range.toDate) - anchorMonth,
      ).map((months) => getRuleDateInMonth(rule, anchorDate, anchorMonth + months));
    }
  }
}

/**
 * The dates in range that match rule, in order, counted from anchorDate in both directions.
 * It ignores recurrence_end_date. recurrence_weekdays must be in ascending order.
 */
function getRuleDates(rule: RecurrenceRule, anchorDate: string, range: DateRange): string[] {
  return getCandidateDates(rule, anchorDate, range).filter(
    (date) => date >= range.fromDate && date <= range.toDate,
  );
}

/** A length in days that contains at least one date of rule, wherever it starts. */
export function getMaxGapDays(rule: RecurrenceRule): number {
  const periodDays = { none: 0, daily: 1, weekly: 7, monthly: 31, yearly: 366 }[rule.recurrence];
  return periodDays * rule.recurrence_interval + 7;
}

/** The first date on or after fromDate that matches rule. */
export function getNextRuleDate(
  rule: RecurrenceRule,
  anchorDate: string,
  fromDate: string,
): string {
  const toDate = addCalendarDays(fromDate, getMaxGapDays(rule));
  return getRuleDates(rule, anchorDate, { fromDate, toDate })[0] ?? anchorDate;
}

export function convertToSpan(start: Date, end: Date, timeZone: string): Span {
  const { date: startDate, time: startTime } = getWallClock(start, timeZone);
  const { date: endDate, time: endTime } = getWallClock(end, timeZone);
  return { startDate, startTime, endDate, endTime };
}

const firstSpans = new WeakMap<CalendarEvent, Span>();

function readFirstSpan(event: CalendarEvent): Span {
  const { start_at, end_at, start_date, end_date } = event;
  if (start_at && end_at) {
    return convertToSpan(new Date(start_at), new Date(end_at), event.time_zone);
  }
  if (start_date && end_date) {
    return { startDate: start_date, startTime: null, endDate: end_date, endTime: null };
  }
  throw new Error(`Event ${event.id} has neither start_at and end_at nor start_date and end_date`);
}

/** The first occurrence, in the event's own zone. Cached, because a zone conversion is slow. */
export function getFirstSpan(event: CalendarEvent): Span {
  let span = firstSpans.get(event);
  if (!span) {
    span = readFirstSpan(event);
    firstSpans.set(event, span);
  }
  return span;
}

/** The occurrence that starts on date, in the event's own zone. */
export function getOccurrenceSpan(event: CalendarEvent, date: string): Span {
  const first = getFirstSpan(event);
  const endDate =
    first.endDate === first.startDate
      ? date
      : addCalendarDays(date, countDaysBetween(first.startDate, first.endDate));
  return { startDate: date, startTime: first.startTime, endDate, endTime: first.endTime };
}

/** The instants of the occurrence that starts on date. Null for an all-day event. */
export function getOccurrenceInstants(
  event: CalendarEvent,
  date: string,
): { start: Date; end: Date } | null {
  const { startTime, endDate, endTime } = getOccurrenceSpan(event, date);
  if (!event.start_at || !event.end_at || !startTime || !endTime) return null;
  if (date === getFirstSpan(event).startDate) {
    return { start: new Date(event.start_at), end: new Date(event.end_at) };
  }
  const start = getInstant(date, startTime, event.time_zone);
  const end = getInstant(endDate, endTime, event.time_zone);
  // A start in the hour that daylight saving skips moves forward, possibly past the end.
  return { start, end: end < start ? start : end };
}

/** The dates in range on which an occurrence starts, in order, in the event's own zone. */
export function getOccurrenceDates(event: CalendarEvent, range: DateRange): string[] {
  const firstDate = getFirstSpan(event).startDate;
  const firstDates = firstDate >= range.fromDate && firstDate <= range.toDate ? [firstDate] : [];
  if (event.recurrence === 'none') return firstDates;

  const lastDate = event.recurrence_end_date ?? range.toDate;
  const fromDate = range.fromDate > firstDate ? range.fromDate : addCalendarDays(firstDate, 1);
  const toDate = lastDate < range.toDate ? lastDate : range.toDate;
  const dates =
    fromDate > toDate
      ? firstDates
      : firstDates.concat(getRuleDates(event, firstDate, { fromDate, toDate }));
  if (event.excluded_dates.length === 0) return dates;
  const excludedDates = new Set(event.excluded_dates);
  return dates.filter((date) => !excludedDates.has(date));
}

/** The first occurrence date on or after date, or else the last one before it. */
export function findNearestOccurrenceDate(event: CalendarEvent, date: string): string | undefined {
  const firstDate = getFirstSpan(event).startDate;
  // The rule has a date within one gap after the last of these, and nothing excludes it.
  const lastKnownDate = [date, firstDate, ...event.excluded_dates].sort().pop() ?? date;
  const toDate = addCalendarDays(lastKnownDate, getMaxGapDays(event) + 1);
  return (
    getOccurrenceDates(event, { fromDate: date, toDate })[0] ??
    getOccurrenceDates(event, { fromDate: firstDate, toDate: date }).pop()
  );
}

/** False for a series whose occurrences were all deleted or replaced one by one. */
export function hasOccurrences(event: CalendarEvent): boolean {
  if (event.excluded_dates.length === 0) return true;
  return findNearestOccurrenceDate(event, getFirstSpan(event).startDate) !== undefined;
}
