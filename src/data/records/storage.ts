import { and, eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DeletionMarker, RecordKind, Records } from '@/domain/records/kinds';
import type { Version } from '@/domain/records/types';
import { remembering } from '@/domain/common/collections';
import { among } from '../database/bulk';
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

/** Leaves out the columns that only searching and merging need. */
const readingOf = remembering((kind: RecordKind) => {
  const { searchText, lineage, otherFields, namedPersonId, ...shown } = getTableColumns(RECORD_TABLES[kind]);
  const columns = Object.entries<SQLiteColumn>(shown);
  const names = columns.map(([, { name }]) => `"${name}"`).join();
  return { columns, select: sql.raw(`SELECT ${names} FROM "${getTableName(RECORD_TABLES[kind])}"`) };
});

// Drizzle's own select works out each cell's kind again for every row, which slows a start with many items.
export async function selectRecords<K extends RecordKind>(
  db: Db,
  kind: K,
  { where = sql`true`, orderBy = [], limit = NO_LIMIT }: Selection = {},
): Promise<Records[K][]> {
  const { columns, select } = readingOf(kind);
  const order = orderBy.length ? sql`ORDER BY ${sql.join(orderBy, sql`, `)}` : undefined;
  const rows = await db.values(sql`${select} WHERE ${where} ${order} LIMIT ${limit}`);
  return rows.map((cells) => {
    const record: Record<string, unknown> = {};
    columns.forEach(([field, column], at) => {
      record[field] = cells[at] === null ? null : column.mapFromDriverValue(cells[at]);
    });
    return record as unknown as Records[K];
  });
}

export const findRecords = <K extends RecordKind>(db: Db, kind: K, ids: readonly string[]): Promise<Records[K][]> =>
  selectRecords(db, kind, { where: among(RECORD_TABLES[kind].id, ids) });

/** The markers of one kind with these ids, or else all of them. */
export const markersFor = (kind: RecordKind, ids?: readonly string[]): SQL | undefined =>
  and(eq(deletionMarkers.kind, kind), ids && among(deletionMarkers.id, ids));

export function findMarkers(db: Db, kind: RecordKind, ids?: readonly string[]): Promise<DeletionMarker[]> {
  const { id, updatedAt, updatedBy, heirId } = deletionMarkers;
  return db.select({ id, updatedAt, updatedBy, heirId }).from(deletionMarkers).where(markersFor(kind, ids));
}
