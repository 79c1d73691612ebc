import { AccessibilityInfo, Animated, Easing } from 'react-native';

/** Jumps straight to the end for someone who asked for less motion. */
export async function glide(value: Animated.Value, toValue: number, duration: number): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return value.setValue(toValue);
  Animated.timing(value, { toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver: false }).start();
}
