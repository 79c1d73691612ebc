import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import type { StrokeChange } from '@/domain/notes/strokes';
import { followTouches, type Gesture, type Surface } from '@/domain/notes/touches';
import type { Zoom } from '@/domain/notes/viewport';

interface Touches {
  handlers: GestureResponderHandlers;
  /** What the pen or eraser has done since it came down. */
  underWay: StrokeChange | null;
  pinching: boolean;
}

export function useTouches(
  surface: Surface,
  onZoom: (zoom: Zoom) => void,
  onChange: (change: StrokeChange) => void,
): Touches {
  const gesture = useRef<Gesture | null>(null);
  const corner = useRef({ x: 0, y: 0 });
  const [underWay, setUnderWay] = useState<StrokeChange | null>(null);
  const [pinching, setPinching] = useState(false);

  function follow(touches: GestureResponderEvent['nativeEvent']['touches']): void {
    const { x, y } = corner.current;
    const step = followTouches(
      surface,
      gesture.current,
      touches.map(({ identifier, pageX, pageY }) => ({ id: identifier, x: pageX - x, y: pageY - y })),
    );
    gesture.current = step.gesture;
    setUnderWay(step.gesture?.kind === 'marking' ? step.gesture.change : null);
    setPinching(step.gesture?.kind === 'pinching' || step.zoom !== undefined);
    if (step.zoom) onZoom(step.zoom);
    if (step.finished) onChange(step.finished);
  }
  const onTouches = ({ nativeEvent }: GestureResponderEvent): void => follow(nativeEvent.touches);

  return {
    underWay,
    pinching,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      // Android's `locationX` is right only for the first event, so later ones are measured from the screen.
      onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
        corner.current = { x: pageX - locationX, y: pageY - locationY };
      },
      onResponderStart: onTouches,
      onResponderMove: onTouches,
      onResponderEnd: onTouches,
      onResponderRelease: () => follow([]),
      // The system cancels a touch that turns out to be a palm.
      onResponderTerminate() {
        gesture.current = null;
        follow([]);
      },
    },
  };
}
