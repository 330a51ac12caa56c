import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DraftNotice } from './DraftNotice';
import { NotePreview } from './NotePreview';
import { canWriteNotes } from './permissions';
import { searchNotes, sortNotes } from './selectors';

import { EmptyState, Fab, getRecordId, Screen, SearchField } from '@/components';
import { usePullToRefresh } from '@/components/usePullToRefresh';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useRecords } from '@/store/records';
import { size, spacing } from '@/theme';

export function useNotesSummary(): string {
  const { t } = useTranslation();
  const count = useRecords('notes').length;
  return count > 0 ? t('notes.noteCount', { count }) : t('notes.emptyTitle');
}

export function NotesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh();
  const now = useNow();
  const canWrite = canWriteNotes(useCurrentMember());
  const [query, setQuery] = useState('');
  const records = useRecords('notes');
  const notes = useMemo(() => sortNotes(records), [records]);
  const matches = useMemo(() => searchNotes(notes, query), [notes, query]);
  const hasNotes = notes.length > 0;
  const newNoteAction = {
    label: t('notes.newNote'),
    onPress: () => navigation.navigate('NoteEditor', {}),
  };

  const empty = hasNotes ? (
    <EmptyState
      icon="search"
      color="notes"
      title={t('notes.noMatches')}
      message={t('notes.noMatchesMessage')}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      color="notes"
      title={t('notes.emptyTitle')}
      message={t(canWrite ? 'notes.emptyMessage' : 'notes.emptyMessageShared')}
      action={canWrite ? newNoteAction : undefined}
    />
  );

  return (
    <Screen
      title={t('notes.title')}
      isScrollable={false}
      header={
        <>
          {canWrite && <DraftNotice />}
          {hasNotes && (
            <SearchField label={t('notes.search')} value={query} onChangeText={setQuery} />
          )}
        </>
      }
      fab={canWrite && hasNotes && <Fab {...newNoteAction} />}
    >
      <FlashList
        data={matches}
        keyExtractor={getRecordId}
        renderItem={({ item }) => <NotePreview note={item} now={now} />}
        ListEmptyComponent={empty}
        // Otherwise a note that moves to the top appears above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: size.floatingButtonClearance,
  },
});
