import type { Day } from '../time/days';
import { dueDay } from '../time/due';
import { dueBefore, dueBetween } from '../time/dueRanges';
import type { Item } from '../records/types';
import { countsFrom, ringsFor } from '../today/rings';
import type { Page, Scope } from './snapshotFormat';

export const SNAPSHOT_DAYS = 14;

/** Of each list: what the largest widget shows, and as many again to take the place of ticked rows. */
const ROWS_KEPT = 16;

/** Latest due day first, and in ledger order within a day. */
function mostRecentFirst(late: readonly Item[]): Item[] {
  let rows: Item[] = [];
  while (rows.length < ROWS_KEPT) {
    const due = late.at(-1 - rows.length)?.dueAt;
    if (!due) break;
    rows = rows.concat(dueBetween(late, dueDay(due), dueDay(due)));
  }
  return rows.slice(0, ROWS_KEPT);
}

function pageOf(open: readonly Item[], done: readonly Item[], day: Day): Page<Item> {
  const [late, today] = [dueBefore(open, day), dueBetween(open, day, day)];
  const dueCount = late.length + today.length;

  // Late items only add to their own ledger's ring, so they are counted without reading their dates again.
  const rings = ringsFor(today, done, day);
  const lateOwed = late.reduce((count, { direction }) => (direction === 'i_owe' ? count + 1 : count), 0);
  rings.iOwe.total += lateOwed;
  rings.owedToMe.total += late.length - lateOwed;

  return {
    openCount: open.length,
    todayCount: today.length,
    lateCount: late.length,
    rings,
    late: mostRecentFirst(late),
    today: today.slice(0, ROWS_KEPT),
    later: open.slice(dueCount, dueCount + ROWS_KEPT),
  };
}

/** Gives a way to work out any scope's page for `firstDay` or later. `open` is in ledger order. */
export function pagesFrom(
  open: readonly Item[],
  done: readonly Item[],
  firstDay: Day,
): (scope: Scope, day: Day) => Page<Item> {
  const both = { open, done: done.filter(countsFrom(firstDay)) };
  const only = (scope: Scope): typeof both => ({
    open: both.open.filter(({ direction }) => direction === scope),
    done: both.done.filter(({ direction }) => direction === scope),
  });
  const scopes = { both, i_owe: only('i_owe'), owed_to_me: only('owed_to_me') };
  return (scope, day) => pageOf(scopes[scope].open, scopes[scope].done, day);
}

/** One late item leads, so that old late items never crowd out today. */
export const inWidgetOrder = <Row>({ late, today, later }: Pick<Page<Row>, 'late' | 'today' | 'later'>): Row[] => [
  ...late.slice(0, 1),
  ...today,
  ...late.slice(1),
  ...later,
];
