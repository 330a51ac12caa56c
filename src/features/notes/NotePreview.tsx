import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoteByline } from './NoteByline';
import { togglePinned } from './mutations';
import { canEditNote } from './permissions';
import type { Note } from './types';

import { Icon, Text, Touchable } from '@/components';
import { MediaImage } from '@/features/media/public';
import { useCurrentMember, useRecord } from '@/store/records';
import { createStyles, radius, size, spacing } from '@/theme';

const PREVIEW_LENGTH = 300;
const MAX_THUMBNAIL_COUNT = 3;

export const NotePreview = memo(function NotePreview({ note, now }: { note: Note; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const canEdit = canEditNote(useCurrentMember(), note, useRecord('members', note.author_id));
  const preview = note.body.slice(0, PREVIEW_LENGTH).replace(/\n\s*/g, '\n');
  const hiddenImageCount = note.attachment_keys.length - MAX_THUMBNAIL_COUNT;
  const pinIcon = (
    <Icon
      name={note.is_pinned ? 'bookmark' : 'bookmark-outline'}
      color={note.is_pinned ? 'notes' : 'secondaryText'}
      size={20}
    />
  );

  return (
    <View style={styles.cell}>
      <Touchable
        onPress={() => navigation.navigate('Note', { noteId: note.id })}
        style={[styles.card, note.is_pinned && styles.pinnedCard]}
      >
        <Text variant="row" numberOfLines={2} style={styles.title}>
          {note.title}
        </Text>
        {preview !== '' && (
          <Text variant="detail" color="secondaryText" numberOfLines={3}>
            {preview}
          </Text>
        )}
        {note.attachment_keys.length > 0 && (
          <View style={styles.thumbnails}>
            {note.attachment_keys.slice(0, MAX_THUMBNAIL_COUNT).map((key, index) => (
              <MediaImage
                key={key}
                mediaKey={key}
                label={t('notes.photo', { number: index + 1 })}
                style={styles.thumbnail}
                isThumbnail
              />
            ))}
            {hiddenImageCount > 0 && (
              <Text variant="label" color="secondaryText">{`+${hiddenImageCount}`}</Text>
            )}
          </View>
        )}
        <NoteByline note={note} now={now} />
      </Touchable>
      {canEdit && (
        <Touchable
          aria-label={t(note.is_pinned ? 'notes.unpin' : 'notes.pin', { title: note.title })}
          onPress={() => togglePinned(note)}
          style={styles.pin}
        >
          {pinIcon}
        </Touchable>
      )}
      {!canEdit && note.is_pinned && (
        <View accessible role="img" aria-label={t('notes.pinned')} style={styles.pin}>
          {pinIcon}
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, tints, cardShadow }) => ({
  cell: { paddingBottom: spacing.md },
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  pinnedCard: { backgroundColor: tints.notes },
  title: { marginRight: spacing.xxl, marginBottom: -spacing.xs },
  thumbnails: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  thumbnail: { width: 64, height: 64, borderRadius: radius.control },
  pin: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
