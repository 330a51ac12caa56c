/** Spans, rules and reminders as text in the user's language. */
import { getLastDate, getSpanInZone } from './occurrences';
import { findNearestOccurrenceDate, getDayOfMonth } from './recurrence';
import type { CalendarEvent, EventCategory, RecurrenceRule, Span } from './types';

import { i18n } from '@/i18n';
import { countDaysBetween, toLocalDate } from '@/lib/calendarDates';
import {
  formatClockTime,
  formatDate,
  formatPattern,
  formatWeekday,
  formatWeekdayList,
  getPhoneTimeZone,
} from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import { WORKDAYS } from '@/lib/weekdays';
import type { AccentName } from '@/theme';

export const CATEGORY_ACCENTS: Record<EventCategory, AccentName> = {
  general: 'calendar',
  school: 'school',
  health: 'health',
};

const ORDINAL_KEYS = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [-1]: 'last' } as const;
export const DAY_MINUTES = 24 * 60;

/** "Tuesday, 12 January", with the year when it is not the current one. */
export function formatLongDate(date: string): string {
  const localDate = toLocalDate(date);
  const text = formatDate(localDate, 'long');
  const year = localDate.getFullYear();
  return year === new Date().getFullYear() ? text : i18n.t('calendar.dateInYear', { text, year });
}

export function formatShortDate(date: string): string {
  const localDate = toLocalDate(date);
  const isThisYear = localDate.getFullYear() === new Date().getFullYear();
  return formatDate(localDate, isThisYear ? 'short' : 'withYear');
}

/** "Europe/Berlin" becomes "Berlin". */
export function formatZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** The times at which span starts and ends on date. Null where it crosses midnight. */
export function getTimesOnDate(span: Span, date: string) {
  const { startTime, endTime } = span;
  return {
    start: startTime && date === span.startDate ? formatClockTime(startTime) : null,
    end: endTime && date === getLastDate(span) ? formatClockTime(endTime) : null,
  };
}

/** "16:00 – 17:00", "From 22:00", "Until 06:00" or "All day". */
export function formatTimesOnDate(span: Span, date: string): string {
  const { start, end } = getTimesOnDate(span, date);
  if (start && end) return start === end ? start : `${start} – ${end}`;
  if (start) return i18n.t('calendar.fromTime', { time: start });
  return end ? i18n.t('calendar.untilTime', { time: end }) : i18n.t('calendar.allDay');
}

/** "Day 2 of 3". Null for a span within one date. */
export function formatDayNumber(span: Span, date: string): string | null {
  const total = countDaysBetween(span.startDate, getLastDate(span)) + 1;
  const number = countDaysBetween(span.startDate, date) + 1;
  return total > 1 ? i18n.t('calendar.dayOfTotal', { number, total }) : null;
}

/** Two lines: the date and its times, or the start and the end of a span over several dates. */
export function formatSpan(span: Span): [string, string] {
  const { startDate, startTime, endDate, endTime } = span;
  if (getLastDate(span) === startDate) {
    return [formatLongDate(startDate), formatTimesOnDate(span, startDate)];
  }
  const formatEdge = (date: string, time: string | null) =>
    joinDetails(formatLongDate(date), time && formatClockTime(time));
  return [
    formatEdge(startDate, startTime),
    i18n.t('calendar.untilDate', { date: formatEdge(endDate, endTime) }),
  ];
}

/** When event takes place next from today on, or else when it last did. */
export function formatEventDate(event: CalendarEvent, today: string): string {
  const date = findNearestOccurrenceDate(event, today);
  return date ? joinDetails(...formatSpan(getSpanInZone(event, date, getPhoneTimeZone()))) : '';
}

/** "Weekly", or "Every 2 weeks". */
export function formatFrequency({
  recurrence,
  recurrence_interval: count,
}: RecurrenceRule): string {
  return recurrence === 'none' || count === 1
    ? i18n.t(`calendar.frequency.${recurrence}`)
    : i18n.t(`calendar.interval.${recurrence}`, { count });
}

/** The pattern of a rule that has an occurrence on date, without its end. */
export function formatRule(rule: RecurrenceRule, date: string): string {
  const frequency = formatFrequency(rule);
  const weekday = formatPattern(toLocalDate(date), 'EEEE');
  const week = rule.recurrence_week_of_month;
  if (rule.recurrence === 'none' || rule.recurrence === 'daily') return frequency;

  if (rule.recurrence === 'weekly') {
    const chosen = rule.recurrence_weekdays;
    if (rule.recurrence_interval === 1 && chosen.join() === WORKDAYS.join()) {
      return i18n.t('calendar.everyWeekday');
    }
    const names =
      chosen.length === 1 ? formatWeekday(chosen[0]!, 'long') : formatWeekdayList(chosen);
    return i18n.t('calendar.onWeekdays', { frequency, weekdays: names || weekday });
  }
  if (week !== null) {
    const ordinal = i18n.t(`calendar.ordinal.${ORDINAL_KEYS[week]}`);
    return i18n.t('calendar.onNthWeekday', { frequency, position: ordinal, weekday });
  }
  const day = rule.recurrence_day_of_month ?? getDayOfMonth(date);
  return rule.recurrence === 'yearly' ? frequency : i18n.t('calendar.onDay', { frequency, day });
}

export function formatRuleEnd({ recurrence_end_date: endDate }: RecurrenceRule): string | null {
  return endDate && i18n.t('calendar.untilDate', { date: formatShortDate(endDate) });
}

export function formatReminder(minutes: number | null, isAllDay: boolean): string {
  if (minutes === null) return i18n.t('calendar.reminders.none');
  if (minutes === 0) return i18n.t(`calendar.reminders.${isAllDay ? 'sameDay' : 'atStart'}`);
  if (minutes % DAY_MINUTES === 0) {
    return i18n.t('calendar.reminders.days', { count: minutes / DAY_MINUTES });
  }
  return minutes % 60 === 0
    ? i18n.t('calendar.reminders.hours', { count: minutes / 60 })
    : i18n.t('calendar.reminders.minutes', { count: minutes });
}
