import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useColors } from '../core/Appearance';
import { Text } from '../core/Text';
import { Touchable } from '../core/Touchable';

/** Rounded down, so that seven always fit on a line. */
export const SEVENTH = '14.28%';

const SIDE = 40;

interface Props {
  role: 'radio' | 'checkbox';
  /** The day's number or letter. */
  mark: string;
  /** Its full name, for screen readers. */
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** The ground and the mark's colour while it is not chosen. */
  ground?: 'inset' | 'accentSoft';
  tone?: Tone;
  width?: DimensionValue;
  /** Under the disc, or over its edge. */
  children?: ReactNode;
}

/** One day to choose, in a line of seven. */
export function DayDisc({ mark, chosen, ground, tone, width = SEVENTH, children, ...touch }: Props): ReactElement {
  const colors = useColors();
  const backgroundColor = chosen ? colors.accent : ground && colors[ground];
  return (
    <Touchable {...touch} aria-checked={chosen} style={[styles.place, { width }]}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Text variant="disc" tone={chosen ? 'onHue' : tone} centered>
          {mark}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { minWidth: 0, alignItems: 'center' },
  disc: { width: SIDE, height: SIDE, justifyContent: 'center', borderRadius: radius.pill },
});
