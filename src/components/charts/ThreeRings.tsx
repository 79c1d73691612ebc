import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { RING_NAMES, type RingName } from '@/domain/today/rings';
import { RING_HUES } from '@/theme/colors';
import { Arc, type FillProps } from './Arc';

const SIDE = 144;
const WIDTH = 15;
const STEP = WIDTH + 3;

/** The shares that make the app's mark. */
export const MARK = { dueToday: 0.8, iOwe: 0.65, owedToMe: 0.5 };

interface Props {
  /** Each runs from 0 to 1. */
  shares: Record<RingName, number>;
  size: number;
  Fill?: ComponentType<FillProps>;
}

export function ThreeRings({ shares, size, Fill }: Props): ReactElement {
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
            Fill={Fill}
          />
        ))}
      </Svg>
    </View>
  );
}
