import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors, useLargeText } from './Appearance';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TagProps {
  label: string;
  hue?: Hue;
  glyph?: Glyph;
}

/** A pill that only informs. */
export function Tag({ label, hue, glyph }: TagProps): ReactElement {
  const colors = useColors();
  const glyphSize = useLargeText() ? 24 : 16;
  return (
    <View style={[styles.pill, painted('backgroundColor', hue ? colors[`${hue}Soft`] : colors.inset)]}>
      {glyph && <Icon glyph={glyph} size={glyphSize} tone={hue} />}
      <Text variant="label" tone={hue ?? 'muted'} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface ChipProps extends TagProps {
  onPress: () => void;
  /** Given for a chip that is a choice. */
  selected?: boolean;
  /** When the label alone would not tell a screen reader enough. */
  spokenLabel?: string;
  disabled?: boolean;
}

/** A pill to press. */
export function Chip({ onPress, selected, spokenLabel, disabled, hue, ...tag }: ChipProps): ReactElement {
  return (
    <Touchable
      label={spokenLabel ?? tag.label}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.chip}
    >
      <Tag {...tag} hue={selected ? (hue ?? 'accent') : selected === false ? undefined : hue} />
    </Touchable>
  );
}

/** Chips in a line that wraps. */
export const Chips = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.chips}>{children}</View>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.list,
  },
  label: { flexShrink: 1, minWidth: 0 },
  chip: { maxWidth: '100%', paddingVertical: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
