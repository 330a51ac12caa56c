import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NoteValues } from './form';
import { MAX_ATTACHMENT_COUNT } from './types';

import { FieldGroup, Icon, Touchable } from '@/components';
import { MediaImage, useImagePicker } from '@/features/media/public';
import { createStyles, radius, size, spacing } from '@/theme';

const THUMBNAIL_SIZE = 76;

interface AttachmentsFieldProps {
  value: NoteValues['attachments'];
  onChange(value: NoteValues['attachments']): void;
}

export function AttachmentsField({ value, onChange }: AttachmentsFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const picker = useImagePicker((upload) => onChange([...value, upload]));
  const isFull = value.length >= MAX_ATTACHMENT_COUNT;
  return (
    <FieldGroup
      label={t('notes.photos')}
      hint={isFull ? t('notes.photoLimit', { max: MAX_ATTACHMENT_COUNT }) : undefined}
    >
      <View style={styles.grid}>
        {value.map(({ key }, index) => (
          <View key={key}>
            <MediaImage
              mediaKey={key}
              label={t('notes.photo', { number: index + 1 })}
              style={styles.thumbnail}
              isThumbnail
            />
            <Touchable
              aria-label={t('notes.removePhoto', { number: index + 1 })}
              onPress={() => onChange(value.filter((attachment) => attachment.key !== key))}
              style={styles.removeTarget}
            >
              <View style={styles.removeCircle}>
                <Icon name="close" color="text" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {!isFull && (
          <Touchable
            aria-label={t('notes.addPhoto')}
            onPress={picker.open}
            style={[styles.thumbnail, styles.addButton]}
          >
            <Icon name="camera-outline" color="notes" size={26} />
          </Touchable>
        )}
      </View>
      {picker.sheet}
    </FieldGroup>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control },
  addButton: { alignItems: 'center', justifyContent: 'center', backgroundColor: tints.notes },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeCircle: {
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
