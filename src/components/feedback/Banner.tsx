import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useColors } from '../core/Appearance';
import { Icon, type Glyph } from '../core/Icon';
import { Text } from '../core/Text';
import { Touchable } from '../core/Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  glyph: Glyph;
  hue?: Hue;
  actions?: { label: string; onPress: () => void }[];
}

/** Something that the user should know, with what they can do about it. */
export function Banner({ message, glyph, hue = 'warning', actions = [] }: Props): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, actions.length > 0 && styles.withActions, { backgroundColor: colors[`${hue}Soft`] }]}>
      <Icon glyph={glyph} tone={hue} />
      <View style={styles.words}>
        <Text variant="caption" aria-live="polite">
          {message}
        </Text>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
              <Text variant="label" tone={hue}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.list,
  },
  withActions: { paddingBottom: 0 },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  action: { maxWidth: '100%' },
});
