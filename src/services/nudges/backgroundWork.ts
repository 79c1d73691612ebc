import type { BackgroundWork } from '@/platform/background/adapter';
import { core } from '../core/live';
import { startFollowers } from '../startup';
import type { Nudger } from './nudger';

/** The system may have started the app for this alone, and may end it as soon as this resolves. */
async function headless(work?: (nudger: Nudger) => Promise<void>): Promise<void> {
  const nudger = startFollowers();
  await core.wake('background');
  await work?.(nudger);
  await core.settled();
}

export const backgroundWork: BackgroundWork = {
  refresh: () => headless(),
  respond: (response) => headless((nudger) => nudger.respond(response)),
};
