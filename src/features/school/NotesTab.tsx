import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyTab } from './EmptyTab';
import { useChildRecords } from './hooks';
import type { SchoolNote, SchoolTabProps } from './types';

import { getRecordId, GroupedList, Row, Text } from '@/components';
import { formatDate } from '@/lib/dates';
import { openDestination } from '@/lib/navigation';
import { compareByCreation } from '@/lib/timestamps';
import { spacing } from '@/theme';

export function NotesTab(props: SchoolTabProps) {
  const notes = [...useChildRecords('school-notes', props.childId)].sort((first, second) =>
    compareByCreation(second, first),
  );
  return (
    <GroupedList
      sections={notes.map((note) => ({ key: note.id, items: [note] }))}
      getKey={getRecordId}
      renderItem={(note) => <SchoolNoteRow note={note} canEdit={props.canEdit} />}
      empty={<EmptyTab tab="notes" {...props} />}
    />
  );
}

const SchoolNoteRow = memo(function SchoolNoteRow({
  note,
  canEdit,
}: {
  note: SchoolNote;
  canEdit: boolean;
}) {
  const params = { childId: note.child_id, recordId: note.id };
  return (
    <Row
      title={note.title}
      detail={formatDate(new Date(note.created_at), 'withYear')}
      recordId={note.id}
      onPress={canEdit ? () => openDestination({ name: 'SchoolNoteEditor', params }) : undefined}
    >
      {!!note.body && <Text style={styles.body}>{note.body}</Text>}
    </Row>
  );
});

const styles = StyleSheet.create({ body: { marginTop: spacing.sm, marginBottom: spacing.xs } });
