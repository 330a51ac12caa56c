import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AttachmentsField } from './AttachmentsField';
import { VISIBILITY_ICONS } from './NoteByline';
import {
  applyDraft,
  getDraftName,
  getFormValues,
  noteSchema,
  type NoteValues,
  serializeDraft,
} from './form';
import { deleteNote, saveNote } from './mutations';
import { type Note, VISIBILITIES } from './types';

import {
  Card,
  Chip,
  ChipGroup,
  EditorScreen,
  FieldGroup,
  MemberPicker,
  MissingRecordScreen,
  Notice,
  SwitchRow,
  TextField,
  useZodForm,
} from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { isHouseholdMember } from '@/lib/roles';
import { useDraft } from '@/store/drafts';
import { useActiveMembers, useRecord, useReplica } from '@/store/records';

function buildEmptyNote(authorId: string): Note {
  return {
    id: randomUUID(),
    author_id: authorId,
    title: '',
    body: '',
    attachment_keys: [],
    is_family_visible: false,
    visible_to_ids: [],
    is_pinned: false,
    edited_at: new Date().toISOString(),
  };
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { noteId } = route.params;
  const { memberId } = useReplica();
  const storedNote = useRecord('notes', noteId);
  // Fixed at opening, so that a sync never replaces what is being typed.
  const [note] = useState(() => (noteId ? storedNote : buildEmptyNote(memberId)));
  const [draft, setDraft, isDraftLoaded] = useDraft(getDraftName(noteId));
  if (!note) return <MissingRecordScreen />;
  if (!isDraftLoaded) return null;
  return <NoteEditor note={note} isNew={!noteId} draft={draft} onDraftChange={setDraft} />;
}

interface NoteEditorProps {
  note: Note;
  isNew: boolean;
  draft: string;
  onDraftChange(draft: string): void;
}

function NoteEditor({ note, isNew, draft, onDraftChange }: NoteEditorProps) {
  const { t } = useTranslation();
  const form = useZodForm(noteSchema, getFormValues(note));
  const { control } = form;
  const [restoredDraft] = useState(draft);
  const visibility = useWatch({ control, name: 'visibility' });
  const readers = useActiveMembers().filter(
    (member) => isHouseholdMember(member) && member.user_id && member.id !== note.author_id,
  );

  useEffect(() => {
    const initialValues = getFormValues(note);
    if (restoredDraft) {
      form.reset(applyDraft(restoredDraft, initialValues), { keepDefaultValues: true });
    }
    const subscription = form.watch(() =>
      onDraftChange(serializeDraft(form.getValues(), initialValues)),
    );
    return subscription.unsubscribe;
  }, [form, note, onDraftChange, restoredDraft]);

  function handleSave(values: NoteValues): void {
    saveNote(note, values, { isNew });
    onDraftChange('');
  }

  function handleDelete(): void {
    deleteNote(note);
    onDraftChange('');
  }

  return (
    <EditorScreen
      title={t(isNew ? 'notes.newNote' : 'notes.editNote')}
      form={form}
      onSave={handleSave}
      onDiscard={() => onDraftChange('')}
      deleteAction={
        isNew
          ? undefined
          : { label: t('notes.deleteNote'), onDelete: handleDelete, closesRecordScreen: true }
      }
    >
      {restoredDraft !== '' && (
        <Notice icon="refresh-outline" color="notes" message={t('notes.draftRestored')} />
      )}
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('notes.noteTitle')}
          isTitle
          autoFocus={isNew && !restoredDraft}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <TextField
          control={control}
          name="body"
          label={t('notes.body')}
          placeholder={t('notes.bodyPlaceholder')}
          multiline
          style={styles.body}
        />
        <Controller
          control={control}
          name="attachments"
          render={({ field }) => <AttachmentsField value={field.value} onChange={field.onChange} />}
        />
      </Card>
      <Card>
        <FieldGroup label={t('notes.visibility')} hint={t(`notes.visibilityHints.${visibility}`)}>
          <Controller
            control={control}
            name="visibility"
            render={({ field }) => (
              <ChipGroup>
                {VISIBILITIES.filter((value) => value !== 'members' || readers.length > 0).map(
                  (value) => (
                    <Chip
                      key={value}
                      icon={VISIBILITY_ICONS[value]}
                      label={t(`notes.visibilities.${value}`)}
                      isSelected={field.value === value}
                      onPress={() => field.onChange(value)}
                    />
                  ),
                )}
              </ChipGroup>
            )}
          />
        </FieldGroup>
        {visibility === 'members' && (
          <Controller
            control={control}
            name="visible_to_ids"
            render={({ field, fieldState }) => (
              <FieldGroup label={t('notes.shareWith')} error={fieldState.error?.message}>
                <MemberPicker members={readers} value={field.value} onChange={field.onChange} />
              </FieldGroup>
            )}
          />
        )}
        <Controller
          control={control}
          name="is_pinned"
          render={({ field }) => (
            <SwitchRow
              icon="bookmark-outline"
              label={t('notes.pinToTop')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 } });
