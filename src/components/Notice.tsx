import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { blendColors, type ColorName, radius, spacing, useTheme } from '@/theme';

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** Neutral grey when omitted. */
  color?: ColorName;
  action?: { label: string; onPress(): void };
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  color,
  action,
}: NoticeProps) {
  const { colors, tints } = useTheme();
  const backgroundColor = color
    ? tints[color]
    : blendColors(colors.secondaryText, colors.background, 0.08);
  return (
    <View
      role={color === 'error' ? 'alert' : undefined}
      aria-live={color === 'error' ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={color} size={20} />
        <Text variant="detail" color={color ?? 'secondaryText'} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="plain" color={color} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
  content: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  message: { flex: 1 },
});
