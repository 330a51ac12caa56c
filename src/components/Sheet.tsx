import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useHiddenBackground } from './ModalBackground';
import { Text } from './Text';

import { brand, createStyles, radius, spacing } from '@/theme';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet. Mount it to open it. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useHiddenBackground();
  useEffect(() => Keyboard.dismiss(), []);

  // The newest listener runs first, so subscribing again would take back from a dialog above.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View entering={FadeIn.duration(150)} style={styles.backdrop}>
          <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          entering={FadeInDown.duration(180)}
          style={[styles.sheet, { marginTop: insets.top + spacing.xl }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="section" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: brand.backdrop },
  sheet: {
    flexShrink: 1,
    // In the dark theme, the backdrop is as dark as the sheet.
    boxShadow: `0 -1px 0 ${colors.border}`,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
