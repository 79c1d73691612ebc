import { MINUTE } from '@/domain/days';
import { onResume } from '@/platform/device';
import { core } from './core/live';
import { startIntegrations } from './integrations/live';
import { startNudges } from './nudges/live';
import type { Nudger } from './nudges/nudger';
import { startOutside } from './outside/live';
import { startPro } from './pro/live';
import { startReminders } from './reminders/live';
import { startSync } from './sync/live';
import { startWidgets } from './widgets/live';

function tickEachMinute(): void {
  setTimeout(() => void core.wake().finally(tickEachMinute), MINUTE - (core.now() % MINUTE));
}

/** Starts all that reacts to a change, with or without a screen. Calling it again does no harm. */
export function startFollowers(): Promise<Nudger> {
  startPro();
  startReminders();
  startIntegrations();
  startSync();
  startWidgets();
  startOutside();
  return startNudges();
}

/** Everything that can wait until the first screen shows. */
export async function startFollowing(): Promise<void> {
  onResume(() => void core.wake('resume'));
  tickEachMinute();
  await startFollowers();
  await core.wake('launch');
}
