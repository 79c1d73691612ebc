import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { useColors } from './Appearance';
import { Icon } from './Icon';
import { useNotices } from '../feedback/notices';
import { Touchable } from './Touchable';

/** Goes in a `Screen`'s `floating`. */
export function AddButton(props: { label: string; onPress: () => void }): ReactElement {
  const lift = useNotices(({ current, height }) => (current ? height + space.sm : 0));
  return (
    <Touchable {...props} style={[styles.button, { bottom: space.lg + lift, backgroundColor: useColors().accent }]}>
      <Icon glyph={Plus} size={30} tone="onHue" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: space.lg,
    width: 60,
    height: 60,
    alignItems: 'center',
    borderRadius: radius.pill,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
});
