import { and, getTableColumns, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { idsOf } from '@/domain/common/collections';
import { searchTextOf } from '@/domain/ledger/search';
import { fieldsOf, pickFields, type Fields, type Lineage, type Revision } from '@/domain/merge/revision';
import type { RecordKind, Records } from '@/domain/records/kinds';
import { isKnownField } from '@/domain/records/kindTable';
import type { Item } from '@/domain/records/types';
import type { Instant } from '@/domain/time/days';
import { among, upsertRows } from '../database/bulk';
import type { Db } from '../database/open';
import { deletionMarkers } from '../tables/ledger';
import { markersFor, RECORD_TABLES } from './storage';

/** A revision, and the record that the app shows for it. That is null if it, or the item that it belongs to, is deleted. */
export interface Stored<K extends RecordKind = RecordKind> {
  revision: Revision;
  record: Records[K] | null;
}

type Row<K extends RecordKind> = Records[K] & {
  lineage: Lineage | null;
  otherFields: Fields | null;
  namedPersonId?: string | null;
};

export async function selectLiving<K extends RecordKind>(db: Db, kind: K, where?: SQL): Promise<Stored<K>[]> {
  const { searchText, ...columns } = getTableColumns(RECORD_TABLES[kind]);
  const rows: unknown[] = await db.select(columns).from(RECORD_TABLES[kind]).where(where);
  return (rows as Row<K>[]).map(({ lineage, otherFields, namedPersonId, ...rest }) => {
    const record = rest as unknown as Records[K];
    const { id, updatedAt, updatedBy } = record;
    const fields = Object.assign(fieldsOf(record), otherFields, namedPersonId && { personId: namedPersonId });
    return { record, revision: { id, updatedAt, updatedBy, deleted: false, fields, lineage } };
  });
}

export async function selectGone(db: Db, where?: SQL): Promise<Revision[]> {
  const rows = await db.select().from(deletionMarkers).where(where);
  return rows.map(({ kind, otherFields: fields, parentId, heirId, ...rest }) => ({
    ...rest,
    fields,
    deleted: !parentId,
    heirId: heirId ?? undefined,
  }));
}

/** By id, whether deleted or not. */
export async function findStored<K extends RecordKind>(
  db: Db,
  kind: K,
  ids: readonly string[],
): Promise<Map<string, Stored<K>>> {
  const found = new Map<string, Stored<K>>();
  for (const each of await selectLiving(db, kind, among(RECORD_TABLES[kind].id, ids)))
    found.set(each.revision.id, each);
  const missing = ids.filter((id) => !found.has(id));
  const gone = missing.length ? await selectGone(db, markersFor(kind, missing)) : [];
  for (const revision of gone) found.set(revision.id, { revision, record: null });
  return found;
}

function rowOf(kind: RecordKind, { lineage, fields }: Revision, record: Records[RecordKind]): object {
  const unknown = pickFields(fields, (field) => !isKnownField(kind, field));
  const otherFields = Object.keys(unknown).length ? unknown : null;
  if (kind !== 'item') return { lineage, otherFields, ...record };
  const item = record as Item;
  const namedPersonId = fields?.personId === item.personId ? null : fields?.personId;
  return { lineage, otherFields, namedPersonId, searchText: searchTextOf(item), ...item };
}

/** What has no record becomes a marker. One that is gone only with its item keeps its version, and notes that item. */
export async function store(db: Db, kind: RecordKind, all: readonly Stored[]): Promise<void> {
  const table = RECORD_TABLES[kind];
  const rows = all.flatMap(({ revision, record }) => (record ? rowOf(kind, revision, record) : []));
  const gone = all.flatMap(({ revision, record }) => (record ? [] : revision));
  await upsertRows(db, table, rows as (typeof table.$inferSelect)[]);
  if (!gone.length) return;
  await db.delete(table).where(among(table.id, idsOf(gone)));
  const markers = gone.map(({ deleted, fields, heirId = null, ...rest }) => {
    const parentId = deleted ? null : String(fields?.itemId);
    return { ...rest, kind, heirId, parentId, otherFields: fields };
  });
  await upsertRows(db, deletionMarkers, markers);
}

export async function clearMarkers(db: Db, kind: RecordKind, ids: readonly string[]): Promise<void> {
  if (ids.length) await db.delete(deletionMarkers).where(markersFor(kind, ids));
}

/** Leaves of old deletions only what `withoutRemains` would. */
export async function forgetRemains(db: Db, deletedBefore: Instant): Promise<void> {
  const { lineage, otherFields, parentId, updatedAt } = deletionMarkers;
  await db
    .update(deletionMarkers)
    .set({ otherFields: null, lineage: sql`json_set(${lineage}, '$.since', 0, '$.parts', json('{}'))` })
    .where(and(isNotNull(otherFields), isNull(parentId), lt(updatedAt, deletedBefore)));
}
