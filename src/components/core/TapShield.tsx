import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;
/** Wider than a finger strays between two taps, and short of the middle of the next control. */
const SIDE = 56;
/** A touch's place counts from the left in Arabic too. A browser's style sheets refuse this, and take `dir`. */
const UNMIRRORED = { direction: 'ltr' } as const;

const useSpot = create<{ spot: { x: number; y: number } | null }>(() => ({ spot: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Call it on a press. For a moment, a second one on that spot reaches nothing, whatever has come to lie there. */
export function shieldSpot({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): void {
  // A key or a screen reader presses no spot.
  if (!x && !y) return;
  useSpot.setState({ spot: { x, y } });
  clearTimeout(timer);
  timer = setTimeout(() => useSpot.setState({ spot: null }), DOUBLE_TAP_MS);
}

/** Goes last in each window: the app's own, and a sheet's. */
export function TapShield(): ReactElement {
  const { spot } = useSpot();
  return (
    <View aria-hidden {...{ dir: 'ltr' }} style={[styles.window, UNMIRRORED]}>
      {spot && (
        <View
          onStartShouldSetResponder={() => true}
          style={[styles.spot, { transform: [{ translateX: spot.x - SIDE / 2 }, { translateY: spot.y - SIDE / 2 }] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  spot: { width: SIDE, height: SIDE },
});
