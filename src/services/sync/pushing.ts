import type { Db } from '@/data/database/open';
import { findDrawings, storeDrawings } from '@/data/sync/noteDrawings';
import { findMarkers, findRecords } from '@/data/records/storage';
import { dequeue, findQueued } from '@/data/sync/outbox';
import { findVersions } from '@/data/records/versions';
import { inBatches, KINDS_IN_ORDER } from '@/domain/backup/batches';
import type { RecordKind } from '@/domain/records/kinds';
import { isLaterVersion } from '@/domain/records/types';
import { withOwnDrawing } from '@/domain/sync/drawings';
import { fileNameOf } from '@/domain/sync/fileNames';
import { revisionText, type Revision } from '@/domain/sync/syncFile';
import type { SyncStore } from '@/platform/syncStore/types';
import type { Core } from '../core/types';
import { transferEach } from './transfers';

const BATCH_SIZE = 200;

async function revisionsOf(db: Db, kind: RecordKind, ids: string[], deviceId: string): Promise<Revision[]> {
  const revisions: Revision[] = (await findMarkers(db, kind, ids)).map((version) => ({ version, record: null }));
  for (const record of await findRecords(db, kind, ids)) {
    const drawings =
      'strokesJson' in record ? withOwnDrawing(await findDrawings(db, record.id), record, deviceId) : undefined;
    if (drawings) await storeDrawings(db, record.id, drawings);
    revisions.push({ version: record, record, drawings });
  }
  return revisions;
}

async function pushBatch(core: Core, store: SyncStore, kind: RecordKind, ids: string[]): Promise<void> {
  const revisions = await core.write('sync', ({ db }) => revisionsOf(db, kind, ids, core.state.getState().deviceId));
  await transferEach(revisions, (revision) => store.write(fileNameOf(kind, revision.version), revisionText(revision)));
  await core.write('sync', async ({ db }) => {
    // What changed again while it was on its way stays in the outbox.
    const current = await findVersions(db, kind, ids);
    const sent = revisions.filter(({ version }) => !isLaterVersion(current.get(version.id) ?? version, version));
    await dequeue(
      db,
      kind,
      sent.map(({ version }) => version.id),
    );
  });
}

/** A record leaves the outbox only once its file is whole, so a write that was cut short is made again. */
export async function pushOutbox(core: Core, store: SyncStore): Promise<void> {
  const queued = await core.read(findQueued);
  for (const kind of KINDS_IN_ORDER) {
    const ids = queued.filter((each) => each.kind === kind).map(({ id }) => id);
    for (const batch of inBatches(kind, ids, BATCH_SIZE)) await pushBatch(core, store, kind, batch);
  }
}
