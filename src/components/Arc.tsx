import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import type { Hue } from '@/theme/colors';
import { useColors } from './Appearance';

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
  // The round caps would otherwise meet, and 29 of 30 would look closed.
  const filled = share < 1 ? Math.min(share * length, length - 1.25 * width) : length;
  return (
    <>
      <Circle {...circle} stroke={colors[`${hue}Soft`]} />
      {share > 0 && (
        <Circle
          {...circle}
          stroke={colors[hue]}
          strokeLinecap="round"
          strokeDasharray={[filled, length]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      )}
    </>
  );
}
