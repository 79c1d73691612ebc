import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { isSecondTap } from '@/platform/touch/adapter';
import { TOUCH } from '@/theme/metrics';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** Ignores the second half of a double tap, for a control whose place another takes once it has acted. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: labelled, large enough for a thumb, and faded while pressed. */
export function Touchable({ label, once, onPress, style, role = 'button', ...props }: Props): ReactElement {
  return (
    <Pressable
      {...props}
      onPress={once ? (event) => isSecondTap(event) || onPress?.(event) : onPress}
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
