import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from '@/theme/metrics';
import { shieldSpot } from './TapShield';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** It stays in its place and is meant to be tapped in quick succession, as a stepper's arrow is. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: labelled, large enough for a thumb, safe to tap twice, and faded while pressed. */
export function Touchable({ label, repeats, onPress, style, role = 'button', ...props }: Props): ReactElement {
  return (
    <Pressable
      {...props}
      onPress={(event) => {
        if (!repeats) shieldSpot(event);
        onPress?.(event);
      }}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
