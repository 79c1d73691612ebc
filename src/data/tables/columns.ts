import { integer, text } from 'drizzle-orm/sqlite-core';

export const versioned = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  updatedBy: text('updated_by').notNull(),
};
