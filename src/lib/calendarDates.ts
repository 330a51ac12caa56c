/** Calendar dates (`yyyy-MM-dd`) and wall-clock times (`HH:mm`), converted only at the edges. */
import { tzOffset } from '@date-fns/tz/tzOffset';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Hermes answers each Intl call through the system's formatter, which is slow. */
const dayStartOffsets = new Map<string, number>();

/** The zone's offset in minutes at the start of the UTC day that is dayIndex days after 1970. */
function getDayStartOffset(timeZone: string, dayIndex: number): number {
  const key = `${timeZone}/${dayIndex}`;
  const offset = dayStartOffsets.get(key) ?? tzOffset(timeZone, new Date(dayIndex * DAY_MS));
  dayStartOffsets.set(key, offset);
  return offset;
}

function getOffsetMs(timeZone: string, timestamp: number): number {
  const date = new Date(timestamp);
  const dayIndex = Math.floor(timestamp / DAY_MS);
  const dayStartOffset = getDayStartOffset(timeZone, dayIndex);
  const hasTransition = dayStartOffset !== getDayStartOffset(timeZone, dayIndex + 1);
  const offsetMinutes = hasTransition ? tzOffset(timeZone, date) : dayStartOffset;
  // tzOffset returns NaN for a zone that is newer than the phone's system.
  return (Number.isNaN(offsetMinutes) ? -date.getTimezoneOffset() : offsetMinutes) * MINUTE_MS;
}

export function getWallClock(instant: Date, timeZone: string): { date: string; time: string } {
  const text = new Date(instant.getTime() + getOffsetMs(timeZone, instant.getTime())).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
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
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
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
  const text = new Date(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}
