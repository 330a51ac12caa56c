import { formatTimesOnDate } from './format';
import { getSpanInZone, mayOverlap, padRange } from './occurrences';
import { getFirstSpan, getOccurrenceDates, getOccurrenceInstants } from './recurrence';
import { getEventDestination, involvesMember } from './selectors';
import type { CalendarEvent } from './types';

import { addCalendarDays, getInstant, getWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatRelativeDay, getPhoneTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import type { Reminder, ReminderContext, LocalReminderSource } from '@/lib/reminders/types';
import { isParent } from '@/lib/roles';
import { getRecords, getTable } from '@/lib/sync/records';

export const ALL_DAY_REMINDER_TIME = '09:00';
const HORIZON_DAYS = 400;
const MINUTE_MS = 60_000;
/** The most that a phone can hold. */
const MAX_REMINDER_COUNT = 64;
/** No zone is further than this from UTC. */
const MAX_ZONE_OFFSET_MS = 14 * 60 * MINUTE_MS;

interface Candidate {
  event: CalendarEvent;
  date: string;
  /** The reminder's wall-clock time read as UTC, which needs no zone conversion. */
  wallTimestamp: number;
}

/** Those who go, the author, and the parents of an assignee who has no phone. */
function isRecipient(event: CalendarEvent, { member, tables }: ReminderContext): boolean {
  const lacksLogin = (id: string) => getTable(tables, 'members').get(id)?.user_id === null;
  return (
    involvesMember(event.assignee_ids, member) ||
    event.created_by_id === member.id ||
    (isParent(member) && event.assignee_ids.some(lacksLogin))
  );
}

function getLeadMs(event: CalendarEvent): number {
  return (event.reminder_minutes ?? 0) * MINUTE_MS;
}

function listCandidates(context: ReminderContext, timeZone: string): Candidate[] {
  const today = getWallClock(context.now, timeZone).date;
  const range = padRange({ fromDate: today, toDate: addCalendarDays(today, HORIZON_DAYS) });
  return getRecords(context.tables, 'events')
    .filter((event) => event.reminder_minutes !== null && mayOverlap(event, range))
    .filter((event) => isRecipient(event, context))
    .flatMap((event) => {
      const time = getFirstSpan(event).startTime ?? ALL_DAY_REMINDER_TIME;
      return getOccurrenceDates(event, range).map((date) => ({
        event,
        date,
        wallTimestamp: Date.parse(`${date}T${time}:00Z`) - getLeadMs(event),
      }));
    })
    .filter(({ wallTimestamp }) => wallTimestamp + MAX_ZONE_OFFSET_MS > context.now.getTime())
    .sort((first, second) => first.wallTimestamp - second.wallTimestamp);
}

function getEventReminders(context: ReminderContext): Reminder[] {
  const timeZone = getPhoneTimeZone();
  const reminders: Reminder[] = [];
  for (const { event, date } of listCandidates(context, timeZone)) {
    if (reminders.length === MAX_REMINDER_COUNT) break;
    const start =
      getOccurrenceInstants(event, date)?.start ??
      getInstant(date, ALL_DAY_REMINDER_TIME, timeZone);
    const timestamp = start.getTime() - getLeadMs(event);
    if (timestamp <= context.now.getTime()) continue;

    const span = getSpanInZone(event, date, timeZone);
    const reminderDate = getWallClock(new Date(timestamp), timeZone).date;
    // A health event's title and location stay off the lock screen.
    const isHealth = event.category === 'health';
    reminders.push({
      key: `event/${event.id}/${date}`,
      category: 'calendar',
      title: isHealth ? context.t('calendar.healthAppointment') : event.title,
      body: joinDetails(
        formatRelativeDay(toLocalDate(span.startDate), toLocalDate(reminderDate)),
        formatTimesOnDate(span, span.startDate),
        !isHealth && event.location,
      ),
      trigger: { type: 'date', timestamp },
      destination: getEventDestination(event, date),
    });
  }
  return reminders;
}

export const eventReminderSource: LocalReminderSource = {
  collections: ['events'],
  getReminders: getEventReminders,
};
