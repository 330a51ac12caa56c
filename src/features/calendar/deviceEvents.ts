/** Translates an event into what both phones' calendars can store. */
import {
  findNearestOccurrenceDate,
  getDayOfMonth,
  getFirstSpan,
  getMaxGapDays,
  getOccurrenceDates,
  getOccurrenceInstants,
  getOccurrenceSpan,
} from './recurrence';
import type { CalendarEvent } from './types';

import { addCalendarDays, getInstant, getIsoWeekday } from '@/lib/calendarDates';
import type { DeviceEvent } from '@/platform/interfaces/deviceCalendar';

const EXPANSION_DAYS = 365;

function buildSingleCopy(event: CalendarEvent, date: string): DeviceEvent {
  const instants = getOccurrenceInstants(event, date);
  const { title, location, notes, time_zone: timeZone } = event;
  const { startDate, endDate } = getOccurrenceSpan(event, date);
  const span = instants
    ? ({ isAllDay: false, ...instants, timeZone } as const)
    : ({ isAllDay: true, startDate, endDate } as const);
  return { title, location, notes, span };
}

/** A phone's rule has only a frequency, an interval and an end, and it skips a short month. */
function fitsDeviceRule(event: CalendarEvent, fromDate: string): boolean {
  if (event.excluded_dates.some((date) => date >= fromDate)) return false;
  if (event.recurrence === 'daily' || event.recurrence === 'weekly') return true;
  const { startDate } = getFirstSpan(event);
  const dayOfMonth = event.recurrence_day_of_month ?? getDayOfMonth(startDate);
  const mayBeClamped = event.recurrence === 'monthly' || startDate.slice(5, 7) === '02';
  return event.recurrence_week_of_month === null && (dayOfMonth <= 28 || !mayBeClamped);
}

/** The first date of each device series. A weekly rule needs one series per weekday. */
function getSeriesStartDates(event: CalendarEvent, fromDate: string): string[] {
  if (event.recurrence !== 'weekly' || event.recurrence_weekdays.length === 0) return [fromDate];
  const toDate = addCalendarDays(fromDate, getMaxGapDays(event));
  const dates = getOccurrenceDates(event, { fromDate, toDate });
  return event.recurrence_weekdays.flatMap(
    (weekday) => dates.find((date) => getIsoWeekday(date) === weekday) ?? [],
  );
}

/** The copies of event from date on. isLimited means single copies for one year only. */
export function buildDeviceEvents(
  event: CalendarEvent,
  date: string,
): { events: DeviceEvent[]; isLimited: boolean } {
  const fromDate = findNearestOccurrenceDate(event, date) ?? date;
  const { recurrence: frequency, recurrence_interval: interval } = event;
  const lastDate = event.recurrence_end_date;

  if (frequency === 'none' || !fitsDeviceRule(event, fromDate)) {
    const toDate = addCalendarDays(fromDate, EXPANSION_DAYS);
    const dates = getOccurrenceDates(event, { fromDate, toDate });
    return {
      events: dates.map((occurrenceDate) => buildSingleCopy(event, occurrenceDate)),
      isLimited: frequency !== 'none' && (lastDate === null || lastDate > toDate),
    };
  }
  const lastZone = event.all_day ? 'UTC' : event.time_zone;
  const until = lastDate ? getInstant(lastDate, '23:59', lastZone) : undefined;
  const events = getSeriesStartDates(event, fromDate).map((startDate) => ({
    ...buildSingleCopy(event, startDate),
    recurrence: { frequency, interval, until },
  }));
  return { events, isLimited: false };
}
