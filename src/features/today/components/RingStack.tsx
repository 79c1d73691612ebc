import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { RING_NAMES, ringShare, type Rings } from '@/domain/rings';
import { RING_HUES } from '@/theme/colors';
import { useEased } from '../hooks/motion';
import { Arc, type ArcProps } from './Arc';
import { Celebration } from './Celebration';

const SIDE = 144;
const WIDTH = 15;
const STEP = WIDTH + 3;

function FillingArc({ share, ...arc }: ArcProps): ReactElement {
  return <Arc {...arc} share={useEased(share)} />;
}

/** The labels beside it say all that it shows, so screen readers skip it. */
export function RingStack({ rings, size, finished }: { rings: Rings; size: number; finished: boolean }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SIDE} ${SIDE}`}>
        {RING_NAMES.map((name, index) => (
          <FillingArc
            key={name}
            centre={SIDE / 2}
            radius={(SIDE - WIDTH) / 2 - index * STEP}
            width={WIDTH}
            hue={RING_HUES[name]}
            share={ringShare(rings[name])}
          />
        ))}
      </Svg>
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
