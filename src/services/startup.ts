import { MINUTE } from '@/domain/days';
import { onResume } from '@/platform/device';
import { core } from './core/live';
import { startPro } from './pro/live';

function tickEachMinute(): void {
  setTimeout(() => void core.wake().finally(tickEachMinute), MINUTE - (core.now() % MINUTE));
}

/** Everything that can wait until the first screen shows. */
export async function startFollowing(): Promise<void> {
  onResume(() => void core.wake('resume'));
  tickEachMinute();
  startPro();
  await core.wake('launch');
}
