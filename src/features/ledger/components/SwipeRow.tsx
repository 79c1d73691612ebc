import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useColors, useWords } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { Item } from '@/domain/records/types';
import { ItemRow } from '@/features/item';
import { DIRECTION_HUE } from '@/theme/colors';
import { ACTING_DISTANCE, heldRow, swipeOffset } from '../swipe';

const SWIPES = {
  finish: { label: 'item.done', glyph: Check, hue: DIRECTION_HUE.owed_to_me, alignItems: 'flex-start', sign: 1 },
  snooze: { label: 'item.snooze', glyph: AlarmClock, hue: 'accent', alignItems: 'flex-end', sign: -1 },
} as const;

function Underlay({ swipe }: { swipe: keyof typeof SWIPES }): ReactElement {
  const { t, rightToLeft } = useWords();
  const { label, glyph, hue, alignItems, sign } = SWIPES[swipe];
  const side = rightToLeft ? -sign : sign;
  const showing = useAnimatedStyle(() => ({ opacity: swipeOffset.get() * side > 0 ? 1 : 0 }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { alignItems, backgroundColor: useColors()[hue] }, showing]}>
      <View style={styles.action}>
        <Icon glyph={glyph} tone="onHue" />
        <Text variant="tab" tone="onHue" centered>
          {t(label)}
        </Text>
      </View>
    </Animated.View>
  );
}

/** A picture of the row that follows the finger. The row itself stays where the touch began. */
function Sliding({ item }: { item: Item }): ReactElement {
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: swipeOffset.get() }] }));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
      <Underlay swipe="finish" />
      <Underlay swipe="snooze" />
      <Animated.View style={[{ backgroundColor: useColors().card }, following]}>
        <ItemRow item={item} />
      </Animated.View>
    </View>
  );
}

const isSwiping = (): boolean => heldRow.getState().swiping;

/** A row in a `SwipeArea`. Only the one being swiped has anything animated in it. */
export const SwipeRow = memo(function SwipeRow({ item }: { item: Item }) {
  const swiped = useStore(heldRow, ({ id, swiping }) => swiping && id === item.id);
  const hold = (): boolean => {
    heldRow.setState({ id: item.id });
    return false;
  };
  return (
    <View onStartShouldSetResponderCapture={hold}>
      <ItemRow item={item} ignoresTaps={isSwiping} />
      {swiped && <Sliding item={item} />}
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', pointerEvents: 'none' },
  action: { flex: 1, width: ACTING_DISTANCE, alignItems: 'center', justifyContent: 'center' },
});
