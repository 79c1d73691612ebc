import { and, asc, desc, eq, exists, inArray } from 'drizzle-orm';
import type { FollowUp } from '@/domain/records/types';
import { among } from '../database/bulk';
import type { Db } from '../database/open';
import { selectRecords } from '../records/storage';
import { followUps, items } from '../tables/ledger';

const OLDEST_FIRST = [asc(followUps.at), asc(followUps.id)];

export const findFollowUps = (db: Db, itemIds: readonly string[]): Promise<FollowUp[]> =>
  selectRecords(db, 'followUp', { where: among(followUps.itemId, itemIds), orderBy: OLDEST_FIRST });

/** By item id, for the open items. */
export async function findLatestFollowUps(db: Db): Promise<Map<string, FollowUp>> {
  const open = db.select({ id: items.id }).from(items).where(eq(items.status, 'open'));
  const found = await selectRecords(db, 'followUp', { where: inArray(followUps.itemId, open), orderBy: OLDEST_FIRST });
  return new Map(found.map((followUp) => [followUp.itemId, followUp]));
}

export async function findLastFollowUpWith(db: Db, personId: string): Promise<FollowUp | undefined> {
  const theirs = db
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.id, followUps.itemId), eq(items.personId, personId)));
  const [last] = await selectRecords(db, 'followUp', {
    where: exists(theirs),
    orderBy: [desc(followUps.at)],
    limit: 1,
  });
  return last;
}
