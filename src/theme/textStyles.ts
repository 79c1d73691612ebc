import type { TextStyle } from 'react-native';
import { FONT_MULTIPLIER } from '@/platform/display/adapter';
import { FONTS } from './fonts';

// Large type grows less than body text, as it does in the phones' own apps.
const VARIANTS = {
  display: { size: 32, font: 'heading', mostScale: 1.25 },
  title: { size: 22, font: 'heading', mostScale: 1.5 },
  heading: { size: 17, font: 'heading' },
  figure: { size: 22, font: 'strong', mostScale: 1.6 },
  large: { size: 21, font: 'regular', mostScale: 1.6 },
  strong: { size: 16, font: 'strong' },
  body: { size: 16, font: 'regular' },
  label: { size: 14, font: 'strong' },
  caption: { size: 14, font: 'regular' },
  disc: { size: 15, font: 'strong', mostScale: 1.4 },
  tab: { size: 12, font: 'regular', mostScale: 1.15 },
} as const satisfies Record<string, Variant>;

interface Variant {
  size: number;
  font: keyof typeof FONTS;
  mostScale?: number;
}

export type TextVariant = keyof typeof VARIANTS;

export const TEXT_VARIANTS = Object.keys(VARIANTS) as TextVariant[];

export const mostScaleOf = (variant: TextVariant): number | undefined => (VARIANTS[variant] as Variant).mostScale;

/** Raleway has no Arabic letters, so Arabic headings take the body family. */
export function textStyle(variant: TextVariant, arabic: boolean): TextStyle {
  const { size, font } = VARIANTS[variant];
  const fontSize = size * Math.min(FONT_MULTIPLIER, mostScaleOf(variant) ?? Infinity);
  if (font === 'heading' && !arabic) {
    const lineHeight = Math.round(fontSize * 1.25);
    return { fontFamily: FONTS.heading, fontSize, lineHeight, letterSpacing: -size / 64, fontVariant: ['lining-nums'] };
  }
  return { fontFamily: FONTS[font === 'heading' ? 'strong' : font], fontSize, lineHeight: Math.round(fontSize * 1.5) };
}
