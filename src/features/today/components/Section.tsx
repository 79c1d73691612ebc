import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/metrics';

/** Rows close under their title, since Today has little room to spare. */
export function Section({ title, tone, children }: { title: string; tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle tone={tone}>{title}</SectionTitle>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: -space.xs } });
