import { eq } from 'drizzle-orm';
import type { Drawings } from '@/domain/sync/drawings';
import { upsertRows } from '../database/bulk';
import type { Db } from '../database/open';
import { noteDrawings } from '../tables/sync';

export const findDrawings = async (db: Db, noteId: string): Promise<Drawings> =>
  (await db.select().from(noteDrawings).where(eq(noteDrawings.noteId, noteId)))[0]?.drawings ?? {};

export const storeDrawings = (db: Db, noteId: string, drawings: Drawings): Promise<void> =>
  upsertRows(db, noteDrawings, [{ noteId, drawings }]);
