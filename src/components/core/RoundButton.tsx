import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors } from './Appearance';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  glyph: Glyph;
  onPress: () => void;
  directional?: boolean;
  selected?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  /** With no disc behind it. */
  bare?: boolean;
}

export function RoundButton({ glyph, directional, selected, bare, ...props }: Props): ReactElement {
  const colors = useColors();
  const backgroundColor = selected ? colors.accentSoft : bare ? undefined : colors.inset;
  return (
    <Touchable {...props} style={[styles.disc, !!backgroundColor && painted('backgroundColor', backgroundColor)]}>
      <Icon glyph={glyph} size={22} tone={selected ? 'accent' : bare ? 'muted' : 'text'} directional={directional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', borderRadius: radius.pill } });
