import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useMediaSource } from './useMediaSource';

import { Icon } from '@/components';
import { createStyles } from '@/theme';

interface MediaImageProps {
  mediaKey: string;
  label: string;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
  isThumbnail?: boolean;
}

export function MediaImage({ mediaKey, label, style, isThumbnail }: MediaImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const media = useMediaSource(mediaKey, isThumbnail ? 'thumbnail' : 'full');
  return (
    <View style={[styles.frame, style]}>
      {media.hasFailed ? (
        <View accessible role="img" aria-label={t('media.notLoaded', { label })}>
          <Icon name="cloud-offline-outline" size={26} />
        </View>
      ) : (
        <Image
          key={media.loaderKey}
          accessible
          accessibilityLabel={label}
          source={media.source}
          recyclingKey={mediaKey}
          cachePolicy="memory-disk"
          onError={media.handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
