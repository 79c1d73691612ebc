import {
  changeDelivery,
  changeWebhook,
  deleteDelivery,
  findNextDue,
  findNextTime,
  holdLane,
  releaseBeyond,
  type Lane,
} from '@/data/integrations/deliveries';
import type { Db } from '@/data/database/open';
import type { Instant } from '@/domain/time/days';
import { hasRetriesLeft, LONGEST_WAIT, NO_ANSWER, waitAfter, type Delivery } from '@/domain/integrations/deliveries';
import { isSuccess } from '@/domain/web/https';
import type { HttpReply } from '@/platform/http/types';
import type { IntegrationNeeds, Receiver } from './types';

const TOO_MANY_REQUESTS = 429;
/** Background work is given about 30 seconds, and the last call may take 10 more than this. */
const TURN_MS = 10_000;

async function record(db: Db, delivery: Delivery, reply: HttpReply | null, now: Instant): Promise<void> {
  const { id, webhookId } = delivery;
  const lastStatus = reply?.status ?? NO_ANSWER;
  if (webhookId !== null) await changeWebhook(db, webhookId, { lastStatus });
  if (isSuccess(lastStatus)) return deleteDelivery(db, id);

  const attempts = delivery.attempts + 1;
  const retryAt = now + waitAfter(attempts, reply?.retryAfterSeconds ?? 0);
  await changeDelivery(db, id, { attempts, lastStatus, nextAt: hasRetriesLeft(attempts) ? retryAt : null });
  // The calls behind it would only meet the same, and use up their own tries.
  if (lastStatus === NO_ANSWER || lastStatus === TOO_MANY_REQUESTS) await holdLane(db, webhookId, retryAt);
}

/**
 * Sends a lane's due calls in order, and gives the time of its next one. The receiver is looked up for each call,
 * since the user may have just changed it.
 */
export async function sendDue(
  { core }: IntegrationNeeds,
  lane: Lane,
  findReceiver: () => Promise<Receiver | null>,
): Promise<Instant | null> {
  const endAt = core.now() + TURN_MS;
  const nextTime = (): Promise<Instant | null> => core.read((db) => findNextTime(db, lane));
  if (((await nextTime()) ?? 0) > core.now() + LONGEST_WAIT) {
    await core.write('app', ({ db, now }) => releaseBeyond(db, now + LONGEST_WAIT, now));
  }

  while (core.now() < endAt) {
    const delivery = await core.read((db) => findNextDue(db, lane, core.now()));
    if (!delivery) break;
    const receiver = core.state.getState().device.proUnlocked && (await findReceiver());
    if (!receiver) return null;
    const reply = await receiver(delivery);
    await core.write('app', ({ db, now }) => record(db, delivery, reply, now));
  }
  return nextTime();
}
