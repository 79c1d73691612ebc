import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { idsOf } from '@/domain/common/collections';
import type { DeletionMarker, RecordKind, Records } from '@/domain/records/kinds';
import type { Item, Version } from '@/domain/records/types';
import { searchTextOf } from '@/domain/ledger/search';
import { among, upsertRows } from '../database/bulk';
import type { Db } from '../database/open';
import { deletionMarkers, followUps, items, pastStates, people, postponements, settings } from '../tables/ledger';
import { folders, notes, pdfFiles } from '../tables/notes';

export type RecordTable = SQLiteTable & Record<'id' | keyof Version, SQLiteColumn>;

export const RECORD_TABLES: Record<RecordKind, RecordTable> = {
  item: items,
  person: people,
  postponement: postponements,
  followUp: followUps,
  pastState: pastStates,
  setting: settings,
  folder: folders,
  note: notes,
  pdf: pdfFiles,
};

interface Selection {
  where?: SQL;
  orderBy?: SQL[];
  limit?: number;
}

const NO_LIMIT = -1;

export async function selectRecords<K extends RecordKind>(
  db: Db,
  kind: K,
  { where, orderBy = [], limit = NO_LIMIT }: Selection = {},
): Promise<Records[K][]> {
  const { searchText, ...columns } = getTableColumns(RECORD_TABLES[kind]);
  const rows: unknown[] = await db
    .select(columns)
    .from(RECORD_TABLES[kind])
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows as Records[K][];
}

export const findRecords = <K extends RecordKind>(db: Db, kind: K, ids: readonly string[]): Promise<Records[K][]> =>
  selectRecords(db, kind, { where: among(RECORD_TABLES[kind].id, ids) });

export function storeRecords<K extends RecordKind>(db: Db, kind: K, records: readonly Records[K][]): Promise<void> {
  const rows = records.map((record) => ({ ...record, searchText: kind === 'item' && searchTextOf(record as Item) }));
  return upsertRows(db, RECORD_TABLES[kind], rows);
}

const markersFor = (kind: RecordKind, ids: readonly string[]): SQL | undefined =>
  and(eq(deletionMarkers.kind, kind), among(deletionMarkers.id, ids));

export const findMarkers = (db: Db, kind: RecordKind, ids: readonly string[]): Promise<DeletionMarker[]> =>
  db.select().from(deletionMarkers).where(markersFor(kind, ids));

export async function clearMarkers(db: Db, kind: RecordKind, ids: readonly string[]): Promise<void> {
  await db.delete(deletionMarkers).where(markersFor(kind, ids));
}

/** The records' content goes. Only the markers stay, so that the deletion can sync. */
export async function replaceWithMarkers(db: Db, kind: RecordKind, markers: readonly DeletionMarker[]): Promise<void> {
  const table = RECORD_TABLES[kind];
  await db.delete(table).where(among(table.id, idsOf(markers)));
  await upsertRows(
    db,
    deletionMarkers,
    markers.map((marker) => ({ ...marker, kind, heirId: marker.heirId ?? null })),
  );
}
