import { deleteFailed, requeueFailed, type Lane } from '@/data/integrations/deliveries';
import { findLiveWebhooks } from '@/data/integrations/connections';
import type { Instant } from '@/domain/time/days';
import { takingTurns } from '../core/turns';
import { createBot, type Bot } from './bot';
import { sendDue } from './queue';
import type { IntegrationNeeds } from './types';
import { createWebhooks, type Webhooks } from './webhooks';

export type { Backlog, Lane } from '@/data/integrations/deliveries';

export interface Integrations {
  bot: Bot;
  webhooks: Webhooks;
  sendAgain(lane: Lane): Promise<void>;
  discardFailed(lane: Lane): Promise<void>;
  /** Polls the bot and sends what is due. Gives the time at which there will be more to do. */
  run(): Promise<Instant | null>;
}

export function createIntegrations(needs: IntegrationNeeds): Integrations {
  const { core } = needs;
  const [bot, webhooks] = [createBot(needs), createWebhooks(needs)];

  const runBot = async (): Promise<(Instant | null)[]> => [await bot.poll(), await sendDue(needs, null, bot.receiver)];

  async function runWebhooks(): Promise<(Instant | null)[]> {
    await webhooks.sweep();
    const live = await core.read(findLiveWebhooks);
    return Promise.all(live.map(({ id }) => sendDue(needs, id, () => webhooks.receiver(id))));
  }

  async function runOnce(): Promise<Instant | null> {
    if (!core.state.getState().device.proUnlocked) return null;
    // Both are let finish even if one fails, or the next run could send a call that is still under way.
    const halves = [runBot(), runWebhooks()];
    await Promise.allSettled(halves);
    const times = (await Promise.all(halves)).flat().filter((time) => time !== null);
    return times.length ? Math.min(...times) : null;
  }

  // One run at a time. Every call that comes meanwhile shares the next one.
  const inTurn = takingTurns();
  let nextRun: Promise<Instant | null> | null = null;

  return {
    bot,
    webhooks,
    sendAgain: (lane) => core.write('app', ({ db, now }) => requeueFailed(db, lane, now)),
    discardFailed: (lane) => core.write('app', ({ db }) => deleteFailed(db, lane)),
    run() {
      nextRun ??= inTurn(() => {
        nextRun = null;
        return runOnce();
      });
      return nextRun;
    },
  };
}
