import { sql } from 'drizzle-orm';
import { idsOf } from '@/domain/common/collections';
import { among } from '../database/bulk';
import type { Db } from '../database/open';
import { deletionMarkers } from '../tables/ledger';
import { notes } from '../tables/notes';

export async function findNotesInDeletedFolders(db: Db): Promise<string[]> {
  const deleted = sql`${notes.folderId} IN (SELECT id FROM ${deletionMarkers} WHERE kind = 'folder')`;
  return idsOf(await db.select({ id: notes.id }).from(notes).where(deleted));
}

export async function findPdfsInUse(db: Db, pdfIds: readonly string[]): Promise<string[]> {
  const rows = await db.selectDistinct({ id: notes.pdfPath }).from(notes).where(among(notes.pdfPath, pdfIds));
  return rows.flatMap(({ id }) => id ?? []);
}
