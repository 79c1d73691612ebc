import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors, useNarrow, useWords } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import { Touchable } from '@/components/core/Touchable';
import { radius, space } from '@/theme/metrics';

/** It ends the tab bar, where it is under the thumb on every tab and covers no row. */
export function AddButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable
      label={useWords().t('item.add')}
      onPress={onPress}
      style={[styles.button, !useNarrow() && styles.roomy, { backgroundColor: useColors().accent }]}
    >
      <Icon glyph={Plus} size={26} tone="onHue" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', marginEnd: space.xs, borderRadius: radius.pill },
  roomy: { width: 50, height: 50, marginStart: space.xs, marginEnd: space.md },
});
