import { ContactEditorScreen } from './ContactEditorScreen';
import { GradeEditorScreen } from './GradeEditorScreen';
import { NoteEditorScreen } from './NoteEditorScreen';
import { PeriodEditorScreen } from './PeriodEditorScreen';
import { SchoolScreen, useSchoolSummary } from './SchoolScreen';
import { canSeeSchool } from './permissions';
import type { SchoolEditorParams, SchoolTab } from './types';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    School: { childId?: string; tab?: SchoolTab } | undefined;
    /** weekday and startTime preset a new lesson. */
    PeriodEditor: SchoolEditorParams & { weekday?: number; startTime?: string };
    GradeEditor: SchoolEditorParams;
    SchoolContactEditor: SchoolEditorParams;
    SchoolNoteEditor: SchoolEditorParams;
  }
}

export const schoolFeature: Feature = {
  screens: { School: SchoolScreen },
  editors: {
    PeriodEditor: PeriodEditorScreen,
    GradeEditor: GradeEditorScreen,
    SchoolContactEditor: ContactEditorScreen,
    SchoolNoteEditor: NoteEditorScreen,
  },
  tile: {
    labelKey: 'school.title',
    icon: 'school-outline',
    accent: 'school',
    destination: { name: 'School', params: {} },
    isVisible: canSeeSchool,
    useSummary: useSchoolSummary,
  },
};
