import type { ReactElement } from 'react';
import { Pressable, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { FONT_BOX } from '../android/look';

type Sides = Record<'top' | 'right' | 'bottom' | 'left', number>;
type Length = number | 'match_parent';

/** What the widget library sends to Android, as far as this app's widgets use it. */
export interface NativeNode {
  type: string;
  children?: NativeNode[];
  props: Partial<{
    width: Length;
    height: Length;
    weight: number;
    orientation: 'VERTICAL' | 'HORIZONTAL';
    gravity: number;
    margin: Sides;
    padding: Sides;
    backgroundColor: string;
    borderRadius: { topLeft: number };
    svgString: string;
    text: string;
    maxLines: number;
    clickAction: string;
    clickActionData: Record<string, string>;
    accessibilityLabel: string;
  }> &
    Pick<TextStyle, 'fontSize' | 'fontFamily' | 'color' | 'textAlign' | 'lineHeight'>;
}

/** Android's gravity has three bits for each axis. */
const alignment = (bits: number): 'center' | 'flex-end' | 'flex-start' =>
  (bits & 7) === 1 ? 'center' : (bits & 7) === 5 ? 'flex-end' : 'flex-start';

function boxOf({ props }: NativeNode): TextStyle & ViewStyle {
  const { width, height, weight = 0, margin, padding, gravity = 0 } = props;
  const across = props.orientation === 'HORIZONTAL';
  const horizontal = alignment(gravity);
  const vertical = alignment(gravity >> 4);
  return {
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    maxWidth: '100%',
    flexGrow: weight,
    flexShrink: weight,
    flexDirection: across ? 'row' : 'column',
    justifyContent: across ? horizontal : vertical,
    alignItems: across ? vertical : horizontal,
    marginTop: margin?.top,
    marginBottom: margin?.bottom,
    paddingTop: padding?.top,
    paddingBottom: padding?.bottom,
    paddingHorizontal: padding?.left,
    backgroundColor: props.backgroundColor,
    borderRadius: props.borderRadius?.topLeft,
  };
}

interface Props {
  node: NativeNode;
  onClick(action: string, data: Record<string, string>): void;
}

/** Imitates Android's LinearLayout with flexbox. It is close, but only a phone shows the real thing. */
export function DrawnTree({ node, onClick }: Props): ReactElement {
  const { svgString, text, maxLines, fontSize = 0, fontFamily, color, textAlign } = node.props;
  const { clickAction, clickActionData = {}, accessibilityLabel } = node.props;
  const box = boxOf(node);
  if (svgString) return <SvgXml xml={svgString} width={Number(box.width)} height={Number(box.height)} />;
  if (text !== undefined) {
    // Android puts a line height only between lines, and keeps the typeface's whole box around them.
    const { lineHeight = fontSize * FONT_BOX } = node.props;
    const spare = (fontSize * FONT_BOX - lineHeight) / 2;
    const font = { fontSize, fontFamily, color, textAlign, lineHeight };
    const margins = {
      marginTop: (node.props.margin?.top ?? 0) + spare,
      marginBottom: (node.props.margin?.bottom ?? 0) + spare,
    };
    return (
      <Text allowFontScaling={false} numberOfLines={maxLines} style={[box, font, margins]}>
        {text.replace(/^ | $/g, '\u00a0')}
      </Text>
    );
  }
  const children = node.children?.map((child, index) => <DrawnTree key={index} node={child} onClick={onClick} />);
  if (!clickAction) return <View style={box}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onClick(clickAction, clickActionData)}
      style={box}
    >
      {children}
    </Pressable>
  );
}
