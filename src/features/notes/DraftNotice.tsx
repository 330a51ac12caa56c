import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDraftName } from './form';

import { Notice } from '@/components';
import { useDraft } from '@/store/drafts';

/** Offers the text left by an editor that was closed without Save or Discard. */
export function DraftNotice({ noteId }: { noteId?: string }) {
  // Mounting on focus reads the draft again after the editor has changed it.
  return useIsFocused() ? <StoredDraftNotice noteId={noteId} /> : null;
}

function StoredDraftNotice({ noteId }: { noteId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft] = useDraft(getDraftName(noteId));
  if (draft === '') return null;
  return (
    <Notice
      icon="create-outline"
      color="notes"
      message={t('notes.unsavedDraft')}
      action={{
        label: t('notes.continueDraft'),
        onPress: () => navigation.navigate('NoteEditor', { noteId }),
      }}
    />
  );
}
