import { useMemo } from 'react';

import { getSubjects, type Subjects } from './subjects';
import type { SchoolCollection } from './types';

import { getIsoWeekday, getWallClock } from '@/lib/calendarDates';
import type { RecordOf } from '@/lib/sync/records';
import { useNow } from '@/lib/useNow';
import { useFamily, useRecords } from '@/store/records';

export function useChildRecords<C extends SchoolCollection>(
  collection: C,
  childId: string,
): readonly RecordOf<C>[] {
  const records = useRecords(collection);
  return useMemo(() => records.filter(({ child_id }) => child_id === childId), [records, childId]);
}

export function useSubjects(childId: string): Subjects {
  const periods = useChildRecords('school-periods', childId);
  const grades = useChildRecords('grades', childId);
  return useMemo(() => getSubjects([...periods, ...grades]), [periods, grades]);
}

/** The current date, time and ISO weekday in the family's time zone. */
export function useSchoolClock(): { date: string; time: string; weekday: number } {
  const clock = getWallClock(useNow(), useFamily().time_zone);
  return { ...clock, weekday: getIsoWeekday(clock.date) };
}
