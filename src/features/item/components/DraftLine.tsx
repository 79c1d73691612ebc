import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '@/components/Icon';
import { Text } from '@/components/Text';
import { space } from '@/theme/metrics';

/** One field of a draft: an icon, its name, and its control. */
export function DraftLine({
  glyph,
  name,
  children,
}: {
  glyph: Glyph;
  name: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.line}>
      <Icon glyph={glyph} />
      <View style={styles.words}>
        <Text variant="caption" tone="muted">
          {name}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
