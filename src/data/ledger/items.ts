import { and, desc, eq, gte, or } from 'drizzle-orm';
import { addDays, startOfDay, type Day } from '@/domain/time/days';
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

export const findPostponements = (db: Db, itemIds: readonly string[]): Promise<Postponement[]> =>
  selectRecords(db, 'postponement', { where: among(postponements.itemId, itemIds), orderBy: [desc(postponements.at)] });
