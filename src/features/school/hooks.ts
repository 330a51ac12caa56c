import { useMemo } from 'react';

import { getSubjects, type Subjects } from './subjects';
import type { SchoolCollection } from './types';

import type { RecordOf } from '@/lib/sync/records';
import { useRecords } from '@/store/records';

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
