import { ActivityIndicator, View } from 'react-native';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

import { createStyles, radius, useTheme } from '@/theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'surface' | 'filled' | 'plain';
  badgeCount?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled,
  isLoading,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = ({ surface: 'text', filled: 'onPrimary', plain: 'secondaryText' } as const)[
    variant
  ];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      hitSlop={2}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} color={color} />}
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: 44,
    height: 44,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface },
  filled: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
