/** What an edit of one occurrence means for its series, for each scope. */
import {
  applyValues,
  buildSchedule,
  type EventValues,
  getEventValues,
  getFirstDate,
  pickDetails,
} from './eventValues';
import { getFirstSpan, getNextRuleDate } from './recurrence';
import { type CalendarEvent, NO_RECURRENCE, type RecurrenceRule, type Scope } from './types';

import { addCalendarDays, countDaysBetween, getIsoWeekday } from '@/lib/calendarDates';

/** The editor's result for the occurrence of event on date. */
export interface OccurrenceEdit {
  event: CalendarEvent;
  date: string;
  values: EventValues;
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The parts of rule that the user chooses, without those that follow the start date. */
function getChosenParts(rule: RecurrenceRule): unknown[] {
  return [
    rule.recurrence,
    rule.recurrence_interval,
    rule.recurrence_weekdays,
    rule.recurrence_week_of_month === null,
    rule.recurrence_end_date,
  ];
}

/** The scopes to offer for deleting the occurrence of event on date. */
export function getDeleteScopes(event: CalendarEvent, date: string): Scope[] {
  if (event.recurrence === 'none') return ['all'];
  return date === getFirstSpan(event).startDate ? ['this', 'all'] : ['this', 'following', 'all'];
}

/** The scopes in which the whole of edit takes effect. */
export function getEditScopes({ event, date, values: { rule, timing } }: OccurrenceEdit): Scope[] {
  const scopes = getDeleteScopes(event, date);
  const originalRule = getEventValues(event, date).rule;
  // A changed rule cannot apply to one occurrence.
  if (!isEqual(getChosenParts(rule), getChosenParts(originalRule))) {
    return scopes.filter((scope) => scope !== 'this');
  }
  if (rule.recurrence_weekdays.length === 0 || timing.start_date === date) return scopes;
  // A rule that names its weekdays cannot follow a move. It can only restart on one of them.
  if (!rule.recurrence_weekdays.includes(getIsoWeekday(timing.start_date))) return ['this'];
  return ['this', scopes.includes('following') ? 'following' : 'all'];
}

/** Where the edited rule puts the occurrence that was on otherDate. */
function moveDate({ date, values: { rule, timing } }: OccurrenceEdit, otherDate: string): string {
  // A rule that names its weekdays does not follow the start date.
  const shiftDays = rule.recurrence_weekdays.length ? 0 : countDaysBetween(date, timing.start_date);
  // Months differ in length, and in the weekday on which they start.
  const toleranceDays = rule.recurrence === 'monthly' || rule.recurrence === 'yearly' ? 7 : 0;
  const fromDate = addCalendarDays(otherDate, shiftDays - toleranceDays);
  return getNextRuleDate(rule, timing.start_date, fromDate);
}

/** A skipped week stays skipped when the series moves from Tuesday to Wednesday. */
function moveExcludedDates(edit: OccurrenceEdit, excludedDates: string[]): string[] {
  const { rule, timing } = edit.values;
  if (rule.recurrence === 'none') return [];
  const keepsDates =
    timing.start_date === edit.date ||
    rule.recurrence !== edit.event.recurrence ||
    rule.recurrence_weekdays.length > 0 ||
    (rule.recurrence === 'daily' && rule.recurrence_interval === 1);
  return keepsDates ? excludedDates : excludedDates.map((date) => moveDate(edit, date));
}

export function buildException(edit: OccurrenceEdit, id: string): CalendarEvent {
  return {
    ...applyValues(edit.event, { ...edit.values, rule: NO_RECURRENCE }),
    id,
    excluded_dates: [],
    series_id: edit.event.id,
    original_date: edit.date,
  };
}

/** The series that replaces the edited occurrence and all later ones. */
export function buildSuccessor(edit: OccurrenceEdit, id: string): CalendarEvent {
  const laterDates = edit.event.excluded_dates.filter((date) => date > edit.date);
  return {
    ...applyValues(edit.event, edit.values),
    id,
    excluded_dates: moveExcludedDates(edit, laterDates),
  };
}

/** The changes to a series' details that reach exception: those that it has not overridden. */
export function getInheritedChanges(
  exception: CalendarEvent,
  series: CalendarEvent,
  updatedSeries: CalendarEvent,
): Partial<CalendarEvent> {
  return Object.fromEntries(
    Object.entries(pickDetails(updatedSeries)).filter(([name, value]) => {
      const previous = Reflect.get(series, name);
      return !isEqual(value, previous) && isEqual(Reflect.get(exception, name), previous);
    }),
  );
}

/**
 * The fields to send for a single event or a whole series: only those that changed, except that
 * the schedule goes as a unit, because parts of two phones' schedules would not fit together.
 */
export function getEventChanges(edit: OccurrenceEdit): Partial<CalendarEvent> {
  const { event, date, values } = edit;
  const original = getEventValues(event, date);
  const changes: Partial<CalendarEvent> = Object.fromEntries(
    Object.entries(pickDetails(values)).filter(
      ([name, value]) => !isEqual(value, Reflect.get(original, name)),
    ),
  );
  if (isEqual([values.timing, values.rule], [original.timing, original.rule])) return changes;

  const oldFirstDate = getFirstSpan(event).startDate;
  const startsHere = date === oldFirstDate || values.rule.recurrence === 'none';
  const firstDate = startsHere ? getFirstDate(values) : moveDate(edit, oldFirstDate);
  const excludedDates = moveExcludedDates(edit, event.excluded_dates);
  return {
    ...changes,
    ...buildSchedule(values, firstDate),
    ...(!isEqual(excludedDates, event.excluded_dates) && { excluded_dates: excludedDates }),
  };
}
