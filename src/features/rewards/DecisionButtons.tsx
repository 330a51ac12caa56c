import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components';
import { spacing } from '@/theme';

interface DecisionButtonsProps {
  /** What is decided, for screen readers. */
  subject: string;
  declineLabel: string;
  canApprove?: boolean;
  onApprove(): void;
  onDecline(): void;
}

/** A parent's two answers, under a Row. */
export function DecisionButtons(props: DecisionButtonsProps) {
  const { subject, declineLabel, canApprove = true } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        isCompact
        variant="tinted"
        label={declineLabel}
        accessibilityLabel={`${declineLabel}: ${subject}`}
        onPress={props.onDecline}
        style={styles.button}
      />
      <Button
        isCompact
        label={t('rewards.approve')}
        accessibilityLabel={`${t('rewards.approve')}: ${subject}`}
        isDisabled={!canApprove}
        onPress={props.onApprove}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md + 2,
  },
  // Halves of the line, or a line each when a label needs more.
  button: { flexGrow: 1, minWidth: '48%' },
});
