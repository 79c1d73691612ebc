import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import type { Item } from '@/domain/records/types';
import { DIRECTION_HUE } from '@/theme/colors';
import { radius } from '@/theme/metrics';

export function CheckCircle({ status, direction }: Pick<Item, 'status' | 'direction'>): ReactElement {
  const color = useColors()[status === 'cancelled' ? 'muted' : DIRECTION_HUE[direction]];
  return (
    <View style={[styles.circle, { borderColor: color }, status === 'done' && { backgroundColor: color }]}>
      {status === 'done' && <Icon glyph={Check} size={16} tone="onHue" />}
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
});
