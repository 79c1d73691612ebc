import { and, eq } from 'drizzle-orm';
import type { Outcome } from '@/domain/personRecord';
import type { Item } from '@/domain/records';
import type { Db } from './database';
import { items } from './tables/ledger';

export type DirectedOutcome = Outcome & Pick<Item, 'direction'>;

/** A person's done items, read from the index alone. */
export const findOutcomes = (db: Db, personId: string): Promise<DirectedOutcome[]> =>
  db
    .select({ direction: items.direction, dueAt: items.dueAt, completedAt: items.completedAt })
    .from(items)
    .where(and(eq(items.personId, personId), eq(items.status, 'done')));

export async function findItemIdsOf(db: Db, personId: string): Promise<string[]> {
  const rows = await db.select({ id: items.id }).from(items).where(eq(items.personId, personId));
  return rows.map(({ id }) => id);
}
