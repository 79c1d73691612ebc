import { and, desc, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import { addDays, startOfDay, type Day, type Instant } from '@/domain/time/days';
import type { Item, Postponement } from '@/domain/records/types';
import { among } from '../database/bulk';
import type { Db } from '../database/open';
import { selectRecords } from '../records/storage';
import { items, postponements } from '../tables/ledger';

const isDone = eq(items.status, 'done');

export const findOpenItems = (db: Db): Promise<Item[]> =>
  selectRecords(db, 'item', { where: eq(items.status, 'open') });

/** Done items that were completed or due on `day` or later. It may add a day more, as timed dates are kept in UTC. */
export const findDoneSince = (db: Db, day: Day): Promise<Item[]> =>
  selectRecords(db, 'item', {
    where: or(and(isDone, gte(items.completedAt, startOfDay(day))), and(isDone, gte(items.dueAt, addDays(day, -1)))),
  });

export interface HistoryQuery {
  /** Each search term, with the people whose names hold it. */
  terms: { text: string; personIds: string[] }[];
  personId?: string;
  /** The last item of the page before. */
  after?: Item;
  limit: number;
}

export const closedAt = (item: Item): Instant => item.completedAt ?? item.cancelledAt ?? item.updatedAt;

/** Done and cancelled items, the latest closed first. */
export function findHistory(db: Db, { terms, personId, after, limit }: HistoryQuery): Promise<Item[]> {
  const closing = sql`coalesce(${items.completedAt}, ${items.cancelledAt}, ${items.updatedAt})`;
  const holdsTerm = terms.map(({ text, personIds }): SQL | undefined =>
    or(sql`instr(${items.searchText}, ${text})`, among(items.personId, personIds)),
  );
  return selectRecords(db, 'item', {
    where: and(
      // A literal, so that SQLite can pick the partial index.
      sql`${items.status} != 'open'`,
      personId === undefined ? undefined : eq(items.personId, personId),
      after && sql`${closing} <= ${closedAt(after)} AND (${closing}, ${items.id}) < (${closedAt(after)}, ${after.id})`,
      ...holdsTerm,
    ),
    orderBy: [desc(closing), desc(items.id)],
    limit,
  });
}

export const findPostponements = (db: Db, itemIds: readonly string[]): Promise<Postponement[]> =>
  selectRecords(db, 'postponement', { where: among(postponements.itemId, itemIds), orderBy: [desc(postponements.at)] });
