import type { Grade, SchoolPeriod } from './types';

import { foldText } from '@/lib/text';
import { compareByCreation } from '@/lib/timestamps';
import type { AccentName } from '@/theme/tokens';

/** Neighbours differ in hue, because subjects take these in order. */
const SUBJECT_ACCENTS: AccentName[] = [
  'calendar',
  'health',
  'lists',
  'rewards',
  'safety',
  'school',
  'notes',
  'routines',
  'members',
  'tasks',
];

interface Subject {
  /** As it was first typed. */
  name: string;
  accent: AccentName;
}

/** Subjects by folded name, so "maths" and "Maths" are one. */
export type Subjects = ReadonlyMap<string, Subject>;

/** Colours go by order of first use, so a new subject changes no other's colour. */
export function getSubjects(records: readonly (SchoolPeriod | Grade)[]): Subjects {
  const subjects = new Map<string, Subject>();
  const orderedRecords = [...records].sort(compareByCreation);
  for (const { subject: name } of orderedRecords) {
    const accent = SUBJECT_ACCENTS[subjects.size % SUBJECT_ACCENTS.length] ?? 'school';
    if (!subjects.has(foldText(name))) subjects.set(foldText(name), { name, accent });
  }
  return subjects;
}

export function getSubjectAccent(subjects: Subjects, name: string): AccentName {
  return subjects.get(foldText(name))?.accent ?? 'school';
}

/** All subjects while text is empty or complete, and otherwise those that contain it. */
export function suggestSubjects(subjects: Subjects, text: string): Subject[] {
  const query = subjects.has(foldText(text)) ? '' : foldText(text);
  return [...subjects].filter(([key]) => key.includes(query)).map(([, subject]) => subject);
}
