import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 20;

let last = { timestamp: -Infinity, pageY: 0 };

/** Whether a tap is the second half of a double tap, judged against the last one asked about. */
export function isSecondTap({ nativeEvent: { timestamp, pageY } }: GestureResponderEvent): boolean {
  const repeats = timestamp - last.timestamp < DOUBLE_TAP_MS && Math.abs(pageY - last.pageY) < SAME_SPOT;
  last = { timestamp, pageY };
  return repeats;
}
