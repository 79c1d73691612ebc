import { startOfDay, type Day } from '../days';
import { dueDay } from '../due';
import type { Item } from '../records';
import { ringsFor } from '../rings';
import type { Page, Scope } from './snapshotFormat';

export const SNAPSHOT_DAYS = 14;

/** Of each list: what the largest widget shows, and as many again to take the place of ticked rows. */
export const ROWS_KEPT = 16;

/** An item whose `dueAt` is cut down to its day, so that 14 days of comparing never read a time again. */
type DayItem = Item & { whole: Item };

function countWhile(open: readonly DayItem[], holds: (due: Day) => boolean): number {
  const end = open.findIndex(({ dueAt }) => dueAt === null || !holds(dueAt));
  return end < 0 ? open.length : end;
}

function mostRecentFirst(late: readonly DayItem[]): DayItem[] {
  const rows: DayItem[] = [];
  for (let end = late.length; end > 0 && rows.length < ROWS_KEPT;) {
    let start = end - 1;
    while (start > 0 && late[start - 1]?.dueAt === late[end - 1]?.dueAt) start -= 1;
    rows.push(...late.slice(start, Math.min(end, start + ROWS_KEPT)));
    end = start;
  }
  return rows;
}

function pageOf(open: readonly DayItem[], done: readonly Item[], day: Day): Page<Item> {
  const lateCount = countWhile(open, (due) => due < day);
  const dueCount = countWhile(open, (due) => due <= day);
  const [late, today] = [open.slice(0, lateCount), open.slice(lateCount, dueCount)];
  const kept = (items: readonly DayItem[]): Item[] => items.slice(0, ROWS_KEPT).map(({ whole }) => whole);
  return {
    openCount: open.length,
    todayCount: today.length,
    lateCount,
    rings: ringsFor(open.slice(0, dueCount), done, day),
    late: kept(mostRecentFirst(late)),
    today: kept(today),
    later: kept(open.slice(dueCount, dueCount + ROWS_KEPT)),
  };
}

/** Gives a way to work out any scope's page for `firstDay` or later. `open` is in ledger order. */
export function pagesFrom(
  open: readonly Item[],
  done: readonly Item[],
  firstDay: Day,
): (scope: Scope, day: Day) => Page<Item> {
  const byDay = (whole: Item): DayItem => ({ ...whole, dueAt: whole.dueAt && dueDay(whole.dueAt), whole });
  const start = startOfDay(firstDay);
  const stillCounts = ({ dueAt, completedAt }: Item): boolean =>
    (dueAt ?? '') >= firstDay || (completedAt ?? 0) >= start;
  const both = { open: open.map(byDay), done: done.map(byDay).filter(stillCounts) };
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
