import {
  changeWebhook,
  clearLane,
  deleteWebhook,
  findBacklog,
  findWebhooks,
  storeWebhook,
  type Backlog,
} from '@/data/integrations/deliveries';
import { findLiveWebhooks, lateSweptTo } from '@/data/integrations/connections';
import type { Writer } from '@/data/records/writer';
import { addDays, dayOf } from '@/domain/time/days';
import { turnedLate } from '@/domain/integrations/itemEvents';
import { SECRET_BYTES, secretFrom, signedHeaders } from '@/domain/integrations/signature';
import type { Webhook } from '@/domain/integrations/webhooks';
import { httpsAddress } from '@/domain/web/https';
import { boundSecret } from './boundSecret';
import { queueHappenings } from './outbox';
import type { IntegrationNeeds, Receiver } from './types';

export type WebhookForm = Pick<Webhook, 'url' | 'events' | 'enabled'> & { id?: string };
export type WebhookFault = 'url' | 'events' | 'repeated';

export interface WebhookReport extends Webhook {
  /** Null for one that was imported or restored, until it is saved again. */
  secret: string | null;
  backlog: Backlog;
}

export interface Webhooks {
  list(): Promise<WebhookReport[]>;
  save(form: WebhookForm): Promise<{ id: string; hasNewSecret: boolean } | { fault: WebhookFault }>;
  remove(id: string): Promise<void>;
  /** Queues `item.late` for what has turned late since the last sweep. */
  sweep(): Promise<void>;
  receiver(id: string): Promise<Receiver | null>;
}

/** Crossing time zones can put the date back this far. Further than that, the clock was wrong. */
const MOST_DAYS_BACK = 2;
/** Standard Webhooks asks for 15 to 30 seconds, and background work has little more than that in all. */
const CALL_TIMEOUT_MS = 15_000;

export function createWebhooks({ core, http, randomBytes }: IntegrationNeeds): Webhooks {
  const secretOf = (id: string) => boundSecret(core.secrets, `webhook-${id.replace(/[^\w-]/g, '_')}`);

  async function sweepIn(writer: Writer): Promise<void> {
    const [sweptTo, today] = [await lateSweptTo.read(writer.db), dayOf(writer.now)];
    if (today <= sweptTo && sweptTo <= addDays(today, MOST_DAYS_BACK)) return;
    await lateSweptTo.write(writer.db, today);
    const late = turnedLate(core.state.getState().open, sweptTo || today, today);
    await queueHappenings(writer, await findLiveWebhooks(writer.db), late);
  }

  return {
    list: async () =>
      Promise.all(
        (await core.read(findWebhooks)).map(async (webhook) => ({
          ...webhook,
          secret: await secretOf(webhook.id).readFor(webhook.url),
          backlog: await core.read((db) => findBacklog(db, webhook.id)),
        })),
      ),

    async save({ id = core.newId(), url: typed, events, enabled }) {
      const url = httpsAddress(typed)?.href;
      if (!url) return { fault: 'url' };
      if (!events.length) return { fault: 'events' };
      const stored = await core.read(findWebhooks);
      if (stored.some((other) => other.url === url && other.id !== id)) return { fault: 'repeated' };

      // Another host is another receiver: it gets a secret of its own, and none of the old one's calls.
      const isNewHost = (await secretOf(id).readFor(url)) === null;
      if (isNewHost) await secretOf(id).storeFor(url, secretFrom(randomBytes(SECRET_BYTES)));
      await core.write('app', async (writer) => {
        // First, so that a new webhook hears nothing of what was late before it.
        await sweepIn(writer);
        if (isNewHost) await clearLane(writer.db, id);
        const lastStatus = stored.find((same) => same.id === id && same.url === url)?.lastStatus ?? null;
        await storeWebhook(writer.db, { id, url, events, enabled, lastStatus });
      });
      return { id, hasNewSecret: isNewHost };
    },

    async remove(id) {
      await core.write('app', ({ db }) => deleteWebhook(db, id));
      await secretOf(id).remove();
    },

    async sweep() {
      if ((await core.read(lateSweptTo.read)) !== dayOf(core.now())) await core.write('app', sweepIn);
    },

    async receiver(id) {
      const url = (await core.read(findLiveWebhooks)).find((webhook) => webhook.id === id)?.url;
      if (!url) return null;
      const secret = await secretOf(id).readFor(url);
      if (secret === null) {
        // The phone's own backup brought the webhook here without its secret.
        await core.write('app', ({ db }) => changeWebhook(db, id, { enabled: false }));
        return null;
      }
      return ({ id: messageId, body }) =>
        http({
          url,
          body,
          headers: signedHeaders(secret, messageId, body, core.now()),
          timeoutMs: CALL_TIMEOUT_MS,
          statusOnly: true,
        });
    },
  };
}
