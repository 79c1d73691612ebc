import { calendar } from '@/platform/calendar/adapter';
import { scheduler } from '@/platform/scheduler/adapter';
import { core } from '../core/live';
import { createNudger, type Nudger } from './nudger';
import { createPlanStore } from './planStore';

export const plan = createPlanStore();

function start(): Nudger {
  const started = createNudger(core, { scheduler, calendar }, plan);
  scheduler.onResponse((response) => void started.respond(response).catch(console.error));
  return started;
}

let nudger: Nudger | undefined;

/** Starts nudging, once. */
export const startNudges = (): Nudger => (nudger ??= start());
