import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { FailedWritesNotice, OfflineNotice } from './SyncNotice';
import { Text } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

import { ReplicaContext } from '@/store/records';
import { createStyles, size, spacing } from '@/theme';

interface ScreenProps {
  /** A string, or a custom element such as Home's family switcher. */
  title: ReactNode;
  /** Defaults to none in a tab, and to a back arrow elsewhere. */
  backIcon?: 'arrow' | 'close' | 'none';
  /** At the end of the title line. */
  actions?: ReactNode;
  /** Fixed under the title: tabs or filter chips. */
  header?: ReactNode;
  /** Fixed at the bottom, above the keyboard: a composer. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** False when the children scroll by themselves, as GroupedList does. */
  isScrollable?: boolean;
  isEditor?: boolean;
  hidesFailedWrites?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, title, sync notices, scrolling and keyboard. */
export function Screen(props: ScreenProps) {
  const { title, footer, fab, isScrollable = true, isEditor, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);
  const hasFamily = useContext(ReplicaContext)?.store.getState().hasRecords;
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const backIcon = props.backIcon ?? (isTab ? 'none' : 'arrow');
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.top}>
        <View style={styles.titleLine}>
          {backIcon !== 'none' && (
            <IconButton
              icon={backIcon === 'arrow' ? 'chevron-back' : 'close'}
              label={t(backIcon === 'arrow' ? 'common.back' : 'common.close')}
              onPress={navigation.goBack}
            />
          )}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Text
                role="heading"
                variant={isEditor ? 'section' : backIcon === 'none' ? 'screenTitle' : 'title'}
                isCentered={isEditor}
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {props.actions}
        </View>
        {hasFamily && !isEditor && <OfflineNotice />}
        {hasFamily && !isEditor && !props.hidesFailedWrites && <FailedWritesNotice />}
        {props.header}
      </View>

      <KeyboardAvoidingView
        behavior="padding"
        enabled={footer !== undefined || !isScrollable}
        keyboardVerticalOffset={-bottomInset}
        style={styles.body}
      >
        <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              ref={scrollRef}
              bottomOffset={spacing.xxl}
              keyboardShouldPersistTaps="handled"
              refreshControl={isEditor ? undefined : refreshControl}
              contentContainerStyle={[styles.content, fab ? styles.contentAboveFab : null]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
          {fab}
        </View>
        {footer}
        {footer ? <View style={[styles.homeBarArea, { height: bottomInset }]} /> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** For a record that was deleted, or is no longer shared, while its screen was open. */
export function MissingRecordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.missingTitle')}>
      <EmptyState
        icon="eye-off-outline"
        title={t('common.missingHeading')}
        message={t('common.missingMessage')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titleLine: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  body: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  contentAboveFab: { paddingBottom: size.floatingButtonClearance },
  homeBarArea: { backgroundColor: colors.surface },
}));
