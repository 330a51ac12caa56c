import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** A light tap for a check, or a stronger pattern for an achievement. Off with Reduce Motion. */
export async function playHaptic(kind: 'check' | 'success'): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  await (kind === 'check'
    ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}
