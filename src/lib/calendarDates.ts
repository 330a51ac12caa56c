/** Calendar dates (`yyyy-MM-dd`) and wall-clock times (`HH:mm`), converted only at the edges. */
import { tzOffset } from '@date-fns/tz/tzOffset';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** `HH:mm` by minute of the day. */
const TIMES = Array.from({ length: DAY_MS / MINUTE_MS }, (_, minute) =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16),
);

/** A month of the calendar formats the same few dates thousands of times. */
const datesByDayIndex = new Map<number, string>();

/** dayIndex counts days from 1970-01-01. */
function formatDayIndex(dayIndex: number): string {
  let date = datesByDayIndex.get(dayIndex);
  if (date === undefined) {
    date = new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
    datesByDayIndex.set(dayIndex, date);
  }
  return date;
}

function formatWallTimestamp(timestamp: number): { date: string; time: string } {
  const dayIndex = Math.floor(timestamp / DAY_MS);
  const minute = Math.floor((timestamp - dayIndex * DAY_MS) / MINUTE_MS);
  return { date: formatDayIndex(dayIndex), time: TIMES[minute]! };
}

/** Hermes answers each Intl call through the system's formatter, which is slow. */
const dayStartOffsets: Record<string, Map<number, number>> = {};

/** The zone's offset in minutes at the start of the UTC day dayIndex. */
function getDayStartOffset(timeZone: string, dayIndex: number): number {
  const offsets = (dayStartOffsets[timeZone] ??= new Map());
  let offset = offsets.get(dayIndex);
  if (offset === undefined) {
    offset = tzOffset(timeZone, new Date(dayIndex * DAY_MS));
    offsets.set(dayIndex, offset);
  }
  return offset;
}

function getOffsetMs(timeZone: string, timestamp: number): number {
  const dayIndex = Math.floor(timestamp / DAY_MS);
  const dayStartOffset = getDayStartOffset(timeZone, dayIndex);
  if (dayStartOffset === getDayStartOffset(timeZone, dayIndex + 1))
    return dayStartOffset * MINUTE_MS;

  const date = new Date(timestamp);
  const offsetMinutes = tzOffset(timeZone, date);
  // tzOffset returns NaN for a zone that is newer than the phone's system.
  return (Number.isNaN(offsetMinutes) ? -date.getTimezoneOffset() : offsetMinutes) * MINUTE_MS;
}

export function getWallClock(instant: Date, timeZone: string): { date: string; time: string } {
  const timestamp = instant.getTime();
  return formatWallTimestamp(timestamp + getOffsetMs(timeZone, timestamp));
}

/** A time that daylight saving skips moves forward, and one that it repeats is the first. */
export function getInstant(date: string, time: string, timeZone: string): Date {
  const wallTimestamp = Date.parse(`${date}T${time.slice(0, 5)}:00Z`);
  const offsetBefore = getOffsetMs(timeZone, wallTimestamp - DAY_MS);
  const offsetAfter = getOffsetMs(timeZone, wallTimestamp + DAY_MS);
  const isValid = (offset: number) => getOffsetMs(timeZone, wallTimestamp - offset) === offset;
  const usesOffsetAfter =
    offsetBefore !== offsetAfter && !isValid(offsetBefore) && isValid(offsetAfter);
  return new Date(wallTimestamp - (usesOffsetAfter ? offsetAfter : offsetBefore));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatDayIndex(Math.floor(Date.parse(date) / DAY_MS + dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return Math.round((Date.parse(endDate) - Date.parse(startDate)) / DAY_MS);
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Noon on that date in the phone's time zone, for formatting and pickers. */
export function toLocalDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** The calendar date and wall-clock time of instant in the phone's time zone. */
export function getLocalWallClock(instant: Date): { date: string; time: string } {
  return formatWallTimestamp(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS);
}
