import { MINUTE } from '@/domain/time/days';
import { onResume } from '@/platform/device';
import { core } from './core/live';
import { keepHistorySummarised } from './history/summaries';
import { startIntegrations } from './integrations/live';
import { startNudges } from './nudges/live';
import type { Nudger } from './nudges/nudger';
import { startReceivingShares } from './capture/live';
import { startPro } from './pro/live';
import { startReminders } from './reminders/live';
import { keepLookingForChanges, startSync } from './sync/live';
import { startWidgets } from './widgets/live';

function tickEachMinute(): void {
  setTimeout(() => void core.wake().finally(tickEachMinute), MINUTE - (core.now() % MINUTE));
}

function startEach(): Nudger {
  startPro();
  startReminders();
  startIntegrations();
  startSync();
  startWidgets();
  startReceivingShares();
  return startNudges();
}

let followers: Nudger | undefined;
let watchingClock = false;

/** Starts all that reacts to a change, with or without a screen. Calling it again does no harm. */
export const startFollowers = (): Nudger => (followers ??= startEach());

/** Everything that can wait until the first screen shows. Android can show a first screen many times in one run. */
export async function startFollowing(): Promise<void> {
  if (!watchingClock) {
    watchingClock = true;
    onResume(() => void core.wake('resume'));
    tickEachMinute();
    keepHistorySummarised(core);
    keepLookingForChanges();
  }
  startFollowers();
  await core.wake('launch');
}
