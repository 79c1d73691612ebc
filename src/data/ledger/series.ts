import { and, desc, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { isTurn } from '@/domain/repeats/series';
import type { TurnItem } from '@/domain/repeats/types';
import type { Db } from '../database/open';
import { selectRecords } from '../records/storage';
import { items } from '../tables/ledger';

// Both are written as the index has them.
const series = sql`json_extract(${items.turn}, '$.seriesId')`;
const closing = sql`coalesce(${items.completedAt}, ${items.cancelledAt})`;

/** Enough to hold the series' last turn, in whatever order devices closed them. */
const RECENT_TURNS = 20;

const ofSeries = (ids: readonly string[]): SQL | undefined =>
  and(isNotNull(items.turn), sql`${series} IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`);

export const findOpenTurns = async (db: Db, seriesIds: readonly string[]): Promise<TurnItem[]> =>
  (await selectRecords(db, 'item', { where: and(ofSeries(seriesIds), isNull(closing)) })).filter(isTurn);

/** The latest closed first. */
export async function findClosedTurns(db: Db, seriesId: string): Promise<TurnItem[]> {
  const where = and(isNotNull(items.turn), sql`${series} = ${seriesId}`, isNotNull(closing));
  const found = await selectRecords(db, 'item', {
    where,
    orderBy: [desc(closing), desc(items.id)],
    limit: RECENT_TURNS,
  });
  return found.filter(isTurn);
}
