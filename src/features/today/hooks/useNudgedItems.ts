import { useParams } from '@/components/layout/useParams';
import type { Item } from '@/domain/records/types';
import { readTurnId } from '@/domain/repeats/turnIds';
import { dueBy } from '@/domain/time/dueRanges';
import { useCore } from '@/hooks/useCore';
import { useTodaysChanges } from './useTodaysChanges';

/** Any app can open the link, so a list that cannot be read is an empty one. */
function idsIn(json = '[]'): string[] {
  try {
    return (JSON.parse(json) as unknown[]).map(String);
  } catch {
    return [];
  }
}

/** What a group alert still asks about, in ledger order: open, and not put off today to a later day. */
export function useNudgedItems(): Item[] {
  const ids = idsIn(useParams<'Nudged'>()?.ids);
  const open = useCore((state) => state.open);
  const today = useCore((state) => state.today);
  const putOff = new Set(useTodaysChanges()?.map(({ postponed, itemId }) => postponed && itemId));
  const named = new Set(ids);
  // An alert can name a turn that is not open yet. Its series' open one stands for it.
  const turns = ids.flatMap((id) => readTurnId(id) ?? []);
  const isNamed = ({ id, turn }: Item): boolean =>
    named.has(id) || turns.some(({ seriesId, day }) => turn?.seriesId === seriesId && turn.day <= day);
  const dueByToday = dueBy(open, today).length;
  return open.filter((item, index) => isNamed(item) && (index < dueByToday || !putOff.has(item.id)));
}
