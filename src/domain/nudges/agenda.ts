import { byId, groupBy, remembering } from '../common/collections';
import { inLedgerOrder } from '../ledger/sections';
import type { Settings } from '../records/settings';
import type { Item } from '../records/types';
import { comingTurns } from '../repeats/series';
import type { TurnItem } from '../repeats/types';
import type { Day } from '../time/days';
import { dueBefore, dueBetween } from '../time/dueRanges';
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

const known = new WeakMap<Item, { today: Day; settings: Settings; turns: TurnItem[] }>();

/** Worked out again only when the item, the day or the settings change. A change of zone loads every item anew. */
function turnsAhead(item: Item, { today, lastDay, settings }: Outlook): TurnItem[] {
  const before = known.get(item);
  if (before?.today === today && before.settings === settings) return before.turns;
  const turns = comingTurns(item, today, lastDay, settings).filter(({ turn }) => turn.day >= today);
  known.set(item, { today, settings, turns });
  return turns;
}

export function agendaFor(open: readonly Item[], outlook: Outlook): Agenda {
  const laterTurns = new Map<string, TurnItem[]>();
  const items = byId(open);
  const coming: TurnItem[] = [];
  for (const item of open) {
    if (!item.turn) continue;
    // A turn that was snoozed from its alert is open already.
    const turns = turnsAhead(item, outlook).filter(({ id }) => !items.has(id));
    laterTurns.set(item.id, turns);
    for (const turn of turns) items.set(turn.id, turn);
    coming.push(...turns);
  }
  const turnsByDay = groupBy(coming, ({ turn }) => turn.day);
  const on = remembering((day: Day) => {
    const turns = turnsByDay.get(day);
    if (!turns) return open;
    const [late, due] = [dueBefore(open, day), dueBetween(open, day, day)];
    return late.concat(inLedgerOrder(due.concat(turns)), open.slice(late.length + due.length));
  });
  return { open, laterTurns, items, on };
}
