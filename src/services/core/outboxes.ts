import { queueForSync } from '@/data/sync/outbox';
import type { Writer } from '@/data/records/writer';
import { queueItemEvents } from '../integrations/outbox';
import type { CoreState, Origin } from './types';

/** Runs inside each transaction, so that what must leave the device survives the app being killed. */
export async function fillOutboxes(writer: Writer, origin: Origin, { device }: CoreState): Promise<void> {
  if (device.syncEnabled && origin !== 'sync') await queueForSync(writer.db, writer.edits);
  if (device.proUnlocked) await queueItemEvents(writer, origin);
}
