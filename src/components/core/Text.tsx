import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { directionOf } from '@/domain/common/text';
import { startAlignment } from '@/platform/display/adapter';
import type { Tone } from '@/theme/colors';
import { FONTS } from '@/theme/fonts';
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
  return (
    <NativeText
      {...props}
      {...{ dir: direction }}
      maxFontSizeMultiplier={mostScaleOf(variant)}
      style={[
        textStyle(variant, direction === 'rtl'),
        {
          color: colors[tone],
          textAlign: centered ? 'center' : startAlignment(rightToLeft),
          writingDirection: direction,
        },
        style,
      ]}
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
  return (
    <NativeText style={[tone && { color: colors[tone] }, strong && { fontFamily: FONTS.strong }]}>
      {children}
    </NativeText>
  );
}
