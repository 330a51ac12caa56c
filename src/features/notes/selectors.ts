import type { Note, Visibility } from './types';

import { filterRecords } from '@/features/search/searchIndex';

export function getVisibility(note: Note): Visibility {
  if (note.is_family_visible) return 'family';
  return note.visible_to_ids.length > 0 ? 'members' : 'private';
}

/** Pinned notes first, and the most recently edited first within both groups. */
export function sortNotes(notes: readonly Note[]): Note[] {
  return notes
    .map((note) => ({ note, editedTime: Date.parse(note.edited_at) }))
    .sort(
      (first, second) =>
        Number(second.note.is_pinned) - Number(first.note.is_pinned) ||
        second.editedTime - first.editedTime,
    )
    .map(({ note }) => note);
}

/** The notes whose title or text holds every word of query, ignoring case and accents. */
export function searchNotes(notes: readonly Note[], query: string): readonly Note[] {
  return filterRecords('notes', notes, query);
}
