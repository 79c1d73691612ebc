import { and, eq, lte } from 'drizzle-orm';
import type { Instant } from '@/domain/time/days';
import type { Nudge } from '@/domain/nudges/records';
import { among, upsertRows } from '../database/bulk';
import type { Db } from '../database/open';
import { nudges } from '../tables/nudges';

export const findNudges = (db: Db): Promise<Nudge[]> => db.select().from(nudges);

export const storeNudges = (db: Db, changed: readonly Nudge[]): Promise<void> => upsertRows(db, nudges, changed);

export async function removeNudges(db: Db, ids: readonly string[]): Promise<void> {
  await db.delete(nudges).where(among(nudges.id, ids));
}

/** The user answered the item's nudges that had come by `at`. */
export async function markActed(db: Db, itemId: string, at: Instant): Promise<void> {
  await db
    .update(nudges)
    .set({ state: 'acted' })
    .where(and(eq(nudges.itemId, itemId), lte(nudges.fireAt, at)));
}
