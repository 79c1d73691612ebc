import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/components/Appearance';
import { Icon } from '@/components/Icon';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';

export function CheckCircle({ tone, checked }: { tone: Tone; checked: boolean }): ReactElement {
  const color = useColors()[tone];
  return (
    <View style={[styles.circle, { borderColor: color }, checked && { backgroundColor: color }]}>
      {checked && <Icon glyph={Check} size={16} tone="onHue" />}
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
