import { byId, groupBy, remembering } from '../common/collections';
import { mergedInLedgerOrder } from '../ledger/sections';
import type { Item } from '../records/types';
import { comingTurns } from '../repeats/series';
import type { TurnItem } from '../repeats/types';
import type { Day } from '../time/days';
import type { Outlook } from './outlook';

/** The promises that a plan speaks of: the open ones, and the turns that will follow them within its days. */
export interface Agenda {
  /** In ledger order. */
  open: readonly Item[];
  /** The coming turns of each open turn, in order, by that turn's id. */
  laterTurns: ReadonlyMap<string, readonly TurnItem[]>;
  /** Both kinds, by id. */
  items: ReadonlyMap<string, Item>;
  /** The open items and the turns of `day`, in ledger order. */
  on(day: Day): readonly Item[];
}

export function agendaFor(open: readonly Item[], { today, lastDay, settings }: Outlook): Agenda {
  const laterTurns = new Map<string, TurnItem[]>();
  const items = byId(open);
  const coming: TurnItem[] = [];
  for (const item of open) {
    if (!item.turn) continue;
    // A turn that was snoozed from its alert is open already.
    const turns = comingTurns(item, today, lastDay, settings).filter(
      ({ id, turn }) => turn.day >= today && !items.has(id),
    );
    laterTurns.set(item.id, turns);
    for (const turn of turns) items.set(turn.id, turn);
    coming.push(...turns);
  }
  const turnsByDay = groupBy(coming, ({ turn }) => turn.day);
  const on = remembering((day: Day) => {
    const turns = turnsByDay.get(day);
    return turns ? mergedInLedgerOrder(open, turns) : open;
  });
  return { open, laterTurns, items, on };
}
