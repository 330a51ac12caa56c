import { getDateInMonth, getDayOfMonth, getMonthIndex } from './recurrence';
import { type DateRange, MAX_DATE, MIN_DATE } from './types';

import { addCalendarDays, countDaysBetween, getIsoWeekday } from '@/lib/calendarDates';

export type CalendarMode = 'month' | 'week' | 'agenda';

/** weekStart: 0 is Sunday and 1 is Monday. */
export function getWeekRange(date: string, weekStart: number): DateRange {
  const fromDate = addCalendarDays(date, -((getIsoWeekday(date) - weekStart) % 7));
  return { fromDate, toDate: addCalendarDays(fromDate, 6) };
}

/** The whole weeks that cover date's month. */
export function getMonthRange(date: string, weekStart: number): DateRange {
  const monthIndex = getMonthIndex(date);
  return {
    fromDate: getWeekRange(getDateInMonth(monthIndex, 1), weekStart).fromDate,
    toDate: getWeekRange(getDateInMonth(monthIndex, 31), weekStart).toDate,
  };
}

export function listDates({ fromDate, toDate }: DateRange): string[] {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => addCalendarDays(fromDate, index));
}

export function splitIntoWeeks(range: DateRange): string[][] {
  const dates = listDates(range);
  return Array.from({ length: dates.length / 7 }, (_, index) =>
    dates.slice(index * 7, index * 7 + 7),
  );
}

export function clampDate(date: string): string {
  return date < MIN_DATE ? MIN_DATE : date > MAX_DATE ? MAX_DATE : date;
}

/** The date to select after moving by one period. Arriving in today's month selects today. */
export function getAdjacentDate(
  view: CalendarMode,
  date: string,
  direction: -1 | 1,
  today: string,
): string {
  if (view === 'week') return clampDate(addCalendarDays(date, direction * 7));
  // The agenda only runs forward, so going back first reveals the start of the same month.
  if (view === 'agenda' && direction === -1 && getDayOfMonth(date) > 1) {
    return getDateInMonth(getMonthIndex(date), 1);
  }
  const monthIndex = getMonthIndex(date) + direction;
  return monthIndex === getMonthIndex(today) ? today : clampDate(getDateInMonth(monthIndex, 1));
}
