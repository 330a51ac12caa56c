/** Doses are derived from a medication's schedule and its logs. Only the logs are stored. */
import type { Dose, DoseLog, DoseReference, HealthItem, WallClock } from './types';

import { addCalendarDays, getIsoWeekday, getWallClock } from '@/lib/calendarDates';
import { getRecords, getTable, type Tables } from '@/lib/sync/records';
import { compareStrings } from '@/lib/text';
import { compareTimestamps } from '@/lib/timestamps';

/** A dose can be marked this long before its time without a confirmation. */
export const EARLY_WINDOW_MINUTES = 60;
/** A late-evening dose stays among today's doses for this long, past midnight. */
const OVERNIGHT_WINDOW_MINUTES = 4 * 60;
/** A mark made before the schedule was edited counts for a dose that moved by at most this. */
const MAX_MOVE_MINUTES = 3 * 60;

export interface CurrentDose extends Dose {
  /** Negative once the dose's time has passed. */
  minutesUntilDue: number;
}

const logIndexes = new WeakMap<object, Map<string, DoseLog[]>>();

/** Logs by scheduled_date. Built once per version of the table. */
function getLogIndex(tables: Tables): ReadonlyMap<string, DoseLog[]> {
  const logs = getRecords(tables, 'dose-logs');
  let index = logIndexes.get(logs);
  if (!index) {
    index = new Map();
    for (const log of logs) {
      const dayLogs = index.get(log.scheduled_date);
      if (dayLogs) dayLogs.push(log);
      else index.set(log.scheduled_date, [log]);
    }
    logIndexes.set(logs, index);
  }
  return index;
}

function getDayLogs(tables: Tables, item: HealthItem, date: string): DoseLog[] {
  return (
    getLogIndex(tables)
      .get(date)
      ?.filter((log) => log.health_item_id === item.id) ?? []
  );
}

export function compareLogs(first: DoseLog, second: DoseLog): number {
  return compareTimestamps(first.taken_at, second.taken_at);
}

export function countMinutesBetween(start: WallClock, end: WallClock): number {
  const parseWallClock = ({ date, time }: WallClock) => Date.parse(`${date}T${time}:00Z`);
  return (parseWallClock(end) - parseWallClock(start)) / 60_000;
}

export function getDoseKey({ item, date, time }: Dose): string {
  return `${item.id}/${date}/${time}`;
}

export function getMedications(tables: Tables): HealthItem[] {
  return getRecords(tables, 'health-items').filter(({ type }) => type === 'medication');
}

export function getScheduleTimes(item: HealthItem): string[] {
  return item.schedule_times.map((time) => time.slice(0, 5));
}

export function isScheduledOn(item: HealthItem, date: string): boolean {
  return (
    (item.date === null || item.date <= date) &&
    (item.end_date === null || date <= item.end_date) &&
    item.weekdays.includes(getIsoWeekday(date))
  );
}

/** The day's scheduled doses, and any that were recorded outside the schedule, in time order. */
export function getDosesOn(tables: Tables, item: HealthItem, date: string): Dose[] {
  const dayLogs = getDayLogs(tables, item, date);
  const getLogTime = (log: DoseLog) => log.scheduled_time.slice(0, 5);
  const buildDose = (time: string): Dose => {
    const logs = dayLogs.filter((log) => getLogTime(log) === time).sort(compareLogs);
    return { item, date, time, logs };
  };
  const scheduledTimes = isScheduledOn(item, date) ? getScheduleTimes(item) : [];
  const doses = scheduledTimes.map(buildDose);

  for (const time of new Set(dayLogs.map(getLogTime))) {
    if (scheduledTimes.includes(time)) continue;
    const recorded = buildDose(time);
    const getDistance = (dose: Dose) => Math.abs(countMinutesBetween(recorded, dose));
    const [moved] = doses
      .filter((dose) => dose.logs.length === 0 && getDistance(dose) <= MAX_MOVE_MINUTES)
      .sort((first, second) => getDistance(first) - getDistance(second));
    if (moved) moved.logs = recorded.logs;
    else doses.push(recorded);
  }
  return doses.sort((first, second) => compareStrings(first.time, second.time));
}

/** Also finds a dose by the time at which it was recorded before the schedule moved it. */
export function findDose(
  tables: Tables,
  item: HealthItem,
  { date, time }: WallClock,
): Dose | undefined {
  return getDosesOn(tables, item, date).find(
    (dose) => dose.time === time || dose.logs.some((log) => log.scheduled_time.startsWith(time)),
  );
}

export function isRecorded(tables: Tables, item: HealthItem, dose: WallClock): boolean {
  const hasDayLogs = getDayLogs(tables, item, dose.date).length > 0;
  return hasDayLogs && Boolean(findDose(tables, item, dose)?.logs.length);
}

/** Today's doses of every medication, and those just across midnight, in time order. */
export function getCurrentDoses(tables: Tables, timeZone: string, now: Date): CurrentDose[] {
  const clock = getWallClock(now, timeZone);
  const dates = [-1, 0, 1].map((dayOffset) => addCalendarDays(clock.date, dayOffset));
  return getMedications(tables)
    .flatMap((item) => dates.flatMap((date) => getDosesOn(tables, item, date)))
    .map((dose) => ({ ...dose, minutesUntilDue: countMinutesBetween(clock, dose) }))
    .filter(
      ({ date, minutesUntilDue }) =>
        date === clock.date ||
        (minutesUntilDue >= -OVERNIGHT_WINDOW_MINUTES && minutesUntilDue <= EARLY_WINDOW_MINUTES),
    )
    .sort(
      (first, second) =>
        first.minutesUntilDue - second.minutesUntilDue ||
        compareStrings(first.item.name, second.item.name),
    );
}

/**
 * Each medication's first unrecorded dose among currentDoses. An overdue dose is superseded
 * when the following one is about due, so that nobody is prompted to give both together.
 */
export function getPendingDoses(currentDoses: readonly CurrentDose[]): CurrentDose[] {
  const isSuperseded = (dose: CurrentDose) =>
    currentDoses.some(
      ({ item, minutesUntilDue }) =>
        item.id === dose.item.id &&
        minutesUntilDue > dose.minutesUntilDue &&
        minutesUntilDue <= Math.min(EARLY_WINDOW_MINUTES, -dose.minutesUntilDue),
    );
  return currentDoses
    .filter((dose) => dose.logs.length === 0 && !isSuperseded(dose))
    .filter((dose, index, doses) => doses.findIndex(({ item }) => item === dose.item) === index);
}

/** The due dose nearest to now, or else today's next one. Null when none is left today. */
export function getNextDose(tables: Tables, timeZone: string, now: Date): CurrentDose | null {
  const pendingDoses = getPendingDoses(getCurrentDoses(tables, timeZone, now));
  const [dueDose] = pendingDoses
    .filter(({ minutesUntilDue }) => minutesUntilDue <= EARLY_WINDOW_MINUTES)
    .sort((first, second) => Math.abs(first.minutesUntilDue) - Math.abs(second.minutesUntilDue));
  return dueDose ?? pendingDoses[0] ?? null;
}

/** A reference without a date means the latest occurrence that was due, or nearly, at openedAt. */
export function resolveDose(
  tables: Tables,
  { itemId, time, date }: DoseReference,
  timeZone: string,
  openedAt: Date,
): Dose | undefined {
  const item = getTable(tables, 'health-items').get(itemId);
  if (!item) return undefined;
  if (date) return findDose(tables, item, { date, time });

  const clock = getWallClock(openedAt, timeZone);
  const latest = [1, 0, -1, -2, -3, -4, -5, -6, -7]
    .map((dayOffset) => ({ date: addCalendarDays(clock.date, dayOffset), time }))
    .find(
      (candidate) =>
        item.weekdays.includes(getIsoWeekday(candidate.date)) &&
        countMinutesBetween(clock, candidate) <= EARLY_WINDOW_MINUTES,
    );
  return latest && findDose(tables, item, latest);
}
