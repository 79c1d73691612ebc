import { useState } from 'react';
import { useParams } from '@/components/layout/useParams';
import { idsOf } from '@/domain/common/collections';
import type { Item } from '@/domain/records/types';
import { addDays, isRealDay } from '@/domain/time/days';
import { dueBetween, dueBy } from '@/domain/time/dueRanges';
import { useCore } from '@/hooks/useCore';

export interface CatchUp {
  items: Item[];
  /** They are not late yet. */
  ahead: boolean;
  /** Only those that are still listed. */
  chosen: ReadonlySet<string>;
  toggle(id: string): void;
  toggleAll(): void;
  /** Applies one change to all the chosen items. A failure keeps the choice. */
  apply(change: (ids: string[]) => Promise<boolean>): Promise<void>;
}

export function useCatchUp(): CatchUp {
  const open = useCore((state) => state.open);
  const today = useCore((state) => state.today);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  // A link can hold any text.
  const { from = '', to = '' } = useParams<'CatchUp'>() ?? {};
  const last = isRealDay(to) ? to : addDays(today, -1);
  const items = isRealDay(from) ? dueBetween(open, from, last) : dueBy(open, last);
  const listed = idsOf(items);
  const chosen = new Set(listed.filter((id) => ticked.has(id)));
  return {
    items,
    ahead: isRealDay(from) && from > today,
    chosen,
    toggle: (id) => setTicked((ids) => new Set(ids.has(id) ? [...ids].filter((each) => each !== id) : [...ids, id])),
    toggleAll: () => setTicked(new Set(chosen.size === items.length ? [] : listed)),
    async apply(change) {
      if (await change([...chosen])) setTicked(new Set());
    },
  };
}
