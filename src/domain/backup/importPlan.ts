import { idsOf } from '../common/collections';
import type { Instant } from '../time/days';
import type { DeletionMarker, RecordKind } from '../records/kinds';
import type { Backup, ImportMode } from './backup';
import type { Filed } from './recordSchemas';

type Stored = ReadonlyMap<string, { id: string; updatedAt: Instant; deleted: boolean }>;

export interface KindPlan<K extends RecordKind> {
  records: Filed<K>[];
  deletions: Omit<DeletionMarker, 'updatedBy'>[];
}

/** Merge takes what is later in the file. Replace takes everything, as a change later than any version before it. */
export function planImport<K extends RecordKind>(
  filed: Filed<K>[],
  stored: Stored,
  mode: ImportMode,
  now: Instant,
): KindPlan<K> {
  const storedAt = (id: string): Instant => stored.get(id)?.updatedAt ?? -Infinity;
  if (mode === 'merge')
    return { records: filed.filter(({ id, updatedAt }) => updatedAt > storedAt(id)), deletions: [] };

  const renewed = <T extends { id: string; updatedAt: Instant }>(record: T): T => ({
    ...record,
    updatedAt: Math.max(now, record.updatedAt + 1, storedAt(record.id) + 1),
  });
  const kept = new Set<string>(idsOf(filed));
  const dropped = [...stored.values()].filter(({ id, deleted }) => !deleted && !kept.has(id));
  return { records: filed.map(renewed), deletions: dropped.map(({ id, updatedAt }) => renewed({ id, updatedAt })) };
}

/** Drops links to records that are neither in the file nor known to `isStored`. */
export function withKnownLinks(
  records: Backup['records'],
  isStored: (kind: RecordKind, id: string) => boolean,
): Backup['records'] {
  function linkTo(kind: RecordKind): (id: string | null) => string | null {
    const filed = new Set<string>(idsOf(records[kind]));
    return (id) => (id !== null && (filed.has(id) || isStored(kind, id)) ? id : null);
  }
  const [person, item, folder] = [linkTo('person'), linkTo('item'), linkTo('folder')];
  return {
    ...records,
    item: records.item.map((each) => (person(each.personId) === each.personId ? each : { ...each, personId: null })),
    postponement: records.postponement.filter(({ itemId }) => item(itemId)),
    folder: records.folder.map((each) => ({ ...each, parentId: folder(each.parentId) })),
    note: records.note.map((each) => ({ ...each, folderId: folder(each.folderId) })),
  };
}
