import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { type ColorName, radius, spacing, useTheme } from '@/theme';

export function Badge({
  label,
  icon,
  color = 'primary',
}: {
  label: string;
  icon?: IconName;
  color?: ColorName;
}) {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[color] }]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for zero. */
export function CountBadge({ count, color = 'error' }: { count: number; color?: ColorName }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors[color] }]}>
      <Text variant="badge" color="onPrimary" isCentered maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  count: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius.round },
});
