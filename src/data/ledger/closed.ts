import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import type { Direction, Item } from '@/domain/records/types';
import { endOfDay, startOfDay, type Day } from '@/domain/time/days';
import { among } from '../database/bulk';
import type { Db } from '../database/open';
import { selectRecords } from '../records/storage';
import { items } from '../tables/ledger';
import { closing } from './history';

interface ClosedQuery {
  first: Day | null;
  last: Day | null;
  direction: Direction | null;
  /** With none, anyone's. */
  personIds: readonly string[];
  limit: number;
}

/** Items that were done or cancelled in a period, the latest first. It reads one stretch of an index. */
export const findClosed = (db: Db, { first, last, direction, personIds, limit }: ClosedQuery): Promise<Item[]> =>
  selectRecords(db, 'item', {
    where: and(
      sql`${items.status} != 'open'`,
      gte(closing, first ? startOfDay(first) : Number.MIN_SAFE_INTEGER),
      last ? lte(closing, endOfDay(last)) : undefined,
      direction ? eq(items.direction, direction) : undefined,
      personIds.length ? among(items.personId, personIds) : undefined,
    ),
    orderBy: [desc(closing), desc(items.id)],
    limit,
  });
