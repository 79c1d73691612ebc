import { createStore } from 'zustand/vanilla';
import { hasIntegrations } from '@/data/integrations/connections';
import { MINUTE } from '@/domain/time/days';
import { http } from '@/platform/http/adapter';
import { randomBytes } from '@/platform/random';
import { core } from '../core/live';
import { changesDevice, changesRecords } from '../core/news';
import type { News } from '../core/types';
import type { Integrations } from './integrations';

/** Moves on when the queue or the bot changes by itself. */
export const integrationsRevision = createStore<number>(() => 0);

let integrations: Integrations | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

export async function loadIntegrations(): Promise<Integrations> {
  const { createIntegrations } = await import('./integrations');
  const onChange = (): void => integrationsRevision.setState((revision) => revision + 1);
  return (integrations ??= createIntegrations({ core, http, randomBytes, onChange }));
}

function runIn(waitMs: number | null): void {
  clearTimeout(timer);
  if (waitMs !== null) timer = setTimeout(() => void run().catch(console.error), waitMs);
}

async function run(): Promise<void> {
  if (!core.state.getState().device.proUnlocked || !(await core.read(hasIntegrations))) return;
  // In case this run fails.
  runIn(MINUTE);
  const nextAt = await (await loadIntegrations()).run();
  runIn(nextAt === null ? null : nextAt - core.now());
}

export const runIntegrationsSoon = (): void => runIn(0);

const matters = (news: News): boolean =>
  news.type === 'wake' || changesDevice(news, 'proUnlocked') || changesRecords(news, 'item');

export function startIntegrations(): void {
  core.follow(matters, run);
}
