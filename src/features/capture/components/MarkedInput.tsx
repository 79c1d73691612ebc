import { useRef, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View, type TextInputSelectionChangeEvent } from 'react-native';
import { useColors } from '@/components/core/Appearance';
import { BareInput, useInputLettering, type InputProps } from '@/components/forms/Field';
import type { Mark } from '@/domain/capture';
import type { Hue } from '@/theme/colors';

interface Props<Marked> extends InputProps {
  /** In the order of the text. */
  marks: readonly Marked[];
  onPressMark: (mark: Marked) => void;
}

/** A text field with a tint behind some of its words. The tints lie on an unseen copy of the text, under the field. */
export function MarkedInput<Marked extends Mark & { hue: Hue }>({
  marks,
  onPressMark,
  onChangeText,
  ...input
}: Props<Marked>): ReactElement {
  const colors = useColors();
  const { value } = input;
  const lettering = useInputLettering(input);
  const isFocused = useRef(false);
  // A field tells only where its caret went, so a tap is a move of the caret that follows a touch.
  const isTouched = useRef(false);

  function onTouch(): boolean {
    isTouched.current = isFocused.current;
    return false;
  }

  function onSelectionChange({ nativeEvent: { selection } }: TextInputSelectionChangeEvent): void {
    const tapped = marks.find(({ start, end }) => start < selection.start && selection.start < end);
    if (tapped && isTouched.current && selection.start === selection.end) onPressMark(tapped);
    isTouched.current = false;
  }

  return (
    <View onStartShouldSetResponderCapture={onTouch}>
      {marks.length > 0 && (
        <NativeText aria-hidden {...lettering} style={[lettering.style, StyleSheet.absoluteFill, styles.unseen]}>
          {marks.flatMap(({ start, end, hue }, at) => [
            value.slice(marks[at - 1]?.end ?? 0, start),
            <NativeText key={start} style={[styles.mark, { backgroundColor: colors[`${hue}Soft`] }]}>
              {value.slice(start, end)}
            </NativeText>,
          ])}
          {value.slice(marks.at(-1)?.end)}
        </NativeText>
      )}
      <BareInput
        {...input}
        onFocus={() => (isFocused.current = true)}
        onBlur={() => (isFocused.current = false)}
        onKeyPress={() => (isTouched.current = false)}
        onChangeText={(text) => {
          isTouched.current = false;
          onChangeText?.(text);
        }}
        onSelectionChange={onSelectionChange}
        style={[styles.above, input.style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { color: 'transparent' },
  mark: { borderRadius: 6 },
  above: { position: 'relative' },
});
