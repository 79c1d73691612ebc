import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors, useLargeText } from './Appearance';
import { Icon, type Glyph } from './Icon';

/** Leads a `Row` in colour. It leaves its room to large text. */
export function IconTile({ glyph, hue }: { glyph: Glyph; hue: Hue }): ReactElement | null {
  const colors = useColors();
  if (useLargeText()) return null;
  return (
    <View style={[styles.tile, painted('backgroundColor', colors[`${hue}Soft`])]}>
      <Icon glyph={glyph} tone={hue} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { padding: space.md, borderRadius: radius.field } });
