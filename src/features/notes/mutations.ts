import { getNoteFields, type NoteValues } from './form';
import type { Note } from './types';

import { updateEffect } from '@/lib/sync/mutation';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { createRecord, updateRecord } from '@/store/mutations';

export function getFullText({ title, body }: Pick<Note, 'title' | 'body'>): string {
  return body ? `${title}\n\n${body}` : title;
}

/** original is the note as it was when the editor opened. */
export function saveNote(original: Note, values: NoteValues, { isNew }: { isNew: boolean }): void {
  const fields = getNoteFields(values);
  const edited_at = new Date().toISOString();
  const options = {
    label: getFullText(fields),
    uploads: values.attachments.flatMap(({ key, uri }) => (uri ? { key, uri } : [])),
  };
  if (isNew) return createRecord('notes', { ...original, ...fields, edited_at }, options);

  const hasNewContent =
    getFullText(fields) !== getFullText(original) ||
    fields.attachment_keys.join() !== original.attachment_keys.join();
  const effects = hasNewContent ? [updateEffect('notes', original.id, { edited_at })] : [];
  updateRecord('notes', original, fields, { ...options, effects });
}

export function togglePinned(note: Note): void {
  const options = { label: note.title, ignoresNotFound: true };
  updateRecord('notes', note, { is_pinned: !note.is_pinned }, options);
}

export function deleteNote(note: Note): void {
  deleteWithUndo('notes', note.id, note.title);
}
