import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const FILL_MS = 450;

/** Jumps straight to the end for someone who asked for less motion. */
export async function glide(value: Animated.Value, toValue: number, duration: number): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return value.setValue(toValue);
  Animated.timing(value, { toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver: false }).start();
}

/** Starts at `target`, and eases to each new one. */
export function useEased(target: number): number {
  const [shown, setShown] = useState(target);
  const [value] = useState(() => new Animated.Value(target));
  useEffect(() => {
    const listener = value.addListener((frame) => setShown(frame.value));
    return () => value.removeListener(listener);
  }, [value]);
  useEffect(() => void glide(value, target, FILL_MS), [value, target]);
  return shown;
}
