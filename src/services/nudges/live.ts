import { core } from '../core/live';
import type { Nudger } from './nudger';
import { createPlanStore } from './planStore';

export const plan = createPlanStore();

// Screens read `plan` from the first frame, so all else is loaded only once it is needed.
async function load(): Promise<Nudger> {
  const [{ createNudger }, { scheduler }, { calendar }] = await Promise.all([
    import('./nudger'),
    import('@/platform/scheduler/adapter'),
    import('@/platform/calendar/adapter'),
  ]);
  const nudger = createNudger(core, { scheduler, calendar }, plan);
  scheduler.onResponse((response) => void nudger.respond(response).catch(console.error));
  return nudger;
}

let loading: Promise<Nudger> | undefined;

/** Starts nudging, once. */
export const startNudges = (): Promise<Nudger> => (loading ??= load());
