import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 64;
/** How far ahead the finger's speed counts, so that a short flick is enough. */
const PROJECTION_SECONDS = 0.1;
const SLIDE_DISTANCE = 48;

interface PeriodSwipeProps {
  /** 1 for the next period, and -1 for the previous one. */
  onSwipe(direction: -1 | 1): void;
  children: ReactNode;
}

/** Turns a sideways swipe into a change of period, and leaves vertical scrolling alone. */
export function PeriodSwipe({ onSwipe, children }: PeriodSwipeProps) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        scheduleOnRN(onSwipe, direction);
        offset.set(direction * SLIDE_DISTANCE);
      }
      offset.set(withTiming(0, { duration: 180 }));
    });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.content, style]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
