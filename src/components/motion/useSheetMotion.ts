import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A short rise, so that what is on the sheet can be read and tapped from the first frame. */
const RISE = 96;
const SETTLING = { duration: 180, easing: Easing.out(Easing.cubic) };
/** How far down a drag must be heading to close the sheet. */
const CLOSING_REACH = 110;
const FLING_SECONDS = 0.1;

interface SheetMotion {
  drag: PanGesture;
  sliding: ReturnType<typeof useAnimatedStyle<{ transform: { translateY: number }[] }>>;
}

/** Slides a sheet in, and lets a finger take it away. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const drop = useSharedValue(useReducedMotion() ? 0 : RISE);
  useEffect(() => drop.set(withTiming(0, SETTLING)), [drop]);

  const drag = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, completed) => {
      if (completed && translationY + velocityY * FLING_SECONDS > CLOSING_REACH) scheduleOnRN(onClose);
      // A sheet may also answer a close by staying, to ask something first.
      drop.set(withTiming(0, SETTLING));
    });

  return { drag, sliding: useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] })) };
}
