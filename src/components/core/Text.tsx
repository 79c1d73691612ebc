import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { directionOf } from '@/domain/common/text';
import { startAlignment } from '@/platform/display/adapter';
import type { Tone } from '@/theme/colors';
import { FONTS } from '@/theme/fonts';
import { painted, styleFor } from '@/theme/painted';
import { mostScaleOf, textStyle, type TextVariant } from '@/theme/textStyles';
import { useColors, useWords } from './Appearance';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** The children are one string of the user's own, which reads in its own direction. */
  typed?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, typed, style, ...props }: Props): ReactElement {
  const colors = useColors();
  const { rightToLeft } = useWords();
  const direction = (typed && directionOf(String(props.children))) || (rightToLeft ? 'rtl' : 'ltr');
  const textAlign = centered ? 'center' : startAlignment(rightToLeft);
  const set = styleFor(`${variant} ${direction} ${textAlign}`, () => ({
    ...textStyle(variant, direction === 'rtl'),
    textAlign,
    writingDirection: direction,
  }));
  return (
    <NativeText
      {...props}
      {...{ dir: direction }}
      maxFontSizeMultiplier={mostScaleOf(variant)}
      style={[set, painted('color', colors[tone]), style]}
    />
  );
}

interface SpanProps {
  tone?: Tone;
  strong?: boolean;
  children: ReactNode;
}

/** A run of another colour or weight inside a `Text`. */
export function Span({ tone, strong, children }: SpanProps): ReactElement {
  const colors = useColors();
  return <NativeText style={[tone && painted('color', colors[tone]), strong && styles.strong]}>{children}</NativeText>;
}

const styles = StyleSheet.create({ strong: { fontFamily: FONTS.strong } });
