import { useFamily } from './records';

import { getIsoWeekday, getWallClock } from '@/lib/calendarDates';
import { useNow } from '@/lib/useNow';

interface FamilyClock {
  now: Date;
  timeZone: string;
  /** `yyyy-MM-dd`. */
  today: string;
  /** `HH:mm`. */
  time: string;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
}

/** The current date and time in the open family's time zone, updated every minute. */
export function useFamilyClock(): FamilyClock {
  const now = useNow();
  const timeZone = useFamily().time_zone;
  const { date, time } = getWallClock(now, timeZone);
  return { now, timeZone, today: date, time, weekday: getIsoWeekday(date) };
}
