import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useWords } from '@/components/core/Appearance';
import { itemActions } from '@/features/item';
import { ACTING_DISTANCE, swipeOffset as offset, heldRow } from '../swipe';

const SLOP = 14;
const SETTLE_MS = 150;

/** One gesture for all the `SwipeRow`s inside it. Along the reading direction it finishes, and against it snoozes. */
export function SwipeArea({ children }: { children: ReactNode }): ReactElement {
  const forward = useWords().rightToLeft ? -1 : 1;
  const { finish, snooze } = itemActions;

  const begin = (): void => heldRow.setState({ swiping: true });
  const settle = (): void => heldRow.setState({ swiping: false });
  const act = (distance: number): void => {
    const { id } = heldRow.getState();
    if (id) void (distance > 0 ? finish : snooze)([id]);
  };
  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(begin))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= ACTING_DISTANCE) scheduleOnRN(act, translationX * forward);
      offset.set(withTiming(0, { duration: SETTLE_MS }, (finished) => finished && scheduleOnRN(settle)));
    });
  // Each touch passes here before it reaches a row, so one on a heading holds nothing.
  const letGo = (): boolean => {
    heldRow.setState({ id: null, swiping: false });
    return false;
  };

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} onStartShouldSetResponderCapture={letGo} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
