import { groupBy } from '../common/collections';
import type { Day } from '../time/days';
import { dueDay } from '../time/due';
import { dueBefore, dueBetween } from '../time/dueRanges';
import { inLedgerOrder } from '../ledger/sections';
import type { Item } from '../records/types';
import { isUrgent } from '../today/priority';
import { countsFrom, ringsFor } from '../today/rings';
import { perScope, type Figures, type Scope } from './snapshotFormat';

export const SNAPSHOT_DAYS = 14;

/** Of each list: what the largest widget shows, and as many again to take the place of ticked rows. */
export const ROWS_KEPT = 16;

/** What one widget needs for one day. */
export interface Page {
  figures: Figures;
  /** The first of the urgent late items, of all late ones, of the day's own and of those after it. */
  kept: Item[];
  /** What the day's brief could start with, even after some ticks, in ledger order. */
  due(): Item[];
}

interface Items {
  /** In ledger order. */
  open: readonly Item[];
  done: readonly Item[];
}

/** Latest due day first, and in ledger order within a day. */
function mostRecent(late: readonly Item[]): Item[] {
  let rows: Item[] = [];
  while (rows.length < ROWS_KEPT) {
    const due = late.at(-1 - rows.length)?.dueAt;
    if (!due) break;
    rows = rows.concat(dueBetween(late, dueDay(due), dueDay(due)));
  }
  return rows.slice(0, ROWS_KEPT);
}

function pageOf({ open, done }: Items, today: readonly Item[], day: Day): Page {
  const late = dueBefore(open, day);
  const dueCount = late.length + dueBetween(open, day, day).length;

  // Late items only add to their own ledger's ring, so they are counted without reading their dates again.
  const rings = ringsFor(today, done, day);
  const lateOwed = late.reduce((count, { direction }) => (direction === 'i_owe' ? count + 1 : count), 0);
  rings.iOwe.total += lateOwed;
  rings.owedToMe.total += late.length - lateOwed;

  const urgent = late.filter(isUrgent);
  const lateKept = [...mostRecent(urgent), ...mostRecent(late)];
  const later = open.slice(dueCount, dueCount + ROWS_KEPT);
  const openCount = late.length + today.length + open.length - dueCount;
  return {
    figures: { openCount, todayCount: today.length, lateCount: late.length, rings },
    kept: [...lateKept, ...today.slice(0, ROWS_KEPT), ...later],
    due() {
      const likely = new Set([...urgent.slice(0, ROWS_KEPT), ...lateKept]);
      return [...late.filter((item) => likely.has(item)), ...today, ...later];
    },
  };
}

/** Gives a way to work out the pages of `firstDay` or later. Each of the `turns` to come counts on its own day alone. */
export function pagesFrom(
  { open, done }: Items,
  turns: readonly Item[],
  firstDay: Day,
): (day: Day) => Record<Scope, Page> {
  const only = (scope: Scope, items: readonly Item[]): readonly Item[] =>
    scope === 'both' ? items : items.filter(({ direction }) => direction === scope);
  const counting = done.filter(countsFrom(firstDay));
  const scopes = perScope((scope) => ({ open: only(scope, open), done: only(scope, counting) }));
  const turnsByDay = groupBy(turns, ({ turn }) => turn?.day);
  return (day) => {
    const today = inLedgerOrder([...dueBetween(open, day, day), ...(turnsByDay.get(day) ?? [])]);
    return perScope((scope) => pageOf(scopes[scope], only(scope, today), day));
  };
}
