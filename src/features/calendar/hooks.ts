import { useMemo } from 'react';

import { getDayOccurrences } from './selectors';
import type { Occurrence } from './types';

import { getPhoneTimeZone } from '@/lib/dates';
import type { Tables } from '@/lib/sync/records';
import { useTable } from '@/store/records';

/** The tables that the calendar's selectors read. Other changes render nothing. */
export function useCalendarTables(): Tables {
  const events = useTable('events');
  const healthItems = useTable('health-items');
  const families = useTable('families');
  return useMemo(
    () => ({ events, families, 'health-items': healthItems }),
    [events, families, healthItems],
  );
}

/** The events and health appointments on a calendar date of the phone, in order. */
export function useDayOccurrences(date: string): readonly Occurrence[] {
  const tables = useCalendarTables();
  const timeZone = getPhoneTimeZone();
  return useMemo(() => getDayOccurrences(tables, date, timeZone), [tables, date, timeZone]);
}
