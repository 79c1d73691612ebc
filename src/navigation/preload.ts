import type { Route } from '@/components/routes';
import { LedgerScreen } from '@/features/ledger';
import { PeopleScreen } from '@/features/people';
import { STACK_ROUTES } from './stackRoutes';

const OFTEN_OPENED = ['Capture', 'Item', 'Review'];

/** Fetches the code of the screens most likely to be opened next. One that fails is fetched again when opened. */
export async function preloadScreens(): Promise<void> {
  const stacked = STACK_ROUTES.filter(({ name }) => OFTEN_OPENED.includes(name)).map(({ screen }) => screen);
  const screens: Route['screen'][] = [LedgerScreen, PeopleScreen, ...stacked];
  await Promise.allSettled(screens.map((screen) => screen.preload?.()));
}
