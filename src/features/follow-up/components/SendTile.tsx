import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/components/Appearance';
import { Icon, type Glyph } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FONTS } from '@/theme/fonts';
import { radius, space } from '@/theme/metrics';

interface Props {
  label: string;
  glyph: Glyph;
  /** The main way to send. */
  filled?: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Narrow enough for four to share a line above the keyboard. */
export function SendTile({ glyph, filled, ...button }: Props): ReactElement {
  const colors = useColors();
  const tone = filled ? 'onHue' : 'accent';
  return (
    <Touchable {...button} style={[styles.tile, { backgroundColor: filled ? colors.accent : colors.accentSoft }]}>
      <Icon glyph={glyph} size={22} tone={tone} />
      <Text variant="tab" tone={tone} centered style={styles.label}>
        {button.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm, borderRadius: radius.list },
  label: { fontFamily: FONTS.strong },
});
