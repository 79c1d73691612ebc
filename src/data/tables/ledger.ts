import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordKind, Setting } from '@/domain/records/kinds';
import { CHANNELS, DIRECTIONS, DRAFT_TONES, LANGUAGES, SOURCES, STATUSES, URGENCIES } from '@/domain/records/types';
import type { Turn } from '@/domain/repeats/types';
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
  typedText: text('typed_text').notNull(),
  remindAt: integer('remind_at'),
  turn: text('turn', { mode: 'json' }).$type<Turn>(),
  revisitedAt: integer('revisited_at'),
  searchText: text('search_text').notNull(),
  /** Whom the record names, if that person was merged or deleted, so that `personId` is their heir or null. */
  namedPersonId: text('named_person_id'),
});

export const people = sqliteTable('people', {
  ...versioned,
  name: text('name').notNull(),
  phone: text('phone'),
  email: text('email'),
  aliases: text('aliases', { mode: 'json' }).$type<readonly string[]>().notNull(),
  otherPhones: text('other_phones', { mode: 'json' }).$type<readonly string[]>().notNull(),
  otherEmails: text('other_emails', { mode: 'json' }).$type<readonly string[]>().notNull(),
  createdAt: integer('created_at').notNull(),
});

export const postponements = sqliteTable('postponements', {
  ...versioned,
  itemId: text('item_id').notNull(),
  fromDueAt: text('from_due_at'),
  toDueAt: text('to_due_at').notNull(),
  at: integer('at').notNull(),
});

export const followUps = sqliteTable('follow_ups', {
  ...versioned,
  itemId: text('item_id').notNull(),
  at: integer('at').notNull(),
  tone: text('tone', { enum: DRAFT_TONES }).notNull(),
  language: text('language', { enum: LANGUAGES }).notNull(),
  channel: text('channel', { enum: CHANNELS }).notNull(),
  dueAt: text('due_at'),
  noAnswerAt: integer('no_answer_at'),
});

export const pastStates = sqliteTable('past_states', {
  ...versioned,
  itemId: text('item_id').notNull(),
  at: integer('at').notNull(),
  dueAt: text('due_at'),
  status: text('status', { enum: STATUSES }).notNull(),
  closedAt: integer('closed_at'),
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
  /** Set when the record is not deleted itself, but only put away with this item. */
  parentId: text('parent_id'),
});

export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
