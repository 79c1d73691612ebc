import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { mergedInLedgerOrder } from '@/domain/ledger/sections';
import { editsOf } from '@/domain/records/kinds';
import type { Item } from '@/domain/records/types';
import { core } from '@/services/core/live';
import { CLOSE_UP_MS, TICK_SHOWN_MS } from '@/theme/metrics';

/** The animation starts a few frames after the change. */
const STAY_MS = TICK_SHOWN_MS + CLOSE_UP_MS + 80;

/** Promises that were just ticked off on this screen, as they were when open, until their rows are gone. In ledger order. */
export function useLeaving(): readonly Item[] {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<readonly Item[]>([]);
  useEffect(() => {
    const drop = (gone: (item: Item) => boolean): void =>
      setLeaving((items) => (items.some(gone) ? items.filter((item) => !gone(item)) : items));
    return core.listen((news) => {
      if (news.type !== 'records' || !navigation.isFocused()) return;
      const edits = editsOf('item', news.edits);
      drop(({ id }) => edits.some((edit) => edit.id === id));
      const finished = edits.filter(({ before, after }) => before?.status === 'open' && after?.status === 'done');
      const item = news.origin === 'app' && finished.length === 1 && finished[0]?.before;
      if (!item) return;
      setLeaving((items) => mergedInLedgerOrder(items, [item]));
      setTimeout(() => drop((each) => each === item), STAY_MS);
    });
  }, [navigation]);
  return leaving;
}

/** The count for a section's title. The last row to leave takes its title with it, which never says 0. */
export const countStaying = (rows: readonly Item[], leaving: readonly Item[]): number =>
  Math.max(1, rows.length - leaving.filter((item) => rows.includes(item)).length);
