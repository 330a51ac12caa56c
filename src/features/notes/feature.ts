import { NoteEditorScreen } from './NoteEditorScreen';
import { NoteScreen } from './NoteScreen';
import { NotesScreen, useNotesSummary } from './NotesScreen';

import type { Feature } from '@/lib/feature';
import { isHouseholdMember } from '@/lib/roles';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Notes: undefined;
    Note: { noteId: string };
    NoteEditor: { noteId?: string };
  }
}

export const notesFeature: Feature = {
  screens: { Notes: NotesScreen, Note: NoteScreen },
  editors: { NoteEditor: NoteEditorScreen },
  tile: {
    labelKey: 'notes.title',
    icon: 'document-text-outline',
    accent: 'notes',
    destination: { name: 'Notes', params: undefined },
    isVisible: isHouseholdMember,
    useSummary: useNotesSummary,
  },
};
