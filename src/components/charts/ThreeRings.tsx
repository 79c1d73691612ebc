import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { RING_NAMES, type RingName } from '@/domain/today/rings';
import { RING_HUES } from '@/theme/colors';
import { Arc } from './Arc';

const SIDE = 144;
const WIDTH = 15;
const STEP = WIDTH + 3;

/** The day's rings, which are also the app's mark. Each share runs from 0 to 1. */
export function ThreeRings({ shares, size }: { shares: Record<RingName, number>; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SIDE} ${SIDE}`}>
        {RING_NAMES.map((name, index) => (
          <Arc
            key={name}
            centre={SIDE / 2}
            radius={(SIDE - WIDTH) / 2 - index * STEP}
            width={WIDTH}
            hue={RING_HUES[name]}
            share={shares[name]}
          />
        ))}
      </Svg>
    </View>
  );
}
