import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordKind } from '@/domain/recordKinds';

export const syncOutbox = sqliteTable('sync_outbox', {
  kind: text('kind').$type<RecordKind>().notNull(),
  id: text('id').notNull(),
});
