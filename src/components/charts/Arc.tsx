import type { ComponentType, ReactElement } from 'react';
import { Circle, type CircleProps } from 'react-native-svg';
import { arcLength } from '@/domain/today/rings';
import type { Hue } from '@/theme/colors';
import { useColors } from '../core/Appearance';

export interface FillProps extends CircleProps {
  /** The whole ring's length, and how much of it is drawn. */
  length: number;
  drawn: number;
}

const StillFill = ({ length, drawn, ...circle }: FillProps): ReactElement | null =>
  drawn > 0 ? <Circle {...circle} strokeDasharray={[drawn, length]} /> : null;

interface Props {
  centre: number;
  radius: number;
  width: number;
  hue: Hue;
  track?: Hue;
  /** From 0 to 1. */
  share: number;
  Fill?: ComponentType<FillProps>;
}

/** One ring inside an `Svg`: a pale track, filled clockwise from the top. */
export function Arc({ centre, radius, width, hue, track = hue, share, Fill = StillFill }: Props): ReactElement {
  const colors = useColors();
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth: width, fill: 'none' };
  const length = 2 * Math.PI * radius;
  return (
    <>
      <Circle {...circle} stroke={colors[`${track}Soft`]} />
      <Fill
        {...circle}
        stroke={colors[hue]}
        strokeLinecap="round"
        transform={`rotate(-90 ${centre} ${centre})`}
        length={length}
        drawn={arcLength(share, length, width)}
      />
    </>
  );
}
