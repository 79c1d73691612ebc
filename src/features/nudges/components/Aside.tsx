import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/core/Text';
import { space } from '@/theme/metrics';

/** A quiet line under a section's title. */
export const Aside = ({ children }: { children: string }): ReactElement => (
  <Text variant="caption" tone="muted" style={styles.aside}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ aside: { paddingHorizontal: space.xs } });
