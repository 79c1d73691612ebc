import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { RecordKind } from '@/domain/records/kinds';
import type { Version } from '@/domain/records/types';
import { among } from '../database/bulk';
import type { Db } from '../database/open';
import { RECORD_TABLES, type RecordTable } from './storage';
import { deletionMarkers } from '../tables/ledger';

export interface StoredVersion extends Version {
  id: string;
  deleted: boolean;
}

// One JSON text crosses from SQLite far sooner than as many rows.
async function versionsIn(db: Db, table: RecordTable, where?: SQL): Promise<StoredVersion[]> {
  const rows = sql<string>`json_group_array(json_array(${table.id}, ${table.updatedAt}, ${table.updatedBy}))`;
  const [found] = await db.select({ rows }).from(table).where(where);
  const deleted = table === deletionMarkers;
  return (JSON.parse(found?.rows ?? '[]') as [string, number, string][]).map(([id, updatedAt, updatedBy]) => ({
    id,
    updatedAt,
    updatedBy,
    deleted,
  }));
}

/** The versions of the records and deletion markers with these ids, or else of all, without their content. */
export async function findVersions(
  db: Db,
  kind: RecordKind,
  ids?: readonly string[],
): Promise<Map<string, StoredVersion>> {
  const table = RECORD_TABLES[kind];
  const ofKind = eq(deletionMarkers.kind, kind);
  const markers = await versionsIn(db, deletionMarkers, and(ofKind, ids && among(deletionMarkers.id, ids)));
  const records = await versionsIn(db, table, ids && among(table.id, ids));
  return new Map([...markers, ...records].map((version) => [version.id, version]));
}
