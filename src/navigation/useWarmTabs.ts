import { startTransition, useEffect, useState } from 'react';
import { LedgerScreen } from '@/features/ledger';
import { NotesScreen } from '@/features/notes';
import { PeopleScreen } from '@/features/people';
import { STACK_ROUTES } from './stackRoutes';

/** Lets the first screen draw, and leaves room for taps between the steps. */
const PAUSE_MS = 150;
const OFTEN_OPENED = ['Capture', 'Item', 'Ring', 'CatchUp', 'FollowUp', 'History', 'Review'];

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

/** Code that fails to load here is fetched again when its screen opens. */
async function warmUp(draw: (tab: string) => void): Promise<void> {
  const stacked = STACK_ROUTES.filter(({ name }) => OFTEN_OPENED.includes(name)).map(({ screen }) => screen);
  await pause();
  await Promise.allSettled([LedgerScreen, PeopleScreen, NotesScreen, ...stacked].map((screen) => screen.preload?.()));
  // Notes waits for a tap, since it may ask for a fingerprint.
  for (const tab of ['Ledger', 'People', 'Settings']) {
    draw(tab);
    await pause();
  }
}

/** The tabs to draw out of sight, one after another, so that the first switch to each has nothing left to do. */
export function useWarmTabs(): string[] {
  const [warm, setWarm] = useState<string[]>([]);
  useEffect(() => void warmUp((tab) => startTransition(() => setWarm((tabs) => [...tabs, tab]))), []);
  return warm;
}
