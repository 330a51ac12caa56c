import { z } from 'zod/v3';

import { getVisibility } from './selectors';
import { MAX_BODY_LENGTH, type Note, VISIBILITIES } from './types';

import { i18n } from '@/i18n';
import { optionalText, requiredText } from '@/lib/validation';

export const noteSchema = z
  .object({
    title: requiredText(),
    body: optionalText(MAX_BODY_LENGTH),
    // uri is set for a photo that has not been uploaded yet.
    attachments: z.array(z.object({ key: z.string(), uri: z.string().optional() })),
    visibility: z.enum(VISIBILITIES),
    visible_to_ids: z.array(z.string()),
    is_pinned: z.boolean(),
  })
  .refine(
    (values) => values.visibility !== 'members' || values.visible_to_ids.length > 0,
    () => ({ path: ['visible_to_ids'], message: i18n.t('notes.chooseMember') }),
  );

export type NoteValues = z.infer<typeof noteSchema>;

export function getFormValues(note: Note): NoteValues {
  return {
    title: note.title,
    body: note.body,
    attachments: note.attachment_keys.map((key) => ({ key })),
    visibility: getVisibility(note),
    visible_to_ids: note.visible_to_ids,
    is_pinned: note.is_pinned,
  };
}

export function getNoteFields({ attachments, visibility, ...values }: NoteValues) {
  return {
    ...values,
    attachment_keys: attachments.map(({ key }) => key),
    is_family_visible: visibility === 'family',
    visible_to_ids: visibility === 'members' ? values.visible_to_ids : [],
  };
}

/** Without noteId, the name of the new note's draft. */
export function getDraftName(noteId?: string): string {
  return `note/${noteId ?? 'new'}`;
}

/** Holds only the changed fields, so restoring it keeps what another phone changed meanwhile. */
export function serializeDraft(values: NoteValues, initialValues: NoteValues): string {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(Reflect.get(initialValues, name)),
  );
  return changedEntries.length > 0 ? JSON.stringify(Object.fromEntries(changedEntries)) : '';
}

export function applyDraft(draft: string, initialValues: NoteValues): NoteValues {
  return { ...initialValues, ...JSON.parse(draft) };
}
