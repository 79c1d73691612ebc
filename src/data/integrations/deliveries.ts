import { and, count, desc, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Instant } from '@/domain/time/days';
import type { Delivery } from '@/domain/integrations/deliveries';
import type { Webhook } from '@/domain/integrations/webhooks';
import type { Db } from '../database/open';
import { deliveries, webhooks } from '../tables/integrations';

/** A webhook's id, or null for the bot. Each lane is sent apart, so a dead receiver delays no other. */
export type Lane = Delivery['webhookId'];

export interface Backlog {
  waiting: number;
  failed: number;
  latestFailed: Delivery[];
}

const FAILED_SHOWN = 10;
const HEAD_OF_LINE = 100;
const QUEUE_ORDER = sql`rowid`;

const inLane = (lane: Lane): SQL => (lane === null ? isNull(deliveries.webhookId) : eq(deliveries.webhookId, lane));
const failedIn = (lane: Lane): SQL | undefined => and(inLane(lane), isNull(deliveries.nextAt));

export const findWebhooks = (db: Db): Promise<Webhook[]> => db.select().from(webhooks).orderBy(QUEUE_ORDER);

export async function storeWebhook(db: Db, webhook: Webhook): Promise<void> {
  await db.insert(webhooks).values(webhook).onConflictDoUpdate({ target: webhooks.id, set: webhook });
}

export async function changeWebhook(db: Db, id: string, changed: Partial<Webhook>): Promise<void> {
  await db.update(webhooks).set(changed).where(eq(webhooks.id, id));
}

export async function clearLane(db: Db, lane: Lane): Promise<void> {
  await db.delete(deliveries).where(inLane(lane));
}

export async function deleteWebhook(db: Db, id: string): Promise<void> {
  await clearLane(db, id);
  await db.delete(webhooks).where(eq(webhooks.id, id));
}

/** The oldest first. */
export const findWaiting = (db: Db, lane: Lane): Promise<Delivery[]> =>
  db
    .select()
    .from(deliveries)
    .where(and(inLane(lane), isNotNull(deliveries.nextAt)))
    .orderBy(QUEUE_ORDER)
    .limit(HEAD_OF_LINE);

export async function changeDelivery(db: Db, id: string, changed: Partial<Delivery>): Promise<void> {
  await db.update(deliveries).set(changed).where(eq(deliveries.id, id));
}

export async function deleteDelivery(db: Db, id: string): Promise<void> {
  await db.delete(deliveries).where(eq(deliveries.id, id));
}

/** For calls that were timed by a clock that has since been put back. */
export async function releaseBeyond(db: Db, limit: Instant, now: Instant): Promise<void> {
  await db.update(deliveries).set({ nextAt: now }).where(gt(deliveries.nextAt, limit));
}

export async function requeueFailed(db: Db, lane: Lane, now: Instant): Promise<void> {
  await db.update(deliveries).set({ attempts: 0, nextAt: now }).where(failedIn(lane));
}

export async function deleteFailed(db: Db, lane: Lane): Promise<void> {
  await db.delete(deliveries).where(failedIn(lane));
}

export async function findBacklog(db: Db, lane: Lane): Promise<Backlog> {
  const [{ all, waiting } = { all: 0, waiting: 0 }] = await db
    .select({ all: count(), waiting: count(deliveries.nextAt) })
    .from(deliveries)
    .where(inLane(lane));
  const latestFailed = await db
    .select()
    .from(deliveries)
    .where(failedIn(lane))
    .orderBy(desc(QUEUE_ORDER))
    .limit(FAILED_SHOWN);
  return { waiting, failed: all - waiting, latestFailed };
}
