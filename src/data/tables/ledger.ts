import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordKind, Setting } from '@/domain/records/kinds';
import { DIRECTIONS, LANGUAGES, SOURCES, STATUSES, URGENCIES } from '@/domain/records/types';
import { versioned } from './columns';

export const items = sqliteTable('items', {
  ...versioned,
  title: text('title').notNull(),
  personId: text('person_id'),
  direction: text('direction', { enum: DIRECTIONS }).notNull(),
  dueAt: text('due_at'),
  urgency: text('urgency', { enum: URGENCIES }).notNull(),
  status: text('status', { enum: STATUSES }).notNull(),
  createdAt: integer('created_at').notNull(),
  completedAt: integer('completed_at'),
  cancelledAt: integer('cancelled_at'),
  postponeCount: integer('postpone_count').notNull(),
  source: text('source', { enum: SOURCES }).notNull(),
  language: text('language', { enum: LANGUAGES }).notNull(),
  note: text('note').notNull(),
  searchText: text('search_text').notNull(),
});

export const people = sqliteTable('people', {
  ...versioned,
  name: text('name').notNull(),
  phone: text('phone'),
  email: text('email'),
  createdAt: integer('created_at').notNull(),
});

export const postponements = sqliteTable('postponements', {
  ...versioned,
  itemId: text('item_id').notNull(),
  fromDueAt: text('from_due_at'),
  toDueAt: text('to_due_at').notNull(),
  at: integer('at').notNull(),
});

export const settings = sqliteTable('settings', {
  ...versioned,
  value: text('value', { mode: 'json' }).$type<Setting['value']>(),
});

export const deletionMarkers = sqliteTable('deletion_markers', {
  ...versioned,
  id: text('id').notNull(),
  kind: text('kind').$type<RecordKind>().notNull(),
  heirId: text('heir_id'),
});

export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
