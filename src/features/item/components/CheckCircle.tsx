import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import type { Item } from '@/domain/records/types';
import { DIRECTION_HUE } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { painted } from '@/theme/painted';

export function CheckCircle({ status, direction }: Pick<Item, 'status' | 'direction'>): ReactElement {
  const colors = useColors();
  const color = colors[status === 'cancelled' ? 'muted' : DIRECTION_HUE[direction]];
  return (
    <View
      style={[styles.circle, painted('borderColor', color), status === 'done' && painted('backgroundColor', color)]}
    >
      {status === 'done' && <View style={[styles.tick, painted('borderColor', colors.onHue)]} />}
      {status === 'cancelled' && <Icon glyph={X} size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  // Two sides of a box, turned: one view where a drawing takes three. Arabic does not mirror it.
  tick: {
    direction: 'ltr',
    width: 12,
    height: 7,
    marginTop: -3,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    transform: [{ rotate: '-45deg' }],
  },
});
