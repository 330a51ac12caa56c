import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Emoji, Text } from './Text';
import { Touchable } from './Touchable';

import { type ColorName, createStyles, radius, spacing, useHasLargeText, useTheme } from '@/theme';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
  onLongPress?(): void;
  emoji?: string;
  icon?: IconName;
  /** Leave undefined for a chip that is a plain button. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
  color?: ColorName;
  isDisabled?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  onLongPress,
  emoji,
  icon,
  isSelected,
  role = 'radio',
  color = 'primary',
  isDisabled,
}: ChipProps) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const hasLargeText = useHasLargeText();
  const selectedStyle = { borderColor: colors[color], backgroundColor: tints[color] };
  const foreground = isSelected ? color : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={4}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.chip, isSelected && [styles.selected, selectedStyle]]}
    >
      {!!emoji && <Emoji size={15}>{emoji}</Emoji>}
      {icon && <Icon name={icon} color={foreground} size={16} />}
      <Text
        variant="label"
        color={foreground}
        numberOfLines={hasLargeText ? 2 : 1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, to the edges of its padded parent. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: 40,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.md + 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: 2, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
