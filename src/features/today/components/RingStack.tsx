import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThreeRings } from '@/components/charts/ThreeRings';
import { Icon } from '@/components/core/Icon';
import { EasedFill } from '@/components/motion/EasedFill';
import { useMotionReady } from '@/components/motion/readiness';
import { ringShare, type Rings } from '@/domain/today/rings';
import { Celebration } from './Celebration';

/** The labels beside it say all that it shows, so screen readers skip it. */
export function RingStack({ rings, size, finished }: { rings: Rings; size: number; finished: boolean }): ReactElement {
  const moves = useMotionReady();
  const shares = {
    dueToday: ringShare(rings.dueToday),
    iOwe: ringShare(rings.iOwe),
    owedToMe: ringShare(rings.owedToMe),
  };
  return (
    <View aria-hidden>
      <ThreeRings shares={shares} size={size} Fill={moves ? EasedFill : undefined} />
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {finished && <Icon glyph={Check} size={size / 6} tone="owedToMe" />}
        {moves && <Celebration rings={rings} reach={size / 2} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
