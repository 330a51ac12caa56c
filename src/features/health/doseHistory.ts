import { compareLogs, getDosesOn } from './doses';
import type { Dose, DoseLog, HealthItem } from './types';

import { addCalendarDays, getWallClock } from '@/lib/calendarDates';
import { getRecords, type Tables } from '@/lib/sync/records';

/** The cache holds every log of this many days, today included. */
const CACHED_DAY_COUNT = 30;

export function getFirstCachedDate(today: string): string {
  return addCalendarDays(today, 1 - CACHED_DAY_COUNT);
}

export function getStartDate(item: HealthItem, timeZone: string): string {
  return item.date ?? getWallClock(new Date(item.created_at), timeZone).date;
}

function getItemLogs(tables: Tables, item: HealthItem): DoseLog[] {
  return getRecords(tables, 'dose-logs').filter((log) => log.health_item_id === item.id);
}

export function getLatestLog(tables: Tables, item: HealthItem): DoseLog | undefined {
  return getItemLogs(tables, item).sort(compareLogs).pop();
}

/**
 * The medication's doses by day, newest day first. Days before the cached ones list only recorded
 * doses, because a missing log there may simply not be loaded.
 */
export function getDoseHistory(
  tables: Tables,
  item: HealthItem,
  { today, timeZone }: { today: string; timeZone: string },
): { date: string; doses: Dose[] }[] {
  const startDate = getStartDate(item, timeZone);
  const cachedDates = Array.from({ length: CACHED_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, -index),
  ).filter((date) => date >= startDate);
  const recordedDates = getItemLogs(tables, item).map((log) => log.scheduled_date);

  return [...new Set([...cachedDates, ...recordedDates])]
    .sort()
    .reverse()
    .map((date) => ({
      date,
      doses: getDosesOn(tables, item, date).filter(
        ({ logs }) => logs.length > 0 || cachedDates.includes(date),
      ),
    }))
    .filter(({ doses }) => doses.length > 0);
}
