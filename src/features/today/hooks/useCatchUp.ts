import { useState } from 'react';
import { briefFor } from '@/domain/today/brief';
import { idsOf } from '@/domain/common/collections';
import type { Item } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';

export interface CatchUp {
  late: Item[];
  /** Only those that are still late. */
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
  const { late } = briefFor(open, today);
  const lateIds = idsOf(late);
  const chosen = new Set(lateIds.filter((id) => ticked.has(id)));
  return {
    late,
    chosen,
    toggle: (id) => setTicked((ids) => new Set(ids.has(id) ? [...ids].filter((each) => each !== id) : [...ids, id])),
    toggleAll: () => setTicked(new Set(chosen.size === late.length ? [] : lateIds)),
    async apply(change) {
      if (await change([...chosen])) setTicked(new Set());
    },
  };
}
