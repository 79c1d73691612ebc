import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { directionOf } from '@/domain/common/text';
import { radius, space } from '@/theme/metrics';
import { mostScaleOf, textStyle, type TextVariant } from '@/theme/textStyles';
import { useColors, useWords } from '../core/Appearance';
import { Text } from '../core/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useUnsavedWork } from './unsavedWork';

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

interface Lettering {
  dir: 'ltr' | 'rtl';
  maxFontSizeMultiplier: number | undefined;
  style: TextStyle;
}

/** How an input sets its text: in the direction of what is typed. */
export function useInputLettering({ value, variant = 'body', inputMode }: Omit<InputProps, 'label'>): Lettering {
  const colors = useColors();
  const { rightToLeft } = useWords();
  // A phone number has no letter to give it a direction, and right to left its groups would swap places.
  const dir = directionOf(value) ?? (rightToLeft && inputMode !== 'tel' ? 'rtl' : 'ltr');
  const textAlign = rightToLeft ? 'right' : 'left';
  return {
    dir,
    maxFontSizeMultiplier: mostScaleOf(variant),
    style: { ...textStyle(variant, true), color: colors.text, textAlign, writingDirection: dir },
  };
}

/** A text input with no frame. A multiline one grows. */
export function BareInput({ label, variant, style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const lettering = useInputLettering({ ...props, variant });
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      {...lettering}
      {...props}
      aria-label={label}
      style={[lettering.style, styles.bare, style]}
    />
  );
}

interface FieldProps extends InputProps {
  hint?: string;
  error?: string | null;
}

/** A labelled input with its error beside it. */
export function Field({ hint, error, style, ...props }: FieldProps): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [initial] = useState(props.value);
  useUnsavedWork(props.value !== initial && props.value !== '');
  const borderColor = error ? colors.late : focused ? colors.accent : colors.inset;
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted" aria-hidden>
        {props.label}
      </Text>
      <BareInput
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.well, props.multiline && styles.tall, { backgroundColor: colors.inset, borderColor }, style]}
      />
      {error ? (
        <FieldError>{error}</FieldError>
      ) : (
        !!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function FieldError({ children }: { children: string }): ReactElement {
  useAnnouncement(children);
  return (
    <Text role="alert" aria-live="assertive" variant="caption" tone="late">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  bare: { padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  field: { gap: space.xs },
  well: { minHeight: 48, paddingHorizontal: space.md, paddingVertical: 10, borderRadius: radius.field, borderWidth: 2 },
  tall: { minHeight: 96, textAlignVertical: 'top' },
});
