import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

type Style = TextStyle & ViewStyle;

const made = new Map<string, Style>();

/** A style that depends on the theme, made once for each `key`. A new object on each draw would be worked out anew. */
export function styleFor(key: string, make: () => TextStyle): Style {
  const style = made.get(key) ?? (StyleSheet.create({ style: make() }).style as Style);
  made.set(key, style);
  return style;
}

export const painted = (part: 'color' | 'backgroundColor' | 'borderColor', color: string): Style =>
  styleFor(part + color, () => ({ [part]: color }));
