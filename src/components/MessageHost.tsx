import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Modal, Snackbar } from 'react-native-paper';

import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

import { useConfirmation } from '@/store/confirmation';
import { hideToast, TOAST_DURATION_MS, useToast } from '@/store/toast';
import { createStyles, radius, spacing } from '@/theme';

/** Renders what showToast and askConfirmation request, above everything else. */
export function MessageHost() {
  return (
    <>
      <ToastView />
      <ConfirmationDialog />
    </>
  );
}

function ToastView() {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast((state) => state.toast);
  useAnnouncement(toast?.message);
  if (!toast) return null;
  const { onUndo } = toast;
  return (
    <KeyboardStickyView style={styles.toastArea}>
      <Snackbar
        key={toast.id}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={hideToast}
        action={onUndo && { label: t('common.undo'), onPress: onUndo }}
        style={styles.toast}
      >
        {toast.message}
      </Snackbar>
    </KeyboardStickyView>
  );
}

function ConfirmationDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const question = useConfirmation((state) => state.question);
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;
  return (
    <Modal
      visible
      onDismiss={() => question.answer(false)}
      overlayAccessibilityLabel={t('common.close')}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView
        role="alertdialog"
        aria-label={question.title}
        style={{ maxHeight: height * 0.8 }}
        contentContainerStyle={styles.dialogContent}
      >
        <Text role="heading" variant="title">
          {question.title}
        </Text>
        {!!question.message && <Text color="secondaryText">{question.message}</Text>}
        <Button
          label={question.confirmLabel}
          color={question.isDestructive ? 'error' : 'primary'}
          onPress={() => question.answer(true)}
          style={styles.confirmButton}
        />
        <Button
          variant="plain"
          label={question.cancelLabel ?? t('common.cancel')}
          onPress={() => question.answer(false)}
        />
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Clear of the tab bar, a composer and the floating button.
  toastArea: { position: 'absolute', inset: 0, bottom: 132, pointerEvents: 'box-none' },
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.control },
  dialog: { margin: spacing.xl, borderRadius: radius.tile, backgroundColor: colors.surface },
  dialogContent: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  confirmButton: { marginTop: spacing.md },
}));
