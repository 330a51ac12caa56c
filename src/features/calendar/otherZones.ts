import { formatShortDate, formatZoneName } from './format';
import { getSpanInZone } from './occurrences';
import type { Occurrence } from './types';

import { i18n } from '@/i18n';
import { getInstant, getWallClock } from '@/lib/calendarDates';
import { formatClockTime, getPhoneTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/details';

function getStartInZone({ event, date, startDate }: Occurrence, time: string, timeZone: string) {
  if (!event) return getWallClock(getInstant(startDate, time, getPhoneTimeZone()), timeZone);
  const span = getSpanInZone(event, date, timeZone);
  return { date: span.startDate, time: span.startTime ?? time };
}

/** For a traveller: "16:00 in Berlin", for the event's and the family's zone where they differ. */
export function formatOtherZoneTimes(occurrence: Occurrence, familyTimeZone: string): string[] {
  const { startDate, startTime, event } = occurrence;
  if (startTime === null) return [];
  const timeZones = new Set([event?.time_zone ?? familyTimeZone, familyTimeZone]);
  timeZones.delete(getPhoneTimeZone());
  return [...timeZones].flatMap((timeZone) => {
    const { date, time } = getStartInZone(occurrence, startTime, timeZone);
    if (date === startDate && time === startTime) return [];
    const text = joinDetails(date !== startDate && formatShortDate(date), formatClockTime(time));
    return i18n.t('calendar.timeInZone', { time: text, zone: formatZoneName(timeZone) });
  });
}
