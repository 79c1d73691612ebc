import { useParams } from '@/components/layout/useParams';
import type { Item } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';

/** Any app can open the link, so a list that cannot be read is an empty one. */
function idsIn(json = '[]'): Set<unknown> {
  try {
    return new Set(JSON.parse(json) as unknown[]);
  } catch {
    return new Set();
  }
}

/** The items of a group alert that are still open, in ledger order. */
export function useNudgedItems(): Item[] {
  const ids = idsIn(useParams<'Nudged'>()?.ids);
  return useCore(({ open }) => open).filter(({ id }) => ids.has(id));
}
