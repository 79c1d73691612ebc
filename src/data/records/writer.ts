import { byId, idsOf } from '@/domain/common/collections';
import type { Instant } from '@/domain/time/days';
import type { DeletionMarker, Edit, RecordKind, Records, Unversioned } from '@/domain/records/kinds';
import type { Version } from '@/domain/records/types';
import type { Db } from '../database/open';
import { clearMarkers, findMarkers, findRecords, replaceWithMarkers, storeRecords } from './storage';

/** The only way to change records. It versions each change and lists it in `edits`. */
export interface Writer {
  db: Db;
  now: Instant;
  edits: Edit[];
  /** For records whose ids were just made. */
  add<K extends RecordKind>(kind: K, records: readonly Unversioned<K>[]): Promise<Records[K][]>;
  /** Creates, replaces or brings back records. */
  put<K extends RecordKind>(kind: K, records: readonly Unversioned<K>[]): Promise<Records[K][]>;
  /** Skips missing records, and those for which `change` gives null. Returns the ones that changed. */
  update<K extends RecordKind, const Change extends Partial<Records[K]>>(
    kind: K,
    ids: readonly string[],
    change: (record: Records[K]) => Change | null,
  ): Promise<Records[K][]>;
  remove(kind: RecordKind, ids: readonly string[]): Promise<void>;
  /** Stores records from another device or a backup as they are, with their own versions. */
  accept<K extends RecordKind>(kind: K, records: readonly Records[K][]): Promise<void>;
  acceptDeletions(kind: RecordKind, markers: readonly DeletionMarker[]): Promise<void>;
}

export function createWriter(db: Db, now: Instant, deviceId: string): Writer {
  const edits: Edit[] = [];

  // Later than the version it changes, even when this device's clock is behind.
  const versionAfter = (previous?: Version): Version => ({
    updatedAt: previous ? Math.max(now, previous.updatedAt + 1) : now,
    updatedBy: deviceId,
  });

  async function save<K extends RecordKind>(
    kind: K,
    records: readonly Unversioned<K>[],
    current = new Map<string, Records[K]>(),
    markers = new Map<string, DeletionMarker>(),
  ): Promise<Records[K][]> {
    const saved = records.map(
      (record) => ({ ...record, ...versionAfter(current.get(record.id) ?? markers.get(record.id)) }) as Records[K],
    );
    await storeRecords(db, kind, saved);
    for (const after of saved) edits.push({ kind, id: after.id, before: current.get(after.id) ?? null, after });
    return saved;
  }

  return {
    db,
    now,
    edits,
    add: (kind, records) => save(kind, records),

    async put(kind, records) {
      const markers = await findMarkers(db, kind, idsOf(records));
      if (markers.length) await clearMarkers(db, kind, idsOf(markers));
      return save(kind, records, byId(await findRecords(db, kind, idsOf(records))), byId(markers));
    },

    async update(kind, ids, change) {
      const current = await findRecords(db, kind, ids);
      const changed = current.flatMap((record) => {
        const fields = change(record);
        return fields ? [{ ...record, ...fields }] : [];
      });
      return save(kind, changed, byId(current));
    },

    async remove(kind, ids) {
      const current = await findRecords(db, kind, ids);
      await replaceWithMarkers(
        db,
        kind,
        current.map((record) => ({ id: record.id, ...versionAfter(record) })),
      );
      for (const before of current) edits.push({ kind, id: before.id, before, after: null });
    },

    async accept(kind, records) {
      await clearMarkers(db, kind, idsOf(records));
      await storeRecords(db, kind, records);
      for (const after of records) edits.push({ kind, id: after.id, after });
    },

    async acceptDeletions(kind, markers) {
      await replaceWithMarkers(db, kind, markers);
      for (const { id } of markers) edits.push({ kind, id, after: null });
    },
  };
}
