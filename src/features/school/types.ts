import type { RecordOf } from '@/lib/sync/records';

export type SchoolPeriod = RecordOf<'school-periods'>;
export type Grade = RecordOf<'grades'>;
export type SchoolContact = RecordOf<'school-contacts'>;
export type SchoolNote = RecordOf<'school-notes'>;

export type SchoolCollection = 'school-periods' | 'grades' | 'school-contacts' | 'school-notes';

export const SCHOOL_TABS = ['timetable', 'grades', 'contacts', 'notes'] as const;
export type SchoolTab = (typeof SCHOOL_TABS)[number];

/** Without recordId, the editor creates a record for the child. */
export interface SchoolEditorParams {
  childId: string;
  recordId?: string;
}

export interface SchoolTabProps {
  childId: string;
  canEdit: boolean;
  onAdd(): void;
}

export const MAX_SUBJECT_LENGTH = 60;
