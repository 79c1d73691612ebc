import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClosingUp } from '@/components/motion/ClosingUp';
import { useMotionReady } from '@/components/motion/readiness';
import type { Item } from '@/domain/records/types';
import { ItemRow } from './ItemRow';

/** A picture of a row that was just finished: its tick shows, and then the list closes over it. */
export function LeavingRow({ item }: { item: Item }): ReactElement {
  const picture = (
    <View aria-hidden style={styles.inert}>
      <ItemRow item={item} ticked />
    </View>
  );
  return useMotionReady() ? <ClosingUp key={item.id}>{picture}</ClosingUp> : picture;
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'box-only' } });
