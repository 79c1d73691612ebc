import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { LedgerTallies } from '@/domain/people/personRecord';

// Both only spare a reader from going through old history. Where a row is missing, the items are read instead.

/** Every word of the items that were closed from `since` up to, but without, `until`. */
export const summaryWords = sqliteTable('summary_words', {
  until: integer('until').primaryKey(),
  since: integer('since').notNull(),
  words: text('words').notNull(),
});

/** What a person's items that were done before `until` add up to. */
export const summaryTallies = sqliteTable('summary_tallies', {
  personId: text('person_id').primaryKey(),
  until: integer('until').notNull(),
  /** On time depends on the time zone. Empty once an item that it counts has changed. */
  zone: text('zone').notNull(),
  tallies: text('tallies', { mode: 'json' }).$type<LedgerTallies>().notNull(),
});
