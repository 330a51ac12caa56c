import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emoji, Text } from './Text';
import { Touchable } from './Touchable';

import { spacing } from '@/theme';

export interface SectionTitleProps {
  title: string;
  emoji?: string;
  /** A small grey heading, for groups within one list. */
  isQuiet?: boolean;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
  trailing?: ReactNode;
}

export function SectionTitle({ title, emoji, isQuiet, action, trailing }: SectionTitleProps) {
  return (
    <View style={[styles.header, isQuiet && styles.quiet]}>
      {!!emoji && <Emoji size={14}>{emoji}</Emoji>}
      <Text
        role="heading"
        variant={isQuiet ? 'label' : 'section'}
        color={isQuiet ? 'secondaryText' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  quiet: { marginTop: spacing.xs },
  title: { flex: 1 },
  // Padding makes the touch target, and the negative margin keeps it out of the layout.
  action: { padding: 14, margin: -14, maxWidth: '60%' },
});
