import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { buildNewRecordFields } from './mutations';
import { useEditedRecord } from './useEditedRecord';

import { Card, EditorScreen, MissingRecordScreen, TextField, useZodForm } from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { optionalText, requiredText } from '@/lib/validation';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { createRecord, updateRecord } from '@/store/mutations';

const schema = z.object({ title: requiredText(), body: optionalText(5000) });

export function NoteEditorScreen({ route }: ScreenProps<'SchoolNoteEditor'>) {
  const { t } = useTranslation();
  const { record: note, isAvailable } = useEditedRecord('school-notes', route.params);
  const form = useZodForm(schema, note ?? { title: '', body: '' });
  if (!isAvailable) return <MissingRecordScreen />;

  function saveNote(values: z.infer<typeof schema>): void {
    const options = { label: `${values.title}\n${values.body}`.trim() };
    if (note) return updateRecord('school-notes', note, values, options);
    const record = { ...buildNewRecordFields(route.params.childId), ...values };
    createRecord('school-notes', record, options);
  }

  return (
    <EditorScreen
      title={t(note ? 'school.notes.edit' : 'school.notes.add')}
      form={form}
      onSave={saveNote}
      deleteAction={
        note && {
          label: t('common.delete'),
          onDelete: () => deleteWithUndo('school-notes', note.id, note.title),
        }
      }
    >
      <Card>
        <TextField
          control={form.control}
          name="title"
          label={t('school.notes.noteTitle')}
          isTitle
          autoFocus={!note}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <TextField control={form.control} name="body" label={t('school.notes.body')} multiline />
      </Card>
    </EditorScreen>
  );
}
