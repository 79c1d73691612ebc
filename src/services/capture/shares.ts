import { createStore } from 'zustand/vanilla';
import type { IncomingShares } from '@/platform/shares/types';
import { opensApp } from '../core/news';
import type { Core } from '../core/types';
import { openLink } from '../links';
import { addPendingCapture, CaptureTooLong } from './pendingCaptures';

/** Why the last share was not kept. Today shows it. */
export const shareRefusal = createStore<'tooLong' | 'notSaved' | null>(() => null);

/** The system's copy is cleared only once ours is saved, so a failed save is tried again on the next resume. */
async function take(core: Core, shares: IncomingShares): Promise<void> {
  const text = shares.read();
  if (!text) return;
  const id = core.newId();
  try {
    const added = await core.write('app', (writer) => addPendingCapture(writer, { id, text, source: 'share' }));
    shares.clear();
    shareRefusal.setState(null);
    if (added) openLink(`capture?pendingId=${id}`);
  } catch (error) {
    const tooLong = error instanceof CaptureTooLong;
    if (tooLong) shares.clear();
    shareRefusal.setState(tooLong ? 'tooLong' : 'notSaved');
    openLink('today');
  }
}

/** Stores shared text as a pending capture, then opens Capture on it. */
export function receiveShares(core: Core, shares: IncomingShares): void {
  core.follow(opensApp, () => take(core, shares));
  shares.onArrival(() => void core.wake('resume'));
}
