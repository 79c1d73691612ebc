import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { NUDGE_KINDS, NUDGE_STATES } from '@/domain/nudges/records';

export const nudges = sqliteTable('nudges', {
  id: text('id').primaryKey(),
  itemId: text('item_id').notNull(),
  fireAt: integer('fire_at').notNull(),
  kind: text('kind', { enum: NUDGE_KINDS }).notNull(),
  state: text('state', { enum: NUDGE_STATES }).notNull(),
  osNotificationId: text('os_notification_id'),
  dueAt: text('due_at'),
  inGap: integer('in_gap', { mode: 'boolean' }).notNull(),
  silent: integer('silent', { mode: 'boolean' }).notNull(),
  hours: text('hours'),
});

export const briefs = sqliteTable('briefs', {
  day: text('day').primaryKey(),
  fireAt: integer('fire_at').notNull(),
  dueIds: text('due_ids', { mode: 'json' }).$type<string[]>().notNull(),
});

/** Taps on notifications and widgets that were applied, so that a repeat changes nothing. */
export const taps = sqliteTable('taps', {
  key: text('key').primaryKey(),
  itemId: text('item_id').notNull(),
  appliedAt: integer('applied_at').notNull(),
  /** The completion time that it gave its item, if it finished it. */
  completedAt: integer('completed_at'),
});
