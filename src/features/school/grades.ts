import type { Grade } from './types';

import { compareStrings, foldText, parseDecimal } from '@/lib/text';
import { compareByCreation } from '@/lib/timestamps';

export interface SubjectGrades {
  subject: string;
  /** Newest first. */
  grades: Grade[];
  /** Null unless every grade is a plain number. values are oldest first. */
  statistics: { average: number; values: number[] } | null;
}

function getStatistics(grades: readonly Grade[]): SubjectGrades['statistics'] {
  const values = grades.map(({ value }) => parseDecimal(value)).reverse();
  if (!values.every((value) => value !== null)) return null;
  return { average: values.reduce((sum, value) => sum + value, 0) / values.length, values };
}

/** Subjects in alphabetical order. Case and accents do not split a subject. */
export function groupGrades(grades: readonly Grade[]): SubjectGrades[] {
  const newestFirst = [...grades].sort(
    (first, second) =>
      compareStrings(second.graded_on, first.graded_on) || compareByCreation(second, first),
  );
  const groups = new Map<string, Omit<SubjectGrades, 'statistics'>>();
  for (const grade of newestFirst) {
    const key = foldText(grade.subject);
    const group = groups.get(key) ?? { subject: grade.subject, grades: [] };
    group.grades.push(grade);
    groups.set(key, group);
  }
  return [...groups]
    .sort(([firstKey], [secondKey]) => compareStrings(firstKey, secondKey))
    .map(([, group]) => ({ ...group, statistics: getStatistics(group.grades) }));
}
