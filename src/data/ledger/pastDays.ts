import { and, between, count, eq, gte, or, type SQL } from 'drizzle-orm';
import { addDays, endOfDay, startOfDay, type Day } from '@/domain/time/days';
import type { Move } from '@/domain/today/dayView';
import type { Item } from '@/domain/records/types';
import type { Db } from '../database/open';
import { selectRecords } from '../records/storage';
import { items, postponements } from '../tables/ledger';

// Each reads one stretch of an index, so older history costs nothing. Both days of a period are included.

const isDone = eq(items.status, 'done');

const completedBetween = (first: Day, last: Day): SQL | undefined =>
  and(isDone, between(items.completedAt, startOfDay(first), endOfDay(last)));

export async function countDoneBetween(db: Db, first: Day, last: Day): Promise<number> {
  const [row] = await db.select({ done: count() }).from(items).where(completedBetween(first, last));
  return row?.done ?? 0;
}

/** Done items that were completed or due in the period. It may add a day at each end, as timed dates are kept in UTC. */
export const findDoneAround = (db: Db, first: Day, last: Day): Promise<Item[]> =>
  selectRecords(db, 'item', {
    where: or(completedBetween(first, last), and(isDone, between(items.dueAt, addDays(first, -1), addDays(last, 2)))),
  });

export const findMovesSince = (db: Db, day: Day): Promise<Move[]> =>
  db
    .select({ itemId: postponements.itemId, fromDueAt: postponements.fromDueAt })
    .from(postponements)
    .where(gte(postponements.at, startOfDay(day)));
