import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { NOTE_KINDS, PAPERS } from '@/domain/notes/records';
import { versioned } from './columns';

export const folders = sqliteTable('folders', {
  ...versioned,
  name: text('name').notNull(),
  parentId: text('parent_id'),
});

export const notes = sqliteTable('notes', {
  ...versioned,
  folderId: text('folder_id'),
  kind: text('kind', { enum: NOTE_KINDS }).notNull(),
  paper: text('paper', { enum: PAPERS }),
  title: text('title').notNull(),
  pageCount: integer('page_count').notNull(),
  pdfPath: text('pdf_path'),
  strokesJson: text('strokes_json', { mode: 'json' }).$type<string[]>().notNull(),
});

export const pdfFiles = sqliteTable('pdf_files', { ...versioned, base64: text('base64').notNull() });
