import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

import { spacing } from '@/theme';

interface FieldGroupProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A labelled block inside a Card, for chips and other custom inputs. */
export function FieldGroup({ label, hint, error, children }: FieldGroupProps) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="row">{label}</Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

export function FieldMessage({ hint, error }: { hint?: string; error?: string }) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      accessibilityLiveRegion={error ? 'polite' : undefined}
      variant="detail"
      color={error ? 'error' : 'secondaryText'}
    >
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
