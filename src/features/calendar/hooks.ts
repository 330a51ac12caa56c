import { useMemo } from 'react';

import { getDayOccurrences } from './selectors';
import type { Occurrence } from './types';

import { getMemberAccent } from '@/components';
import type { Member } from '@/lib/api/types';
import { getPhoneTimeZone } from '@/lib/dates';
import type { Table, Tables } from '@/lib/sync/records';
import { useTable } from '@/store/records';
import type { ColorName } from '@/theme';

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

export function getAssignees(members: Table<'members'>, memberIds: readonly string[]): Member[] {
  return memberIds.flatMap((id) => members.get(id) ?? []);
}

/** The first assignee's colour, or the primary colour for the whole family. */
export function getOccurrenceColor(members: Table<'members'>, occurrence: Occurrence): ColorName {
  const [assignee] = getAssignees(members, occurrence.assigneeIds);
  return assignee ? getMemberAccent(assignee) : 'primary';
}
