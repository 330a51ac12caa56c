import { isScheduledOn } from './selectors';
import type { Routine } from './types';

import { addCalendarDays, getInstant, getIsoWeekday, getWallClock } from '@/lib/calendarDates';
import type { ReminderTrigger } from '@/lib/reminders/types';
import { ALL_WEEKDAYS } from '@/lib/weekdays';

const HORIZON_DAY_COUNT = 28;

interface TriggerContext {
  now: Date;
  familyTimeZone: string;
  phoneTimeZone: string;
  /** The family's date on which the routine is already finished, and must stay silent. */
  finishedDate: string | null;
}

/**
 * A repeating trigger keeps firing while the app stays closed, but it has no exceptions and follows
 * the phone's time zone. A weekday on which it would fire wrongly gets single triggers instead.
 */
export function planTriggers(
  routine: Routine,
  time: string,
  { now, familyTimeZone, phoneTimeZone, finishedDate }: TriggerContext,
): { key: string; trigger: ReminderTrigger }[] {
  const today = getWallClock(now, familyTimeZone).date;
  const getDueAt = (date: string) => getInstant(date, time, familyTimeZone);
  const dates = Array.from({ length: HORIZON_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, index),
  ).filter((date) => isScheduledOn(routine, date) && getDueAt(date) > now);
  const irregularWeekdays = dates
    .filter(
      (date) =>
        date === finishedDate ||
        getInstant(date, time, phoneTimeZone).getTime() !== getDueAt(date).getTime(),
    )
    .map(getIsoWeekday);
  const weekdays = routine.weekdays.filter((weekday) => !irregularWeekdays.includes(weekday));
  const clock = { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
  if (weekdays.length === ALL_WEEKDAYS.length) {
    return [{ key: 'daily', trigger: { type: 'daily', ...clock } }];
  }

  const weeklyTriggers = weekdays.map((weekday) => ({
    key: `weekday-${weekday}`,
    trigger: { type: 'weekly' as const, weekday, ...clock },
  }));
  const singleTriggers = dates
    .filter((date) => date !== finishedDate && irregularWeekdays.includes(getIsoWeekday(date)))
    .map((date) => ({
      key: date,
      trigger: { type: 'date' as const, timestamp: getDueAt(date).getTime() },
    }));
  return [...weeklyTriggers, ...singleTriggers];
}
