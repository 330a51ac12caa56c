/** Converts between an event and the editor's values, which describe one of its occurrences. */
import { getDayOfMonth, getFirstSpan, getNextRuleDate, getOccurrenceSpan } from './recurrence';
import { type CalendarEvent, NO_RECURRENCE, type RecurrenceRule } from './types';

import {
  addCalendarDays,
  countDaysBetween,
  getInstant,
  getIsoWeekday,
  getWallClock,
} from '@/lib/calendarDates';

const HOUR_MS = 3_600_000;
const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';

/** Wall-clock values in time_zone. The times are kept while all_day is on. */
export interface Timing {
  all_day: boolean;
  start_date: string;
  start_time: string;
  end_date: string;
  end_time: string;
  time_zone: string;
}

type Details = Pick<
  CalendarEvent,
  'title' | 'location' | 'notes' | 'category' | 'assignee_ids' | 'reminder_minutes'
>;

export type EventValues = Details & { timing: Timing; rule: RecurrenceRule };

export type ScheduleFields = RecurrenceRule &
  Pick<CalendarEvent, 'all_day' | 'start_at' | 'end_at' | 'start_date' | 'end_date' | 'time_zone'>;

export function pickDetails(source: Details): Details {
  const { title, location, notes, category, assignee_ids, reminder_minutes } = source;
  return { title, location, notes, category, assignee_ids, reminder_minutes };
}

/** An unsaved one-hour event on date: at the next full hour today, and otherwise at 09:00. */
export function buildNewEvent(options: {
  id: string;
  authorId: string;
  assigneeIds: string[];
  date: string | undefined;
  now: Date;
  timeZone: string;
}): CalendarEvent {
  const { date: today, time } = getWallClock(options.now, options.timeZone);
  const date = options.date ?? today;
  const nextHour = Math.min(Number(time.slice(0, 2)) + 1, 23);
  const startTime = date === today ? `${String(nextHour).padStart(2, '0')}:00` : DEFAULT_START_TIME;
  const start = getInstant(date, startTime, options.timeZone);
  return {
    ...NO_RECURRENCE,
    id: options.id,
    title: '',
    location: '',
    notes: '',
    category: 'general',
    assignee_ids: options.assigneeIds,
    reminder_minutes: null,
    all_day: false,
    start_at: start.toISOString(),
    end_at: new Date(start.getTime() + HOUR_MS).toISOString(),
    time_zone: options.timeZone,
    start_date: null,
    end_date: null,
    excluded_dates: [],
    series_id: null,
    original_date: null,
    created_by_id: options.authorId,
  };
}

/** The same rule, counted from newAnchorDate, without the fields that this date implies. */
function reanchorRule(
  rule: RecurrenceRule,
  anchorDate: string,
  newAnchorDate: string,
): RecurrenceRule {
  if (rule.recurrence === 'none') return NO_RECURRENCE;
  const isByMonth = rule.recurrence === 'monthly' || rule.recurrence === 'yearly';
  const weekOfMonth = isByMonth ? rule.recurrence_week_of_month : null;
  const dayOfMonth = rule.recurrence_day_of_month ?? getDayOfMonth(anchorDate);
  const needsDayOfMonth = isByMonth && !weekOfMonth && dayOfMonth !== getDayOfMonth(newAnchorDate);
  const needsWeekdays =
    rule.recurrence === 'weekly' &&
    rule.recurrence_weekdays.some((weekday) => weekday !== getIsoWeekday(newAnchorDate));
  return {
    recurrence: rule.recurrence,
    recurrence_interval: rule.recurrence_interval,
    recurrence_weekdays: needsWeekdays ? rule.recurrence_weekdays : [],
    recurrence_week_of_month: weekOfMonth,
    recurrence_day_of_month: needsDayOfMonth ? dayOfMonth : null,
    recurrence_end_date: rule.recurrence_end_date,
  };
}

export function getEventValues(event: CalendarEvent, date: string): EventValues {
  const span = getOccurrenceSpan(event, date);
  return {
    ...pickDetails(event),
    timing: {
      all_day: event.all_day,
      start_date: span.startDate,
      start_time: span.startTime ?? DEFAULT_START_TIME,
      end_date: span.endDate,
      end_time: span.endTime ?? DEFAULT_END_TIME,
      time_zone: event.time_zone,
    },
    rule: reanchorRule(event, getFirstSpan(event).startDate, date),
  };
}

/** Moves the start, and the end by the same amount. */
export function moveStart(timing: Timing, startDate: string, startTime: string): Timing {
  const getTimestamp = (date: string, time: string) => Date.parse(`${date}T${time}:00Z`);
  const shiftMs =
    getTimestamp(startDate, startTime) - getTimestamp(timing.start_date, timing.start_time);
  const end = new Date(getTimestamp(timing.end_date, timing.end_time) + shiftMs).toISOString();
  return {
    ...timing,
    start_date: startDate,
    start_time: startTime,
    end_date: end.slice(0, 10),
    end_time: end.slice(11, 16),
  };
}

/** The values of recurrence_week_of_month that describe date: "the fourth" and "the last". */
export function getWeeksOfMonth(date: string): (1 | 2 | 3 | 4 | -1)[] {
  const week = ([1, 2, 3, 4] as const)[Math.ceil(getDayOfMonth(date) / 7) - 1];
  const isLast = getDayOfMonth(addCalendarDays(date, 7)) <= 7;
  return [...(week ? [week] : []), ...(isLast ? [-1 as const] : [])];
}

/** Keeps rule true of a start that the user moved: "the second Saturday" follows the date. */
export function adaptRuleToStart(rule: RecurrenceRule, startDate: string): RecurrenceRule {
  const weeks = getWeeksOfMonth(startDate);
  const week = rule.recurrence_week_of_month;
  return {
    ...rule,
    recurrence_day_of_month: null,
    recurrence_week_of_month: week === null || weeks.includes(week) ? week : (weeks[0] ?? null),
  };
}

/** The chosen start, or the next date after it that matches the rule's weekdays. */
export function getFirstDate({ rule, timing }: Pick<EventValues, 'rule' | 'timing'>): string {
  return getNextRuleDate(rule, timing.start_date, timing.start_date);
}

/** The stored form of values, for an event whose first occurrence starts on firstDate. */
export function buildSchedule(
  { rule, timing }: Pick<EventValues, 'rule' | 'timing'>,
  firstDate: string = getFirstDate({ rule, timing }),
): ScheduleFields {
  const { all_day, time_zone } = timing;
  const endDate = addCalendarDays(firstDate, countDaysBetween(timing.start_date, timing.end_date));
  const start = getInstant(firstDate, timing.start_time, time_zone);
  const end = getInstant(endDate, timing.end_time, time_zone);
  const storedRule = reanchorRule(rule, timing.start_date, firstDate);
  const lastDate = storedRule.recurrence_end_date;
  return {
    ...storedRule,
    recurrence_end_date: lastDate && lastDate < firstDate ? firstDate : lastDate,
    all_day,
    time_zone,
    start_at: all_day ? null : start.toISOString(),
    // A start in the hour that daylight saving skips moves forward, possibly past the end.
    end_at: all_day ? null : (end < start ? start : end).toISOString(),
    start_date: all_day ? firstDate : null,
    end_date: all_day ? endDate : null,
  };
}

export function applyValues(event: CalendarEvent, values: EventValues): CalendarEvent {
  return { ...event, ...pickDetails(values), ...buildSchedule(values) };
}
