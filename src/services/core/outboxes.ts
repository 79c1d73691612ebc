import { queueForSync, type Queued } from '@/data/sync/outbox';
import type { Writer } from '@/data/records/writer';
import { isMadeOn } from '@/domain/merge/revision';
import { queueItemEvents } from '../integrations/outbox';
import type { CoreState, Origin } from './types';

const ownVersionsIn = ({ changes, author }: Writer): Queued[] =>
  changes.flatMap(({ kind, was, revision }) => {
    const replaces = was ? { updatedAt: was.revision.updatedAt, updatedBy: was.revision.updatedBy } : null;
    const isNew = replaces?.updatedAt !== revision.updatedAt || replaces.updatedBy !== revision.updatedBy;
    return isNew && isMadeOn(author.deviceId, revision) ? { kind, id: revision.id, replaces } : [];
  });

/** Runs inside each transaction, so that what must leave the device survives the app being killed. */
export async function fillOutboxes(writer: Writer, origin: Origin, { device }: CoreState): Promise<void> {
  if (device.syncEnabled) await queueForSync(writer.db, ownVersionsIn(writer));
  if (device.proUnlocked && writer.edits.length) await queueItemEvents(writer, origin);
}
