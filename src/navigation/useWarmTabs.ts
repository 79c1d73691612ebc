import { startTransition, useEffect, useState } from 'react';
import { LedgerScreen } from '@/features/ledger';
import { NotesScreen } from '@/features/notes';
import { PeopleScreen } from '@/features/people';
import { core } from '@/services/core/live';
import { STACK_ROUTES } from './stackRoutes';

const PAUSE_MS = 60;

type Step = () => unknown;

const codeOf = (...names: string[]): Step[] =>
  STACK_ROUTES.flatMap(({ name, screen }) => (names.includes(name) && screen.preload) || []);

/** Resolves after a pause in which nothing was saved, so that a tap is never kept waiting behind several steps. */
async function lull(): Promise<void> {
  const before = core.state.getState();
  await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  await core.read(async () => undefined);
  if (core.state.getState() !== before) await lull();
}

async function warmUp(draw: (tab: string) => void): Promise<void> {
  const steps: Step[] = [
    LedgerScreen.preload,
    () => draw('Ledger'),
    ...codeOf('Capture', 'Item'),
    PeopleScreen.preload,
    () => draw('People'),
    () => draw('Settings'),
    // Notes is not drawn ahead, since it may ask for a fingerprint.
    NotesScreen.preload,
    ...codeOf('Ring', 'CatchUp', 'FollowUp', 'History', 'Review'),
  ];
  for (const step of steps) {
    await lull();
    // Code that fails to load here is fetched again when its screen opens.
    await Promise.allSettled([step()]);
  }
}

/** The tabs to draw out of sight, so that the first switch to each has nothing left to do. */
export function useWarmTabs(): string[] {
  const [warm, setWarm] = useState<string[]>([]);
  useEffect(() => void warmUp((tab) => startTransition(() => setWarm((tabs) => [...tabs, tab]))), []);
  return warm;
}
