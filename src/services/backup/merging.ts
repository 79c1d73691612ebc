import type { Db } from '@/data/database/open';
import { findStored } from '@/data/records/revisions';
import { findMarkers } from '@/data/records/storage';
import { findVersions } from '@/data/records/versions';
import type { Writer } from '@/data/records/writer';
import type { Backup } from '@/domain/backup/backup';
import { revisionOf } from '@/domain/backup/filing';
import { withKnownLinks } from '@/domain/backup/links';
import type { Filed } from '@/domain/backup/recordSchemas';
import { idsOf } from '@/domain/common/collections';
import { isSame } from '@/domain/common/values';
import { merge } from '@/domain/merge/merging';
import { IMPORTED, type Revision } from '@/domain/merge/revision';
import type { RecordKind } from '@/domain/records/kinds';
import { KINDS } from '@/domain/records/kindTable';
import type { Core } from '../core/types';
import { acceptRevisions } from '../sync/accepting';
import { restoreRecords, takeRecords, type Progress } from './takingRecords';

/** A person who was merged is still there, in their heir. */
const isDeleted = (revision: Revision | undefined): boolean => Boolean(revision?.deleted && !revision.heirId);

/** The file's records that are deleted here, and that merging alone would leave so. */
async function findDeletedSince(db: Db, kind: RecordKind, filed: readonly Filed<RecordKind>[]): Promise<string[]> {
  const ids = idsOf(await findMarkers(db, kind, idsOf(filed)));
  const stored = await findStored(db, kind, ids);
  return idsOf(
    filed.filter((record) => {
      const own = stored.get(record.id)?.revision;
      return own && isDeleted(merge(kind, own, revisionOf(record, IMPORTED), IMPORTED).revision);
    }),
  );
}

export type DeletedSince = Record<'item' | 'person' | 'note', number>;

/** What Merge can offer to bring back. */
export const countDeletedSince = (core: Core, { records }: Backup): Promise<DeletedSince> =>
  core.read(async (db) => ({
    item: (await findDeletedSince(db, 'item', records.item)).length,
    person: (await findDeletedSince(db, 'person', records.person)).length,
    note: (await findDeletedSince(db, 'note', records.note)).length,
  }));

async function bringBackDeleted(writer: Writer, records: Backup['records']): Promise<number> {
  const items = new Set<unknown>(await findDeletedSince(writer.db, 'item', records.item));
  return takeRecords(writer, { ...records, setting: [], pastState: [] }, (kind, revisions) =>
    restoreRecords(
      writer,
      kind,
      revisions.filter(({ fields }) => !KINDS[kind].parent || items.has(fields?.itemId)),
      { parts: () => false, chosen: true },
      isDeleted,
    ),
  );
}

export async function mergeIn(
  core: Core,
  writer: Writer,
  backup: Backup,
  bringBack: boolean,
  onProgress?: Progress,
): Promise<number> {
  const stored = new Map<RecordKind, ReadonlyMap<string, unknown>>();
  for (const kind of ['person', 'item', 'folder'] as const) stored.set(kind, await findVersions(writer.db, kind));
  const records = withKnownLinks(backup.records, (kind, id) => stored.get(kind)?.has(id) ?? false);
  // Such a setting is only as late as its file, which is no reason to renew it.
  const { settings } = core.state.getState();
  records.setting = records.setting.filter(({ id, value, lineage }) => lineage || !isSame(value, settings[id]));

  const back = bringBack ? await bringBackDeleted(writer, records) : 0;
  const accept = (kind: RecordKind, revisions: Revision[]): Promise<number> =>
    acceptRevisions(core, writer, kind, revisions);
  return back + (await takeRecords(writer, records, accept, onProgress));
}
