import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { Text } from '../core/Text';

/** The heading over a card. */
export function SectionTitle({ tone, children }: { tone?: Tone; children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="heading" tone={tone} style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xs, paddingTop: space.sm },
});
