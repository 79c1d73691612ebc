import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordKind } from '@/domain/records/kinds';
import type { Version } from '@/domain/records/types';

export const syncOutbox = sqliteTable('sync_outbox', {
  kind: text('kind').$type<RecordKind>().notNull(),
  id: text('id').notNull(),
  /** The version whose file can go once this one is sent. */
  replaces: text('replaces', { mode: 'json' }).$type<Version>(),
});

export const safetyCopy = sqliteTable('safety_copy', {
  savedAt: integer('saved_at').notNull(),
  text: text('text').notNull(),
});
