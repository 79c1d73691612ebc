'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import type { Hue, Tone } from '@/theme/colors';
import { FONTS } from '@/theme/fonts';
import { radius, space } from '@/theme/metrics';
import { FONT_BOX, LINE, type Look } from './look';

type Child = ReactElement | ReactElement[] | false;

interface BoxProps extends ClickActionProps {
  look: Look;
  style?: FlexWidgetStyle;
  children: Child | Child[];
}

export const opens = (uri: string, accessibilityLabel: string): ClickActionProps => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
  accessibilityLabel,
});

/** Takes the width that the others in its row leave. */
export const FILL: FlexWidgetStyle = { width: 0, flex: 1 };

/** A row. The library always lays out from the left, so Arabic is mirrored here. */
export function Across({ look, style, children, ...click }: BoxProps): ReactElement {
  const { rightToLeft } = look.snapshot;
  const parts = [children].flat(2);
  const justifyContent = rightToLeft ? 'flex-end' : 'flex-start';
  return (
    <FlexWidget {...click} style={{ flexDirection: 'row', alignItems: 'center', justifyContent, ...style }}>
      {rightToLeft ? parts.reverse() : parts}
    </FlexWidget>
  );
}

/** A column, aligned to the side where reading starts. */
export function Down({ look, style, children, ...click }: BoxProps): ReactElement {
  return (
    <FlexWidget {...click} style={{ alignItems: look.snapshot.rightToLeft ? 'flex-end' : 'flex-start', ...style }}>
      {children}
    </FlexWidget>
  );
}

export function Surface({ look, style, ...box }: BoxProps): ReactElement {
  const backgroundColor = look.colors.card as HexColor;
  return (
    <Down
      {...box}
      look={look}
      style={{ width: 'match_parent', height: 'match_parent', borderRadius: radius.card, backgroundColor, ...style }}
    />
  );
}

export const Gap = ({ size }: { size: number }): ReactElement => <FlexWidget style={{ width: size, height: size }} />;

export const Picture = ({ svg, size }: { svg: string; size: number }): ReactElement => (
  <SvgWidget svg={svg} style={{ width: size, height: size }} />
);

interface LabelProps {
  look: Look;
  text: string;
  size: number;
  tone?: Tone;
  strong?: boolean;
  lines?: number;
  /** Of more than one line. */
  align?: 'left' | 'center' | 'right';
  /** The row trims its own height, with `trimmed`. A row that fitted trimmed text would clip Arabic letters. */
  inRow?: boolean;
}

/** Takes the typeface's spare height off a line in a column. */
export const trimmed = (look: Look, size: number): FlexWidgetStyle => ({
  marginVertical: (size * look.textScale * (LINE - FONT_BOX)) / 2,
});

export function Label({
  look,
  text,
  size,
  tone = 'text',
  strong,
  lines = 1,
  align = 'center',
  inRow,
}: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: size * look.textScale,
        fontFamily: strong ? FONTS.strong : FONTS.regular,
        color: look.colors[tone] as HexColor,
        ...(!inRow && trimmed(look, size)),
        ...(lines > 1 && { textAlign: align, lineHeight: size * look.textScale * LINE }),
      }}
    />
  );
}

interface ParagraphProps extends LabelProps {
  click: ClickActionProps;
  height: number;
  /** Where a shorter text sits. */
  place: 'center' | 'flex-end';
}

/** As many lines as fit in `height`, from the side where reading starts. */
export function Paragraph({ click, height, place, ...words }: ParagraphProps): ReactElement {
  const { look, size } = words;
  const lines = Math.max(1, Math.floor(height / (size * look.textScale * LINE)));
  return (
    <Down
      look={look}
      {...click}
      style={{ width: 'match_parent', height, justifyContent: place, paddingHorizontal: space.md }}
    >
      <Label {...words} lines={lines} align={look.snapshot.rightToLeft ? 'right' : 'left'} />
    </Down>
  );
}

/** In a row that is too narrow, this part is cut short and the others stay whole. */
export const Shrinking = (words: LabelProps): ReactElement => (
  <FlexWidget style={{ flex: 1 }}>
    <Label {...words} inRow />
  </FlexWidget>
);

export function Pill({ look, text, hue }: { look: Look; text: string; hue: Hue }): ReactElement {
  const backgroundColor = look.colors[`${hue}Soft`] as HexColor;
  return (
    <FlexWidget style={{ paddingHorizontal: 9, paddingVertical: 1, borderRadius: 14, backgroundColor }}>
      <Label look={look} text={text} size={12} tone={hue} strong inRow />
    </FlexWidget>
  );
}
