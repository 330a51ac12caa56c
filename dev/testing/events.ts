import { randomUUID } from 'node:crypto';

import { type CalendarEvent, NO_RECURRENCE } from '@/features/calendar/types';
import { getInstant } from '@/lib/calendarDates';

/** On Wednesday 3 March 2027, from 16:00 to 17:00 in Berlin. */
export function buildEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    ...NO_RECURRENCE,
    ...buildTimes('2027-03-03', '16:00', '17:00'),
    id: randomUUID(),
    title: 'Swimming',
    location: '',
    notes: '',
    category: 'general',
    assignee_ids: [],
    reminder_minutes: null,
    all_day: false,
    start_date: null,
    end_date: null,
    excluded_dates: [],
    series_id: null,
    original_date: null,
    created_by_id: 'author',
    ...fields,
  };
}

export function buildTimes(
  date: string,
  startTime: string,
  endTime: string,
  timeZone: string = 'Europe/Berlin',
) {
  return {
    start_at: getInstant(date, startTime, timeZone).toISOString(),
    end_at: getInstant(date, endTime, timeZone).toISOString(),
    time_zone: timeZone,
  };
}

export function buildDates(startDate: string, endDate: string = startDate) {
  return { all_day: true, start_at: null, end_at: null, start_date: startDate, end_date: endDate };
}
