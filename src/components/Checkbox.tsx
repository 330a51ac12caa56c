import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

import { playHaptic } from '@/lib/haptics';
import { type ColorName, radius, size as sizes, useTheme } from '@/theme';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  color = 'primary',
  size = 26,
  isDisabled,
}: CheckboxProps) {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    scale.set(withSequence(withTiming(0.75, { duration: 60 }), withSpring(1, { damping: 40 })));
    void playHaptic('check');
    onChange(!isChecked);
  }

  const circleStyle = {
    width: size,
    height: size,
    borderColor: colors[isChecked ? color : isDisabled ? 'border' : 'secondaryText'],
    backgroundColor: isChecked ? colors[color] : undefined,
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <Animated.View style={[styles.circle, circleStyle, animatedStyle]}>
        {isChecked && <Icon name="checkmark" color="onPrimary" size={size * 0.68} />}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget + 2,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radius.round,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
