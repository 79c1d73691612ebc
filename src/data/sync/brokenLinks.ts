import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { byId, remembering } from '@/domain/common/collections';
import type { Note } from '@/domain/notes/records';
import type { RecordKind } from '@/domain/records/kinds';
import type { Item } from '@/domain/records/types';
import { among, upsertRows } from '../database/bulk';
import type { Db } from '../database/open';
import { findRecords, selectRecords } from '../records/storage';
import { deletionMarkers, items, people } from '../tables/ledger';
import { notes } from '../tables/notes';
import { unlinkedItems } from '../tables/sync';

const namesDeleted = (column: SQLiteColumn, kind: RecordKind): SQL =>
  sql`${column} IN (SELECT id FROM ${deletionMarkers} WHERE kind = ${kind})`;

export const findNotesInDeletedFolders = (db: Db): Promise<Note[]> =>
  selectRecords(db, 'note', { where: namesDeleted(notes.folderId, 'folder') });

export async function findPdfsInUse(db: Db, pdfIds: readonly string[]): Promise<string[]> {
  const rows = await db.selectDistinct({ id: notes.pdfPath }).from(notes).where(among(notes.pdfPath, pdfIds));
  return rows.flatMap(({ id }) => id ?? []);
}

const isOfPerson = eq(deletionMarkers.kind, 'person');

/** Notes on a merged person's deletion marker who took their items, so that other devices can do the same. */
export async function nameHeir(db: Db, personId: string, heirId: string): Promise<void> {
  await db
    .update(deletionMarkers)
    .set({ heirId })
    .where(and(isOfPerson, eq(deletionMarkers.id, personId)));
}

/** Follows a deleted person through any merges. Null when the last of them was deleted, or they go round in a ring. */
async function heirFinder(db: Db): Promise<(personId: string | null) => string | null> {
  const markers = byId(await db.select().from(deletionMarkers).where(isOfPerson));
  return remembering((personId) => {
    let heirId = personId;
    for (let steps = 0; heirId !== null && markers.has(heirId); steps++) {
      heirId = steps < markers.size ? (markers.get(heirId)?.heirId ?? null) : null;
    }
    return heirId;
  });
}

/** Gives the items of deleted people with their person's heir, or with none, and remembers each link. */
export async function takeBrokenLinks(db: Db): Promise<Item[]> {
  const broken = await selectRecords(db, 'item', { where: namesDeleted(items.personId, 'person') });
  if (!broken.length) return [];
  const links = broken.flatMap(({ id, personId, updatedAt }) =>
    personId ? [{ itemId: id, personId, updatedAt }] : [],
  );
  await upsertRows(db, unlinkedItems, links);
  const heirOf = await heirFinder(db);
  return broken.map((item) => ({ ...item, personId: heirOf(item.personId) }));
}

/** Gives the unchanged items whose person is back, linked again, and forgets those links. */
export async function takeRestoredLinks(db: Db): Promise<Item[]> {
  const personIsBack = inArray(unlinkedItems.personId, db.select({ id: people.id }).from(people));
  const links = await db
    .select({ itemId: unlinkedItems.itemId, personId: unlinkedItems.personId })
    .from(unlinkedItems)
    .innerJoin(items, and(eq(items.id, unlinkedItems.itemId), eq(items.updatedAt, unlinkedItems.updatedAt)))
    .where(and(personIsBack, sql`${items.personId} IS NOT ${unlinkedItems.personId}`));
  await db.delete(unlinkedItems).where(personIsBack);
  const personOf = new Map(links.map(({ itemId, personId }) => [itemId, personId]));
  const restored = await findRecords(db, 'item', [...personOf.keys()]);
  return restored.map((item) => ({ ...item, personId: personOf.get(item.id) ?? null }));
}
