import { findPdfsInUse } from '@/data/sync/brokenLinks';
import { findDrawings, storeDrawings } from '@/data/sync/noteDrawings';
import { findRecords } from '@/data/records/storage';
import { dequeue, queueForSync } from '@/data/sync/outbox';
import { findVersions } from '@/data/records/versions';
import type { Writer } from '@/data/records/writer';
import type { RecordKind } from '@/domain/records/kinds';
import { isLaterVersion } from '@/domain/records/types';
import { drewUnseen } from '@/domain/sync/drawings';
import type { Revision } from '@/domain/sync/syncFile';
import type { Core } from '../core/types';
import { wordsIn } from '../core/words';
import { mendClashes } from './mending';

const idsOf = (revisions: readonly Revision[]): string[] => revisions.map(({ version }) => version.id);

async function keepUnseenDrawings(core: Core, writer: Writer, incoming: readonly Revision[]): Promise<void> {
  const { db } = writer;
  const state = core.state.getState();
  for (const { version, record, drawings = {} } of incoming) {
    const [own] = record ? await findRecords(db, 'note', [version.id]) : [];
    if (own && drewUnseen(await findDrawings(db, own.id), own, state.deviceId, drawings)) {
      const copy = { ...own, id: core.newId(), title: wordsIn(state).t('sync.noteCopy', { title: own.title }) };
      await writer.add('note', [copy]);
      await queueForSync(db, [{ kind: 'note', id: copy.id }]);
    }
    await storeDrawings(db, version.id, drawings);
  }
}

/** A note that was drawn on after its deletion elsewhere lives on, so its PDF must too. */
async function acceptPdfDeletions(writer: Writer, markers: readonly Revision['version'][]): Promise<void> {
  const inUse = await findPdfsInUse(
    writer.db,
    markers.map(({ id }) => id),
  );
  const needed = await findRecords(writer.db, 'pdf', inUse);
  await writer.acceptDeletions('pdf', markers);
  await writer.put('pdf', needed);
  await queueForSync(
    writer.db,
    needed.map(({ id }) => ({ kind: 'pdf', id })),
  );
}

/** Takes those that are later than this device's, in one transaction. There is at most one for each record. */
export const acceptRevisions = (core: Core, kind: RecordKind, revisions: readonly Revision[]): Promise<void> =>
  core.write('sync', async (writer) => {
    const current = await findVersions(writer.db, kind, idsOf(revisions));
    const later = revisions.filter(({ version }) => {
      const own = current.get(version.id);
      return !own || isLaterVersion(version, own);
    });
    if (!later.length) return;

    await dequeue(writer.db, kind, idsOf(later));
    if (kind === 'note') await keepUnseenDrawings(core, writer, later);
    await writer.accept(
      kind,
      later.flatMap(({ record }) => record ?? []),
    );
    const markers = later.flatMap(({ version, record }) => (record ? [] : [version]));
    await (kind === 'pdf' ? acceptPdfDeletions(writer, markers) : writer.acceptDeletions(kind, markers));
    await mendClashes(writer, core.state.getState().deviceId);
  });
