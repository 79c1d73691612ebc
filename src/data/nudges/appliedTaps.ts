import { and, eq, lt } from 'drizzle-orm';
import { HOUR } from '@/domain/time/days';
import type { Item } from '@/domain/records/types';
import type { Db } from '../database/open';
import { taps } from '../tables/nudges';

/** Far longer than a repeat of a tap can take to arrive. */
const REMEMBERED_FOR = 60 * 24 * HOUR;

export const wasApplied = async (db: Db, key: string): Promise<boolean> =>
  (await db.$count(taps, eq(taps.key, key))) > 0;

export const wasFinishedByTap = async (db: Db, { id, completedAt }: Item): Promise<boolean> =>
  completedAt !== null && (await db.$count(taps, and(eq(taps.itemId, id), eq(taps.completedAt, completedAt)))) > 0;

export async function rememberTap(db: Db, tap: typeof taps.$inferSelect): Promise<void> {
  await db.delete(taps).where(lt(taps.appliedAt, tap.appliedAt - REMEMBERED_FOR));
  await db.insert(taps).values(tap);
}
