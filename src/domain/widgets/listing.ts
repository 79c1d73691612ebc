import { groupBy, idsOf } from '../common/collections';
import { inLedgerOrder } from '../ledger/sections';
import type { Item } from '../records/types';
import { comingTurns, isTurn, itemForTurn, nextTurn, passesOverDays } from '../repeats/series';
import type { TurnItem } from '../repeats/types';
import type { Day } from '../time/days';
import { dueDay } from '../time/due';
import type { WorkingWeek } from '../time/workingTime';
import { ROWS_KEPT } from './pages';
import type { Snapshot } from './snapshotFormat';

/** An open turn, and those that follow it. */
export type Turns = [open: TurnItem, ...coming: TurnItem[]];

/** Each series runs one turn past `lastDay`, so that ticking its last turn in the snapshot still leaves the next. */
export function seriesIn(open: readonly Item[], today: Day, lastDay: Day, week: WorkingWeek): Turns[] {
  return open.filter(isTurn).map((item) => {
    const coming = comingTurns(item, today, lastDay, week);
    const beyond = nextTurn((coming.at(-1) ?? item).turn, today, week);
    const inReach = coming.filter(({ turn }, index) => index < ROWS_KEPT || turn.day >= today);
    return [item, ...inReach, ...(beyond ? [itemForTurn(item, beyond)] : [])];
  });
}

export interface Listing extends Pick<Snapshot, 'order' | 'series'> {
  items: Item[];
}

/** The `wanted` items, each with the whole of its series, in both of the orders in which rows are shown. */
export function listingOf(
  wanted: ReadonlySet<string>,
  open: readonly Item[],
  allSeries: readonly Turns[],
  lastDay: Day,
): Listing {
  const series = allSeries.filter((turns) => turns.some(({ id }) => wanted.has(id)));
  const items = inLedgerOrder([...open.filter(({ id, turn }) => !turn && wanted.has(id)), ...series.flat()]);
  const byDay = groupBy(items, ({ dueAt }) => dueAt && dueDay(dueAt));
  // Any item can turn late through a Snooze, even one that had no date.
  const canBeLate = [...byDay].filter(([day]) => !day || day < lastDay);
  return {
    items,
    order: { ahead: idsOf(items), late: canBeLate.reverse().flatMap(([, sameDay]) => idsOf(sameDay)) },
    series: series.map((turns) => ({ passesOverDays: passesOverDays(turns[0].turn.repeat), turnIds: idsOf(turns) })),
  };
}
