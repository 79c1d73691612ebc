import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@/platform/display/adapter';
import { radius } from '@/theme/metrics';
import { useColors } from './Appearance';
import { Text } from './Text';

/** A person's first letter on a disc. */
export function Avatar({ name }: { name: string }): ReactElement {
  const side = 20 + 20 * Math.max(1, useTextScale());
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.disc, { width: side, height: side, backgroundColor: useColors().inset }]}>
      <Text variant="strong" centered>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { justifyContent: 'center', borderRadius: radius.pill } });
