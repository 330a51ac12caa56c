import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { type ColorName, radius, size, spacing, type Theme, useTheme } from '@/theme';

type Variant = 'filled' | 'tinted' | 'plain';

interface ButtonProps {
  label: string;
  /** Read instead of label, when label alone is ambiguous: "Redeem Ice cream". */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: Variant;
  color?: ColorName;
  icon?: IconName;
  /** For a button inside a row or card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getColors(theme: Theme, variant: Variant, color: ColorName, isDisabled: boolean) {
  const foregroundOnFill: ColorName = color === 'highlight' ? 'onHighlight' : 'onPrimary';
  if (variant === 'plain') return { foreground: isDisabled ? 'secondaryText' : color } as const;
  if (isDisabled) return { foreground: 'secondaryText', background: theme.colors.border } as const;
  if (variant === 'tinted') return { foreground: color, background: theme.tints[color] };
  return { foreground: foregroundOnFill, background: theme.colors[color] };
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'filled',
  color = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const { foreground, background } = getColors(theme, variant, color, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      hitSlop={isCompact ? 2 : 0}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
    >
      {isLoading && <ActivityIndicator color={theme.colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={18} />}
      <Text
        variant={isCompact ? 'label' : 'row'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touchTarget + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: 44, paddingHorizontal: spacing.md, borderRadius: radius.control },
  label: { flexShrink: 1 },
});
