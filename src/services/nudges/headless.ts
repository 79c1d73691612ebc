import { workInBackground } from '@/platform/background/adapter';
import { core } from '../core/live';
import { startWidgets } from '../widgets/live';
import { startNudges } from './live';
import type { Nudger } from './nudger';

/** The system may have started the app for this alone, and may end it as soon as this resolves. */
async function headless(work?: (nudger: Nudger) => Promise<void>): Promise<void> {
  startWidgets();
  const nudger = await startNudges();
  await core.wake('background');
  await work?.(nudger);
  await core.settled();
}

workInBackground({
  refresh: () => headless(),
  respond: (response) => headless((nudger) => nudger.respond(response)),
}).catch(console.error);
