import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type SwipeDirection, ZoomableView } from './ZoomableView';
import { useMediaSource } from './useMediaSource';

import { Button, Icon, IconButton, Text, useAnnouncement } from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { brand, radius, spacing, useTheme } from '@/theme';

interface PhotoProps {
  mediaKey: string;
  label: string;
  onSwipe(direction: SwipeDirection): void;
}

function Photo({ mediaKey, label, onSwipe }: PhotoProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  const full = useMediaSource(mediaKey, 'full');
  // Offline, the phone often has only the thumbnail.
  const thumbnail = useMediaSource(mediaKey, 'thumbnail');
  const media = full.hasFailed ? thumbnail : full;

  function retryLoads(): void {
    full.retryLoad();
    thumbnail.retryLoad();
  }

  if (media.hasFailed) {
    return (
      <View style={styles.center}>
        <Icon name="cloud-offline-outline" color="onBrand" size={40} />
        <Text color="onBrand" isCentered>
          {t('media.loadFailed')}
        </Text>
        <Button label={t('common.retry')} color="highlight" onPress={retryLoads} />
      </View>
    );
  }
  return (
    <View style={styles.center}>
      {!isLoaded && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.onBrand}
        />
      )}
      <ZoomableView onSwipe={onSwipe}>
        <Image
          key={media.loaderKey}
          accessible
          accessibilityLabel={label}
          source={media.source}
          contentFit="contain"
          allowDownscaling={false}
          draggable={false}
          onLoad={() => setIsLoaded(true)}
          onError={media.handleError}
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
    </View>
  );
}

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { mediaKeys } = route.params;
  const [index, setIndex] = useState(route.params.index);
  const mediaKey = mediaKeys[index];
  const hasPrevious = index > 0;
  const hasNext = index < mediaKeys.length - 1;
  const position = t('media.position', { number: index + 1, total: mediaKeys.length });
  useAnnouncement(position);

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'down') navigation.goBack();
    if (direction === 'left' && hasNext) setIndex(index + 1);
    if (direction === 'right' && hasPrevious) setIndex(index - 1);
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {mediaKey && (
        <Photo key={mediaKey} mediaKey={mediaKey} label={position} onSwipe={handleSwipe} />
      )}
      <View style={[styles.close, { top: insets.top + spacing.sm }]}>
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      </View>
      {mediaKeys.length > 1 && (
        <View style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-back"
            label={t('media.previous')}
            isDisabled={!hasPrevious}
            onPress={() => setIndex(index - 1)}
          />
          <Text variant="label" color="onBrand" accessibilityLiveRegion="polite">
            {position}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('media.next')}
            isDisabled={!hasNext}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: brand.photoBackground },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  close: { position: 'absolute', left: spacing.lg },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: brand.backdrop,
  },
});
