import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Hue } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors } from './Appearance';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** One filled button to a screen: its main action. */
  look?: 'filled' | 'soft' | 'plain';
  hue?: Hue;
  glyph?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  hue = 'accent',
  glyph,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const backgroundColor = { filled: colors[hue], soft: colors[`${hue}Soft`], plain: undefined }[look];
  const tone = look === 'filled' ? 'onHue' : hue;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      style={[styles.button, !!backgroundColor && painted('backgroundColor', backgroundColor), style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        glyph && <Icon glyph={glyph} tone={tone} />
      )}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
