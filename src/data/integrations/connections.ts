import { eq } from 'drizzle-orm';
import type { Day, Instant } from '@/domain/time/days';
import type { BotLink } from '@/domain/integrations/botLink';
import type { Call } from '@/domain/integrations/deliveries';
import type { Webhook } from '@/domain/integrations/webhooks';
import { upsertRows } from '../database/bulk';
import type { Db } from '../database/open';
import { localValue } from '../database/localValues';
import { deliveries, webhooks } from '../tables/integrations';

// The little that start-up and every transaction need. The rest is in deliveries.ts.

export const botLink = localValue<BotLink | null>('bot-link', null);

/** Items due before this day have had their `item.late`, or were late before any webhook listened. */
export const lateSweptTo = localValue<Day>('late-swept-to', '');

export const findLiveWebhooks = (db: Db): Promise<Webhook[]> =>
  db.select().from(webhooks).where(eq(webhooks.enabled, true));

export const hasIntegrations = async (db: Db): Promise<boolean> =>
  (await findLiveWebhooks(db)).length > 0 || (await botLink.read(db)) !== null;

export const queueCalls = (db: Db, calls: readonly Call[], now: Instant): Promise<void> =>
  upsertRows(
    db,
    deliveries,
    calls.map((call) => ({ ...call, attempts: 0, nextAt: now, lastStatus: null })),
  );
