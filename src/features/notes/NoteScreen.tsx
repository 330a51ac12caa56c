import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DraftNotice } from './DraftNotice';
import { NoteByline } from './NoteByline';
import { getFullText } from './mutations';
import { canEditNote } from './permissions';
import type { Note } from './types';

import {
  Card,
  Divider,
  IconButton,
  MissingRecordScreen,
  Screen,
  Text,
  Touchable,
} from '@/components';
import { LinkedText } from '@/features/chat/public';
import { MediaImage } from '@/features/media/public';
import type { ScreenProps } from '@/lib/navigation';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useRecord } from '@/store/records';
import { showToast } from '@/store/toast';
import { radius, spacing } from '@/theme';

export function NoteScreen({ route }: ScreenProps<'Note'>) {
  const note = useRecord('notes', route.params.noteId);
  return note ? <NoteContent note={note} /> : <MissingRecordScreen />;
}

function NoteContent({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const canEdit = canEditNote(useCurrentMember(), note, useRecord('members', note.author_id));
  const mediaKeys = note.attachment_keys;

  async function handleCopy(): Promise<void> {
    await Clipboard.setStringAsync(getFullText(note));
    showToast(t('notes.copied'));
  }

  return (
    <Screen
      title={t('notes.note')}
      actions={
        <>
          <IconButton icon="copy-outline" label={t('notes.copy')} onPress={handleCopy} />
          {canEdit && (
            <IconButton
              icon="create-outline"
              label={t('notes.editNote')}
              onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
            />
          )}
        </>
      }
    >
      {canEdit && <DraftNotice noteId={note.id} />}
      <Card isPadded>
        <Text role="heading" variant="title" selectable>
          {note.title}
        </Text>
        <NoteByline note={note} now={now} />
        {note.body !== '' && (
          <>
            <Divider />
            <LinkedText text={note.body} selectable />
          </>
        )}
      </Card>
      <View style={styles.photos}>
        {mediaKeys.map((key, index) => {
          const label = t('notes.photo', { number: index + 1 });
          return (
            <Touchable
              key={key}
              aria-label={label}
              onPress={() => navigation.navigate('ImageViewer', { mediaKeys, index })}
              style={styles.photoCell}
            >
              <MediaImage mediaKey={key} label={label} style={styles.photo} />
            </Touchable>
          );
        })}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Two to a line. An odd last photo fills its line.
  photoCell: { flexGrow: 1, flexBasis: '40%' },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
});
