import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

import { createStyles, radius } from '@/theme';

interface SwitchRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ label, detail, icon, value, onChange, isDisabled }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Row
        title={label}
        detail={detail}
        leading={icon && <Icon name={icon} />}
        trailing={
          <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: { width: 48, padding: 2, borderRadius: radius.round, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.secondaryText,
    backgroundColor: isDark ? colors.secondaryText : colors.surface,
  },
  thumbOn: { borderColor: colors.onPrimary, backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
}));
