import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { useColors, useWords } from './Appearance';

export type Glyph = LucideIcon;

interface Props {
  /** Import each one alone, from `lucide-react-native/icons/…`. */
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  /** It points along the line of text, so Arabic mirrors it. */
  directional?: boolean;
}

export function Icon({ glyph: Drawing, size = 20, tone = 'muted', directional }: Props): ReactElement {
  const color = useColors()[tone];
  const { rightToLeft } = useWords();
  if (!directional || !rightToLeft) return <Drawing aria-hidden size={size} color={color} style={styles.icon} />;
  return (
    <View aria-hidden style={styles.mirrored}>
      <Drawing size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 }, mirrored: { transform: [{ scaleX: -1 }] } });
