import { and, between, eq, gte, inArray, sql } from 'drizzle-orm';
import { postponementAsChange, type Change } from '@/domain/history/trail';
import { STATUSES, type Item } from '@/domain/records/types';
import { addDays, endOfDay, startOfDay, type Day } from '@/domain/time/days';
import type { Db } from '../database/open';
import { selectRecords } from '../records/storage';
import { items, pastStates, postponements } from '../tables/ledger';

// Each reads one stretch of an index, so older history costs nothing. Both days of a period are included.

export async function countDoneIn(db: Db, periods: readonly [first: Day, last: Day][]): Promise<number[]> {
  const bounds = JSON.stringify(periods.map(([first, last]) => [startOfDay(first), endOfDay(last)]));
  const isDone = and(eq(items.status, 'done'), between(items.completedAt, sql`value ->> 0`, sql`value ->> 1`));
  const rows = await db.values<[number]>(
    sql`SELECT (SELECT count(*) FROM ${items} WHERE ${isDone}) FROM json_each(${bounds}) ORDER BY key`,
  );
  return rows.map(([done]) => done);
}

/** Items of any status that are due in the period. It may add a day at each end, as timed dates are kept in UTC. */
export const findDueAround = (db: Db, first: Day, last: Day): Promise<Item[]> =>
  selectRecords(db, 'item', {
    where: and(inArray(items.status, STATUSES), between(items.dueAt, addDays(first, -1), addDays(last, 2))),
  });

export const findClosedSince = (db: Db, day: Day): Promise<Item[]> =>
  selectRecords(db, 'item', {
    // Spelt as the index of closed items is, so that SQLite picks it.
    where: sql`${items.status} != 'open' AND coalesce(${items.completedAt}, ${items.cancelledAt}, ${items.updatedAt}) >= ${startOfDay(day)}`,
  });

export const findPastStatesSince = (db: Db, day: Day): Promise<Change[]> =>
  selectRecords(db, 'pastState', { where: gte(pastStates.at, startOfDay(day)) });

/** Oldest first. Within one millisecond a past state comes before a postponement. */
export async function findChangesSince(db: Db, day: Day): Promise<Change[]> {
  const states = await findPastStatesSince(db, day);
  const moves = await selectRecords(db, 'postponement', { where: gte(postponements.at, startOfDay(day)) });
  const rank = ({ postponed, dueAt }: Change): string => (postponed ? `1${dueAt ?? ''}` : '0');
  return [...states, ...moves.map(postponementAsChange)].sort(
    (a, b) => a.at - b.at || Number(rank(a) > rank(b)) - Number(rank(a) < rank(b)),
  );
}
