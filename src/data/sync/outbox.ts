import { and, eq, sql } from 'drizzle-orm';
import type { RecordKind } from '@/domain/records/kinds';
import { among } from '../database/bulk';
import type { Db } from '../database/open';
import { syncOutbox } from '../tables/sync';

export type Queued = typeof syncOutbox.$inferSelect;

/** A record that already waits keeps its entry, as the version that this replaces was never sent. */
export async function queueForSync(db: Db, entries: readonly Queued[]): Promise<void> {
  if (!entries.length) return;
  const cells = sql`value ->> 'kind', value ->> 'id', value ->> 'replaces'`;
  await db.run(sql`INSERT OR IGNORE INTO ${syncOutbox} SELECT ${cells} FROM json_each(${JSON.stringify(entries)})`);
}

export const findQueued = (db: Db): Promise<Queued[]> => db.select().from(syncOutbox);

export async function dequeue(db: Db, kind: RecordKind, ids: readonly string[]): Promise<void> {
  if (ids.length) await db.delete(syncOutbox).where(and(eq(syncOutbox.kind, kind), among(syncOutbox.id, ids)));
}
