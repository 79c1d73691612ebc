import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUT_OF_SIGHT } from '@/platform/display/adapter';

/** One of several that fill the same room. Those not on show keep their layout, so that showing them costs little. */
export const Layer = ({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement => (
  <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.hidden]}>
    {children}
  </View>
);

const styles = StyleSheet.create({ hidden: OUT_OF_SIGHT });
