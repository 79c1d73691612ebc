import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useColors, useWords } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import { RoundButton } from '@/components/core/RoundButton';
import { Text } from '@/components/core/Text';
import type { Item } from '@/domain/records/types';
import { ItemRow, useItemActions } from '@/features/item';
import { DIRECTION_HUE } from '@/theme/colors';

const SLOP = 14;
const ACTING_DISTANCE = 96;

const SWIPES = {
  finish: { label: 'item.done', glyph: Check, hue: DIRECTION_HUE.owed_to_me, alignItems: 'flex-start' },
  snooze: { label: 'item.snooze', glyph: AlarmClock, hue: 'accent', alignItems: 'flex-end' },
} as const;

type Swipe = keyof typeof SWIPES;

function Underlay({ swipe }: { swipe: Swipe }): ReactElement {
  const { label, glyph, hue, alignItems } = SWIPES[swipe];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { alignItems, backgroundColor: useColors()[hue] }]}>
      <View style={styles.action}>
        <Icon glyph={glyph} tone="onHue" />
        <Text variant="tab" tone="onHue" centered>
          {useWords().t(label)}
        </Text>
      </View>
    </View>
  );
}

/** A swipe in the reading direction finishes the item, and one against it snoozes. */
export function SwipeRow({ item }: { item: Item }): ReactElement {
  const { t, rightToLeft } = useWords();
  const actions = useItemActions();
  const [offset] = useState(() => new Animated.Value(0));
  const [swipe, setSwipe] = useState<Swipe | null>(null);
  // If its promise goes while it is held, the list hands this row another.
  const [heldId, setHeldId] = useState<string | null>(null);
  const swipeOf = (distance: number): Swipe => ((rightToLeft ? -distance : distance) > 0 ? 'finish' : 'snooze');

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => setHeldId(item.id))
    .onUpdate(({ translationX }) => {
      offset.setValue(translationX);
      setSwipe(swipeOf(translationX));
    })
    .onEnd(({ translationX }, completed) => {
      const acts = completed && Math.abs(translationX) >= ACTING_DISTANCE;
      if (acts) void actions[swipeOf(translationX)]([heldId ?? item.id]);
      setHeldId(null);
      Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: false }).start(() => setSwipe(null));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        {swipe && <Underlay swipe={swipe} />}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <ItemRow
            item={item}
            ignoresTaps={swipe !== null}
            trailing={
              <RoundButton
                bare
                label={t('item.actionOn', { action: t('item.snooze'), title: item.title })}
                glyph={AlarmClock}
                onPress={() => swipe ?? actions.snooze([item.id])}
              />
            }
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  action: { flex: 1, width: ACTING_DISTANCE, alignItems: 'center', justifyContent: 'center' },
});
