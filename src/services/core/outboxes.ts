import { queueForSync } from '@/data/syncOutbox';
import type { Writer } from '@/data/writer';
import type { CoreState, Origin } from './types';

/** Runs inside each transaction, so that what must leave the device survives the app being killed. */
export async function fillOutboxes({ db, edits }: Writer, origin: Origin, { device }: CoreState): Promise<void> {
  if (device.syncEnabled && origin !== 'sync') await queueForSync(db, edits);
}
