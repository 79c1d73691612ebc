import { hasIntegrations } from '@/data/integrations/connections';
import { MINUTE } from '@/domain/time/days';
import { isOnline, onOnline } from '@/platform/connection';
import { http } from '@/platform/http/adapter';
import { randomBytes } from '@/platform/random';
import { core } from '../core/live';
import { changesDevice, changesRecords } from '../core/news';
import type { News } from '../core/types';
import { createIntegrations, type Integrations } from './integrations';

let integrations: Integrations | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function connect(): Integrations {
  onOnline(runIntegrationsSoon);
  return createIntegrations({ core, http, isOnline, randomBytes });
}

export const liveIntegrations = (): Integrations => (integrations ??= connect());

function runIn(waitMs: number | null): void {
  clearTimeout(timer);
  if (waitMs !== null) timer = setTimeout(() => void run().catch(console.error), waitMs);
}

async function run(): Promise<void> {
  if (!core.state.getState().device.proUnlocked || !(await core.read(hasIntegrations))) return;
  // In case this run fails.
  runIn(MINUTE);
  const nextAt = await liveIntegrations().run();
  runIn(nextAt === null ? null : nextAt - core.now());
}

export const runIntegrationsSoon = (): void => runIn(0);

const matters = (news: News): boolean =>
  news.type === 'wake' || changesDevice(news, 'proUnlocked') || changesRecords(news, 'item');

export function startIntegrations(): void {
  core.follow(matters, run);
}
