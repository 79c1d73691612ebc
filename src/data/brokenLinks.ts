import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Note } from '@/domain/notes/records';
import type { RecordKind } from '@/domain/recordKinds';
import type { Item } from '@/domain/records';
import { among, upsertRows } from './bulk';
import type { Db } from './database';
import { findRecords, selectRecords } from './records';
import { deletionMarkers, items, people } from './tables/ledger';
import { notes } from './tables/notes';
import { unlinkedItems } from './tables/sync';

const namesDeleted = (column: SQLiteColumn, kind: RecordKind): SQL =>
  sql`${column} IN (SELECT id FROM ${deletionMarkers} WHERE kind = ${kind})`;

export const findNotesInDeletedFolders = (db: Db): Promise<Note[]> =>
  selectRecords(db, 'note', { where: namesDeleted(notes.folderId, 'folder') });

export async function findPdfsInUse(db: Db, pdfIds: readonly string[]): Promise<string[]> {
  const rows = await db.selectDistinct({ id: notes.pdfPath }).from(notes).where(among(notes.pdfPath, pdfIds));
  return rows.flatMap(({ id }) => id ?? []);
}

/** Gives the items of deleted people without their person, and remembers each link. */
export async function takeBrokenLinks(db: Db): Promise<Item[]> {
  const broken = await selectRecords(db, 'item', { where: namesDeleted(items.personId, 'person') });
  const links = broken.flatMap(({ id, personId, updatedAt }) =>
    personId ? [{ itemId: id, personId, updatedAt }] : [],
  );
  await upsertRows(db, unlinkedItems, links);
  return broken.map((item) => ({ ...item, personId: null }));
}

/** Gives the unchanged items whose person is back, linked again, and forgets those links. */
export async function takeRestoredLinks(db: Db): Promise<Item[]> {
  const personIsBack = inArray(unlinkedItems.personId, db.select({ id: people.id }).from(people));
  const links = await db
    .select({ itemId: unlinkedItems.itemId, personId: unlinkedItems.personId })
    .from(unlinkedItems)
    .innerJoin(items, and(eq(items.id, unlinkedItems.itemId), eq(items.updatedAt, unlinkedItems.updatedAt)))
    .where(and(personIsBack, isNull(items.personId)));
  await db.delete(unlinkedItems).where(personIsBack);
  const personOf = new Map(links.map(({ itemId, personId }) => [itemId, personId]));
  const restored = await findRecords(db, 'item', [...personOf.keys()]);
  return restored.map((item) => ({ ...item, personId: personOf.get(item.id) ?? null }));
}
