import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useColors, useLargeText, useNarrow } from '../core/Appearance';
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
  const cramped = [useLargeText(), useNarrow()].includes(true);
  // A lone action stands beside the words, which keeps the banner low.
  const beside = actions.length === 1 && !cramped;
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.banner,
        beside ? styles.low : actions.length > 0 && styles.withActions,
        { backgroundColor: colors[`${hue}Soft`] },
      ]}
    >
      <Icon glyph={glyph} tone={hue} />
      <View style={[styles.words, beside && styles.across]}>
        <Text variant="caption" aria-live="polite" style={beside && styles.words}>
          {message}
        </Text>
        <View style={beside ? styles.lone : styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
              <Text variant="label" tone={hue} centered={beside}>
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
  low: { alignItems: 'center', paddingVertical: space.xs + 2 },
  words: { flex: 1 },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lone: { maxWidth: 92 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  action: { maxWidth: '100%' },
});
