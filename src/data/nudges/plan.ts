import { and, between, eq, lte } from 'drizzle-orm';
import { endOfDay, startOfDay, type Day, type Instant } from '@/domain/time/days';
import type { Nudge, StoredBrief } from '@/domain/nudges/records';
import { among, upsertRows } from '../database/bulk';
import type { Db } from '../database/open';
import { postponements } from '../tables/ledger';
import { briefs, nudges } from '../tables/nudges';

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

export const findBriefs = (db: Db): Promise<StoredBrief[]> => db.select().from(briefs).orderBy(briefs.day);

export async function replaceBriefs(db: Db, planned: readonly StoredBrief[]): Promise<void> {
  await db.delete(briefs);
  await upsertRows(db, briefs, planned);
}

/** The ids of the items that were postponed on `day`. */
export async function findPutOff(db: Db, day: Day): Promise<Set<string>> {
  const moves = await db
    .select({ itemId: postponements.itemId })
    .from(postponements)
    .where(between(postponements.at, startOfDay(day), endOfDay(day)));
  return new Set(moves.map(({ itemId }) => itemId));
}
