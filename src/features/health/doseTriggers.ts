/**
 * Plans the triggers of dose reminders.
 *
 * A repeating trigger keeps firing while the app stays closed, but it has no start, no end and no
 * exceptions, and it follows the phone's time zone. So a weekday whose next firing would be wrong
 * gets single triggers, while the other weekdays keep repeating.
 */
import {
  countMinutesBetween,
  getMedications,
  getScheduleTimes,
  isRecorded,
  isScheduledOn,
} from './doses';
import type { HealthItem } from './types';

import { addCalendarDays, getInstant, getIsoWeekday, getWallClock } from '@/lib/calendarDates';
import type { ReminderTrigger } from '@/lib/reminders/types';
import type { Tables } from '@/lib/sync/records';
import { compareStrings } from '@/lib/text';

const HORIZON_DAY_COUNT = 35;
/** A course switches to single triggers when at most this many doses of one time remain. */
const MAX_FINAL_DOSE_COUNT = 10;
const MAX_SINGLE_TRIGGER_COUNT = 7;
const COMPACT_SINGLE_TRIGGER_COUNT = 2;
/** Of the system's 64 pending notifications. The rest is left to events and tasks. */
const TRIGGER_BUDGET = 40;
const MINUTE_MS = 60_000;

interface DoseTrigger {
  item: HealthItem;
  time: string;
  /** Only a single trigger has a date. */
  date?: string;
  trigger: ReminderTrigger;
}

interface DoseTriggerContext {
  tables: Tables;
  now: Date;
  familyTimeZone: string;
  phoneTimeZone: string;
}

/** The triggers for one time of day of one medication. */
interface SeriesPlan {
  exact: DoseTrigger[];
  /** For when the budget is used up. It may fire for a recorded dose or past the course's end. */
  compact: DoseTrigger[];
  /** The first date on which compact would fire although no dose is due. */
  firstErrorDate: string;
}

function addMinutes(date: string, time: string, minuteCount: number) {
  return getWallClock(new Date(Date.parse(`${date}T${time}:00Z`) + minuteCount * MINUTE_MS), 'UTC');
}

/** How far the phone's clock is ahead of the family's, once this week's changeovers are over. */
function getZoneShiftMinutes({ now, familyTimeZone, phoneTimeZone }: DoseTriggerContext): number {
  const nextWeek = new Date(now.getTime() + 8 * 24 * 60 * MINUTE_MS);
  return countMinutesBetween(
    getWallClock(nextWeek, familyTimeZone),
    getWallClock(nextWeek, phoneTimeZone),
  );
}

function planSeries(
  item: HealthItem,
  time: string,
  context: DoseTriggerContext,
  shiftMinutes: number,
): SeriesPlan[] {
  const { tables, now, familyTimeZone, phoneTimeZone } = context;
  const getDueAt = (date: string) => getInstant(date, time, familyTimeZone);
  const today = getWallClock(now, familyTimeZone).date;
  const firstDate = getDueAt(today) > now ? today : addCalendarDays(today, 1);
  const dates = Array.from({ length: HORIZON_DAY_COUNT }, (_, index) =>
    addCalendarDays(firstDate, index),
  ).filter((date) => item.weekdays.includes(getIsoWeekday(date)));
  const dueDates = dates.filter(
    (date) => isScheduledOn(item, date) && !isRecorded(tables, item, { date, time }),
  );
  if (dueDates.length === 0) return [];

  function buildSingleTriggers(singleDates: string[]): DoseTrigger[] {
    return singleDates.map((date) => {
      return { item, time, date, trigger: { type: 'date', timestamp: getDueAt(date).getTime() } };
    });
  }

  function buildRepeatingTriggers(firstDates: string[]): DoseTrigger[] {
    const isDaily = firstDates.length === 7;
    return firstDates.slice(0, isDaily ? 1 : undefined).map((date) => {
      const onPhone = addMinutes(date, time, shiftMinutes);
      const clock = {
        hour: Number(onPhone.time.slice(0, 2)),
        minute: Number(onPhone.time.slice(3)),
      };
      const trigger: ReminderTrigger = isDaily
        ? { type: 'daily', ...clock }
        : { type: 'weekly', weekday: getIsoWeekday(onPhone.date), ...clock };
      return { item, time, trigger };
    });
  }

  /** False when a changeover shifts the trigger's time, skips it or repeats it on that date. */
  function firesOnceOnTime(date: string): boolean {
    const expectedTime = addMinutes(date, time, shiftMinutes).time;
    const dueAt = getDueAt(date);
    const hourLater = new Date(dueAt.getTime() + 60 * MINUTE_MS);
    return (
      getWallClock(dueAt, phoneTimeZone).time === expectedTime &&
      getWallClock(hourLater, phoneTimeZone).time !== expectedTime
    );
  }

  function buildExactTriggers(firstWeek: string[]): DoseTrigger[] {
    const horizonDate = addCalendarDays(firstDate, HORIZON_DAY_COUNT);
    const isEnding = item.end_date !== null && item.end_date < horizonDate;
    if (isEnding && dueDates.length <= MAX_FINAL_DOSE_COUNT) return buildSingleTriggers(dueDates);

    const repeatable = firstWeek.filter((date) => dueDates.includes(date) && firesOnceOnTime(date));
    const repeatingWeekdays = repeatable.map(getIsoWeekday);
    const otherDates = dueDates.filter((date) => !repeatingWeekdays.includes(getIsoWeekday(date)));
    return [
      ...buildRepeatingTriggers(repeatable),
      ...buildSingleTriggers(otherDates.slice(0, MAX_SINGLE_TRIGGER_COUNT)),
    ];
  }

  const firstWeek = dates.slice(0, item.weekdays.length);
  const startsLater = item.date !== null && item.date > addCalendarDays(firstDate, 1);
  return [
    {
      exact: buildExactTriggers(firstWeek),
      compact: startsLater
        ? buildSingleTriggers(dueDates.slice(0, COMPACT_SINGLE_TRIGGER_COUNT))
        : buildRepeatingTriggers(firstWeek),
      firstErrorDate: dates.find((date) => !dueDates.includes(date)) ?? '9999-12-31',
    },
  ];
}

/** Every series gets its compact plan, and its exact plan instead while the budget allows. */
export function planDoseTriggers(context: DoseTriggerContext): DoseTrigger[] {
  const shiftMinutes = getZoneShiftMinutes(context);
  const plans = getMedications(context.tables)
    .sort((first, second) => compareStrings(first.id, second.id))
    .flatMap((item) =>
      getScheduleTimes(item).flatMap((time) => planSeries(item, time, context, shiftMinutes)),
    )
    .sort((first, second) => compareStrings(first.firstErrorDate, second.firstErrorDate));

  let freeCount = TRIGGER_BUDGET - plans.reduce((sum, { compact }) => sum + compact.length, 0);
  return plans.flatMap(({ exact, compact }) => {
    const extraCount = exact.length - compact.length;
    if (extraCount > Math.max(freeCount, 0)) return compact;
    freeCount -= extraCount;
    return exact;
  });
}
