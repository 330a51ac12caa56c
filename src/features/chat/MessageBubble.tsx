import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkedText } from './LinkedText';
import type { Message } from './types';

import { getMemberAccent, Text, Touchable } from '@/components';
import { MediaImage } from '@/features/media/public';
import type { Member } from '@/lib/api/types';
import { createStyles, radius, spacing } from '@/theme';

interface MessageBubbleProps {
  message: Message;
  sender: Member;
  isOwn: boolean;
  showsName: boolean;
  hasTail: boolean;
  onSelect(): void;
}

export function MessageBubble(props: MessageBubbleProps) {
  const { message, sender, isOwn, showsName, onSelect } = props;
  const { text, image_key } = message;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const photoLabel = t('chat.photoFrom', { name: sender.display_name });
  const name = showsName && (
    <Text aria-hidden variant="badge" color={getMemberAccent(sender)} numberOfLines={1}>
      {sender.display_name}
    </Text>
  );

  return (
    <View
      style={[
        styles.bubble,
        isOwn && styles.own,
        props.hasTail && (isOwn ? styles.ownTail : styles.incomingTail),
        image_key !== null && styles.withImage,
      ]}
    >
      {image_key && (
        <Touchable
          aria-label={photoLabel}
          accessibilityActions={[{ name: 'longpress', label: t('chat.messageOptions') }]}
          onAccessibilityAction={onSelect}
          onPress={() => navigation.navigate('ImageViewer', { mediaKeys: [image_key], index: 0 })}
          onLongPress={onSelect}
          style={styles.imageArea}
        >
          {name && <View style={styles.nameAboveImage}>{name}</View>}
          <MediaImage mediaKey={image_key} label={photoLabel} style={styles.image} isThumbnail />
        </Touchable>
      )}
      {text !== '' && (
        <Touchable
          aria-label={`${isOwn ? t('chat.you') : sender.display_name}: ${text}`}
          accessibilityHint={t('chat.messageOptions')}
          onPress={onSelect}
          onLongPress={onSelect}
          style={[styles.textArea, image_key !== null && styles.caption]}
        >
          {!image_key && name}
          <LinkedText text={text} color={isOwn ? 'onPrimary' : undefined} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { flexShrink: 1, borderRadius: radius.tile, backgroundColor: colors.surface },
  own: { backgroundColor: colors.primary },
  ownTail: { borderBottomRightRadius: spacing.xs + 2 },
  incomingTail: { borderBottomLeftRadius: spacing.xs + 2 },
  withImage: { width: 244 },
  imageArea: { padding: spacing.xs },
  nameAboveImage: { paddingHorizontal: spacing.sm + 2, paddingVertical: spacing.xs + 1 },
  // A fixed ratio gives the row its height before the image loads.
  image: { width: '100%', aspectRatio: 5 / 4, borderRadius: radius.card },
  textArea: {
    minWidth: 44,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  caption: { marginTop: -spacing.xs },
}));
