import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ItemEvent, SentEvent } from '@/domain/integrations/webhooks';

export const webhooks = sqliteTable('webhooks', {
  id: text('id').primaryKey(),
  url: text('url').notNull(),
  events: text('events', { mode: 'json' }).$type<ItemEvent[]>().notNull(),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
  lastStatus: integer('last_status'),
});

export const deliveries = sqliteTable('deliveries', {
  id: text('id').primaryKey(),
  webhookId: text('webhook_id'),
  event: text('event').$type<SentEvent>(),
  label: text('label').notNull(),
  body: text('body').notNull(),
  attempts: integer('attempts').notNull(),
  nextAt: integer('next_at'),
  lastStatus: integer('last_status'),
});
