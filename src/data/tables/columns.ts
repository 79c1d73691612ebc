import { integer, text } from 'drizzle-orm/sqlite-core';
import type { Fields, Lineage } from '@/domain/merge/revision';

export const versioned = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  updatedBy: text('updated_by').notNull(),
  lineage: text('lineage', { mode: 'json' }).$type<Lineage>(),
  /** What a record has no column for: fields of a later release, or all that remains of it once it is deleted. */
  otherFields: text('other_fields', { mode: 'json' }).$type<Fields>(),
};
