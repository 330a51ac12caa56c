import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components';
import type { ColorName } from '@/theme';

const STAR_COUNT = 14;
const STAR_COLORS: ColorName[] = ['highlight', 'routines', 'highlight', 'members', 'tasks'];
const DURATION_MS = 1100;

/** A burst of stars over its parent when isActive turns true. Reduce Motion skips the animation. */
export function Celebration({ isActive }: { isActive: boolean }) {
  const progress = useSharedValue(1);
  const wasActive = useRef(isActive);
  useEffect(() => {
    if (isActive && !wasActive.current) {
      progress.set(0);
      progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
    }
    wasActive.current = isActive;
  }, [isActive, progress]);

  if (!isActive) return null;
  return (
    <View aria-hidden style={styles.overlay}>
      {Array.from({ length: STAR_COUNT }, (_, index) => (
        <Star key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Star({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = (2 * Math.PI * index) / STAR_COUNT;
  const distance = index % 2 === 0 ? 150 : 95;
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${progress.get() * 200}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.star, style]}>
      <Icon name="star" color={STAR_COLORS[index % STAR_COLORS.length]} size={26} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  star: { position: 'absolute' },
});
