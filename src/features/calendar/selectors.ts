import {
  compareOccurrences,
  expandOccurrences,
  groupByDate,
  overlapsRange,
  padRange,
} from './occurrences';
import type { CalendarEvent, DateRange, Occurrence } from './types';

import { type Appointment, getAppointments } from '@/features/health/appointments';
import type { Member } from '@/lib/api/types';
import { getInstant, getWallClock } from '@/lib/calendarDates';
import type { Destination } from '@/lib/navigation';
import { isHouseholdMember } from '@/lib/roles';
import { getRecords, getTable, type Tables } from '@/lib/sync/records';

function convertAppointment(
  appointment: Appointment,
  familyTimeZone: string,
  timeZone: string,
): Occurrence {
  const { id, title, memberId, date, time } = appointment;
  const start =
    time === null ? { date, time } : getWallClock(getInstant(date, time, familyTimeZone), timeZone);
  return {
    key: id,
    recordId: id,
    event: null,
    date,
    title,
    assigneeIds: [memberId],
    startDate: start.date,
    startTime: start.time,
    endDate: start.date,
    endTime: start.time,
  };
}

function getAppointmentOccurrences(
  tables: Tables,
  range: DateRange,
  timeZone: string,
): Occurrence[] {
  const familyTimeZone = getRecords(tables, 'families')[0]?.time_zone ?? timeZone;
  const { fromDate, toDate } = padRange(range);
  return getAppointments(tables)
    .filter(({ date }) => date >= fromDate && date <= toDate)
    .map((appointment) => convertAppointment(appointment, familyTimeZone, timeZone))
    .filter((occurrence) => overlapsRange(occurrence, range));
}

/** The events and health appointments in range, in order. timeZone is the phone's. */
export function getOccurrences(tables: Tables, range: DateRange, timeZone: string): Occurrence[] {
  return expandOccurrences(getRecords(tables, 'events'), range, timeZone)
    .concat(getAppointmentOccurrences(tables, range, timeZone))
    .sort(compareOccurrences);
}

export function getDayOccurrences(tables: Tables, date: string, timeZone: string): Occurrence[] {
  return getOccurrences(tables, { fromDate: date, toDate: date }, timeZone);
}

/** An event without assignees involves the whole household. */
export function involvesMember(assigneeIds: readonly string[], member: Member): boolean {
  return assigneeIds.length === 0 ? isHouseholdMember(member) : assigneeIds.includes(member.id);
}

/** What a calendar view shows. With member, only the occurrences that involve them. */
export function getOccurrencesByDate(
  tables: Tables,
  range: DateRange,
  timeZone: string,
  member?: Member,
): Map<string, Occurrence[]> {
  const occurrences = getOccurrences(tables, range, timeZone);
  return groupByDate(
    member
      ? occurrences.filter(({ assigneeIds }) => involvesMember(assigneeIds, member))
      : occurrences,
    range,
  );
}

/** The event that now stands for an occurrence: the exception that replaced it, if there is one. */
export function findCurrentEvent(
  tables: Tables,
  eventId: string,
  date: string | undefined,
): CalendarEvent | undefined {
  const exception = getRecords(tables, 'events').find(
    (event) => event.series_id === eventId && event.original_date === date,
  );
  return exception ?? getTable(tables, 'events').get(eventId);
}

/** Without date, a series opens on its next occurrence. */
export function getEventDestination(event: Pick<CalendarEvent, 'id'>, date?: string): Destination {
  return { name: 'Event', params: { eventId: event.id, date } };
}

export function getOccurrenceDestination({ event, recordId, date }: Occurrence): Destination {
  return event
    ? getEventDestination(event, date)
    : { name: 'HealthItem', params: { itemId: recordId } };
}
