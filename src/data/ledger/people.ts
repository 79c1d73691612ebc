import { eq } from 'drizzle-orm';
import { idsOf } from '@/domain/common/collections';
import type { Db } from '../database/open';
import { items } from '../tables/ledger';

export async function findItemIdsOf(db: Db, personId: string): Promise<string[]> {
  const rows = await db.select({ id: items.id }).from(items).where(eq(items.personId, personId));
  return idsOf(rows);
}
