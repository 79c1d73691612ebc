import { useEffect, type ReactElement } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import type { FillProps } from '../charts/Arc';

const FILL = { duration: 450, easing: Easing.out(Easing.cubic) };
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** An `Arc`'s fill that eases to each new length, or jumps for someone who asked for less motion. */
export function EasedFill({ length, drawn, ...circle }: FillProps): ReactElement {
  const shown = useSharedValue(drawn);
  useEffect(() => shown.set(withTiming(drawn, FILL)), [shown, drawn]);
  // With no length left, the round caps would still draw a dot.
  const stroke = useAnimatedProps(() => ({
    strokeDashoffset: length - shown.get(),
    strokeOpacity: shown.get() > 0 ? 1 : 0,
  }));
  return <AnimatedCircle {...circle} strokeDasharray={[length, length]} animatedProps={stroke} />;
}
