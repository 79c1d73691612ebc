import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors, useLargeText } from '../core/Appearance';
import { Text } from '../core/Text';
import { Touchable } from '../core/Touchable';

interface Props<T> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: T; label: string; hue?: Hue }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T extends string>({ label, options, value, onChange }: Props<T>): ReactElement {
  const colors = useColors();
  const largeText = useLargeText();
  const stacked = largeText && options.length > 2;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !stacked && styles.across, painted('backgroundColor', colors.inset)]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              largeText ? styles.natural : styles.share,
              chosen && painted('backgroundColor', colors.raised),
            ]}
          >
            <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? (option.hue ?? 'accent') : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: space.xs, borderRadius: radius.card + space.xs },
  across: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.card },
  // Large words take the room they need, and a line of their own before they break.
  natural: { flexGrow: 1, maxWidth: '100%' },
  share: { flex: 1 },
});
