import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Hue } from '@/theme/colors';
import { FONTS } from '@/theme/fonts';
import { radius, space } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors, useLargeText } from './Appearance';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  glyph: Glyph;
  hue?: Hue;
  look?: 'card' | 'soft' | 'filled';
  /** Its words stay small, so that four share a line at any text size. */
  compact?: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** An icon over its label, for a line of actions. */
export function ActionTile({ glyph, hue = 'accent', look = 'card', compact, ...touch }: Props): ReactElement {
  const colors = useColors();
  const sharesLine = !useLargeText() || compact;
  const backgroundColor = { card: colors.card, soft: colors[`${hue}Soft`], filled: colors[hue] }[look];
  const tone = look === 'filled' ? 'onHue' : hue;
  return (
    <Touchable
      {...touch}
      style={[styles.tile, sharesLine && styles.share, painted('backgroundColor', backgroundColor)]}
    >
      <Icon glyph={glyph} size={22} tone={tone} />
      <Text variant={compact ? 'tab' : 'label'} tone={tone} centered style={styles.label}>
        {touch.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 2, paddingHorizontal: space.xs, paddingVertical: 10, borderRadius: radius.list },
  share: { flex: 1, justifyContent: 'flex-start' },
  label: { fontFamily: FONTS.strong },
});
