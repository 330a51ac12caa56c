import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getVisibility } from './selectors';
import type { Note, Visibility } from './types';

import { Avatar, Icon, type IconName, PendingBadge, Text } from '@/components';
import { formatRelativeDay } from '@/lib/dates';
import { useTable } from '@/store/records';
import { spacing } from '@/theme';

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock-closed-outline',
  family: 'home-outline',
  members: 'people-outline',
};

/** Who wrote the note, when it was edited, and who can see it. */
export function NoteByline({ note, now }: { note: Note; now: Date }) {
  const { t } = useTranslation();
  const members = useTable('members');
  const author = members.get(note.author_id);
  const visibility = getVisibility(note);
  const audience =
    visibility === 'members'
      ? note.visible_to_ids.flatMap((id) => members.get(id)?.display_name ?? []).join(', ')
      : t(`notes.visibilities.${visibility}`);
  return (
    <View style={styles.byline}>
      <View style={styles.part}>
        {author && (
          <View aria-hidden>
            <Avatar member={author} size={24} />
          </View>
        )}
        <Text variant="badge" color="secondaryText" style={styles.text}>
          {author?.display_name} · {formatRelativeDay(new Date(note.edited_at), now)}
        </Text>
      </View>
      <PendingBadge recordId={note.id} />
      <View style={styles.part}>
        <Icon name={VISIBILITY_ICONS[visibility]} color="notes" size={15} />
        <Text variant="badge" color="notes" style={styles.text}>
          {audience}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  part: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  text: { flexShrink: 1 },
});
