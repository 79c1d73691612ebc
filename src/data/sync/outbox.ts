import { and, eq } from 'drizzle-orm';
import type { Edit, RecordKind } from '@/domain/records/kinds';
import { among, upsertRows } from '../database/bulk';
import type { Db } from '../database/open';
import { syncOutbox } from '../tables/sync';

export const queueForSync = (db: Db, edits: readonly Pick<Edit, 'kind' | 'id'>[]): Promise<void> =>
  upsertRows(db, syncOutbox, edits);

export const findQueued = (db: Db): Promise<Pick<Edit, 'kind' | 'id'>[]> => db.select().from(syncOutbox);

export async function dequeue(db: Db, kind: RecordKind, ids: readonly string[]): Promise<void> {
  await db.delete(syncOutbox).where(and(eq(syncOutbox.kind, kind), among(syncOutbox.id, ids)));
}
