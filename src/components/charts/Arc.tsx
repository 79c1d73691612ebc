import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { arcLength } from '@/domain/today/rings';
import type { Hue } from '@/theme/colors';
import { useColors } from '../core/Appearance';

interface Props {
  centre: number;
  radius: number;
  width: number;
  hue: Hue;
  /** From 0 to 1. */
  share: number;
}

/** One ring inside an `Svg`: a pale track, filled clockwise from the top. */
export function Arc({ centre, radius, width, hue, share }: Props): ReactElement {
  const colors = useColors();
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth: width, fill: 'none' };
  const length = 2 * Math.PI * radius;
  return (
    <>
      <Circle {...circle} stroke={colors[`${hue}Soft`]} />
      {share > 0 && (
        <Circle
          {...circle}
          stroke={colors[hue]}
          strokeLinecap="round"
          strokeDasharray={[arcLength(share, length, width), length]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      )}
    </>
  );
}
