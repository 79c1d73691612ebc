import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordKind } from '@/domain/records/kinds';

export const syncOutbox = sqliteTable('sync_outbox', {
  kind: text('kind').$type<RecordKind>().notNull(),
  id: text('id').notNull(),
});

/** Items that lost their person through a deletion elsewhere, in case the person is brought back. */
export const unlinkedItems = sqliteTable('unlinked_items', {
  itemId: text('item_id').primaryKey(),
  personId: text('person_id').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const noteDrawings = sqliteTable('note_drawings', {
  noteId: text('note_id').primaryKey(),
  drawings: text('drawings', { mode: 'json' }).$type<Record<string, string>>().notNull(),
});

export const safetyCopy = sqliteTable('safety_copy', {
  savedAt: integer('saved_at').notNull(),
  text: text('text').notNull(),
});
