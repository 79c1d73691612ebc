import { startTransition, useEffect, useState } from 'react';
import { allowMotion } from '@/components/motion/readiness';
import { core } from '@/services/core/live';
import { rehearseDraft, rehearseNames, rehearseReading, rehearseSearch } from './rehearsals';
import { STACK, TABS, type TabName } from './routes';

const PAUSE_MS = 60;
/** Whoever has just saved something is likely to tap again, and its motion is still playing. */
const PAUSE_AFTER_A_CHANGE_MS = 900;

/** Resolves after a pause in which nothing was saved, so that a tap is never kept waiting behind several steps. */
async function lull(pause = PAUSE_MS): Promise<void> {
  const before = core.state.getState();
  await new Promise((resolve) => setTimeout(resolve, pause));
  await core.read(async () => undefined);
  if (core.state.getState() !== before) await lull(PAUSE_AFTER_A_CHANGE_MS);
}

async function warmUp(draw: (tab: TabName) => void): Promise<void> {
  // Notes is not drawn ahead, since it may ask for a fingerprint.
  const steps = [
    allowMotion,
    () => draw('Ledger'),
    STACK.Capture.screen,
    rehearseNames,
    rehearseReading,
    STACK.Item.screen,
    () => draw('People'),
    () => draw('Settings'),
    core.newId,
    rehearseSearch,
    rehearseDraft,
    STACK.FollowUp.screen,
    TABS.Notes.screen,
  ];
  for (const step of steps) {
    await lull();
    step();
  }
}

/** The tabs to draw out of sight, so that the first switch to each has nothing left to do. */
export function useWarmTabs(): TabName[] {
  const [warm, setWarm] = useState<TabName[]>([]);
  useEffect(() => void warmUp((tab) => startTransition(() => setWarm((tabs) => [...tabs, tab]))), []);
  return warm;
}
