import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { ThreeRings } from '@/components/charts/ThreeRings';
import { ringShare, type Rings } from '@/domain/today/rings';
import { useEased } from '../hooks/useEased';
import { Celebration } from './Celebration';

function FillingRings({ rings, size }: { rings: Rings; size: number }): ReactElement {
  const dueToday = useEased(ringShare(rings.dueToday));
  const iOwe = useEased(ringShare(rings.iOwe));
  const owedToMe = useEased(ringShare(rings.owedToMe));
  return <ThreeRings shares={{ dueToday, iOwe, owedToMe }} size={size} />;
}

/** The labels beside it say all that it shows, so screen readers skip it. */
export function RingStack({ rings, size, finished }: { rings: Rings; size: number; finished: boolean }): ReactElement {
  return (
    <View aria-hidden>
      <FillingRings rings={rings} size={size} />
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {finished && <Icon glyph={Check} size={size / 6} tone="owedToMe" />}
        <Celebration rings={rings} reach={size / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
