import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { Text } from '../core/Text';

/** A few labelled numbers side by side, wrapping when text is large. */
export function Figures({ figures }: { figures: { label: string; value: string; tone?: Tone }[] }): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <Text variant="figure" tone={tone}>
            {value}
          </Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
