import { findStored } from '@/data/records/revisions';
import { dequeue } from '@/data/sync/outbox';
import { idsOf } from '@/domain/common/collections';
import { transferEach } from '@/domain/common/transfers';
import type { Revision } from '@/domain/merge/revision';
import type { RecordKind } from '@/domain/records/kinds';
import { inBatches } from '@/domain/records/kindTable';
import { supersedes, type Unseen } from '@/domain/sync/comparing';
import { fileNameOf, type RemoteFile } from '@/domain/sync/fileNames';
import { parseRevision } from '@/domain/sync/syncFile';
import { acceptRevisions } from './accepting';
import { moveBookmark } from './bookmark';
import { seriesChangedBy } from './mending';
import type { Run } from './run';

const BATCH_SIZE = 250;

export interface Received {
  /** Files that are merged here, and so can go once this device's own version is in the folder. */
  merged: { kind: RecordKind; id: string; name: string }[];
  /** Named, not there, and later than anything here. */
  awaited: string[];
  cutShort: string[];
  /** For any other reason. */
  unreadable: string[];
}

const keep = ({ core }: Run, kind: RecordKind, revisions: readonly Revision[]): Promise<void> =>
  core.write('sync', async (writer) => {
    if (!(await acceptRevisions(core, writer, kind, revisions))) return;
    // A version that was taken as it came holds all that was waiting to be sent.
    const arrived = new Set(revisions.map((revision) => fileNameOf(kind, revision)));
    const adopted = writer.changes
      .map(({ revision }) => revision)
      .filter((each) => arrived.has(fileNameOf(kind, each)));
    await dequeue(writer.db, kind, idsOf(adopted));
    const series = seriesChangedBy(writer);
    await moveBookmark(writer.db, (was) => ({ seriesToMend: [...new Set([...(was.seriesToMend ?? []), ...series])] }));
  });

async function isNoLoss({ core }: Run, kind: RecordKind, file: RemoteFile, id: string): Promise<boolean> {
  const own = (await core.read((db) => findStored(db, kind, [id]))).get(id);
  return own !== undefined && supersedes(own.revision, file, core.state.getState().deviceId);
}

/** Reads and merges every file. What has arrived is kept even if the rest does not. */
export async function receive(run: Run, unseen: ReadonlyMap<RecordKind, Unseen[]>): Promise<Received> {
  const received: Received = { merged: [], awaited: [], unreadable: [], cutShort: [] };
  const countOff = run.begin(
    'receiving',
    [...unseen.values()].reduce((sum, { length }) => sum + length, 0),
  );

  async function read(kind: RecordKind, file: RemoteFile, { files, own }: Unseen): Promise<Revision | null> {
    const { name, updatedAt } = file;
    const text = await run.store.read(name).catch(run.blameFile);
    try {
      if (typeof text === 'string') return parseRevision(kind, name, text);
      if (text !== null) received.unreadable.push(name);
      else if (file === files.at(-1) && (!own || updatedAt > own.updatedAt)) received.awaited.push(name);
    } catch (error) {
      if (!(error instanceof SyntaxError)) received.unreadable.push(name);
      else if (own && (await isNoLoss(run, kind, file, own.id))) received.merged.push({ kind, id: own.id, name });
      else received.cutShort.push(name);
    }
    return null;
  }

  for (const [kind, records] of unseen) {
    for (const batch of inBatches(kind, records, BATCH_SIZE)) {
      const revisions: Revision[] = [];
      await transferEach(batch, async (record) => {
        for (const file of record.files) {
          const revision = await read(kind, file, record);
          if (revision) revisions.push(revision);
          if (revision) received.merged.push({ kind, id: revision.id, name: file.name });
        }
        countOff();
      }).finally(() => revisions.length && keep(run, kind, revisions));
    }
  }
  return received;
}
