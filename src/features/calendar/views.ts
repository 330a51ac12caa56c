/** What the month, week and agenda views share. */
import { useMemo } from 'react';

import { useCalendarTables } from './hooks';
import { getOccurrencesByDate } from './selectors';
import type { DateRange, Occurrence } from './types';

import type { Member } from '@/lib/api/types';
import { getPhoneTimeZone } from '@/lib/dates';

export interface ViewProps {
  /** The selected date, which decides the period. */
  date: string;
  today: string;
  /** The filter. Undefined shows everyone. */
  member: Member | undefined;
  /** Undefined for a role that cannot create events. */
  onAddEvent: ((date: string) => void) | undefined;
}

export function useOccurrencesByDate(
  { fromDate, toDate }: DateRange,
  member: Member | undefined,
): ReadonlyMap<string, readonly Occurrence[]> {
  const tables = useCalendarTables();
  const timeZone = getPhoneTimeZone();
  return useMemo(
    () => getOccurrencesByDate(tables, { fromDate, toDate }, timeZone, member),
    [tables, fromDate, toDate, timeZone, member],
  );
}

export function getOccurrenceKey({ key }: Occurrence): string {
  return key;
}
