import { getTableColumns } from 'drizzle-orm';
import type { NoteSummary } from '@/domain/notes/tree';
import type { Db } from '../database/open';
import { notes } from '../tables/notes';

/** Strokes are the last column, so SQLite does not read them for this. */
export function listNotes(db: Db): Promise<NoteSummary[]> {
  const { strokesJson, ...summary } = getTableColumns(notes);
  return db.select(summary).from(notes);
}
