import type { BackgroundWork } from '@/platform/background/adapter';
import { core } from '../core/live';
import { startFollowers } from '../startup';
import { startNudges } from './live';

// The system may have started the app for this alone, and may end it as soon as the work resolves.

async function refresh(): Promise<void> {
  startFollowers();
  await core.wake('background');
  await core.settled();
}

export const backgroundWork: BackgroundWork = {
  refresh,
  async respond(response) {
    // The tap and its alert come before sync and widgets, in case Android cuts the work short.
    await startNudges().respond(response);
    await refresh();
  },
};
