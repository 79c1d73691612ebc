import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors } from './Appearance';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface. */
export function Card({ children, style }: Props): ReactElement {
  return <View style={[styles.card, painted('backgroundColor', useColors().card), style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card },
});
