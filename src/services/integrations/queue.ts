import {
  changeDelivery,
  changeWebhook,
  deleteDelivery,
  findWaiting,
  releaseBeyond,
  type Lane,
} from '@/data/integrations/deliveries';
import type { Db } from '@/data/database/open';
import { MINUTE, type Instant } from '@/domain/time/days';
import {
  hasRetriesLeft,
  LONGEST_WAIT,
  nextInLine,
  NO_ANSWER,
  waitAfter,
  type Delivery,
} from '@/domain/integrations/deliveries';
import { GONE } from '@/domain/integrations/webhooks';
import { isSuccess } from '@/domain/web/https';
import type { HttpReply } from '@/platform/http/types';
import type { IntegrationNeeds, Receiver } from './types';

/** Background work is given about 30 seconds, and the last call may take 15 more than this. */
const TURN_MS = 10_000;
const OFFLINE_WAIT = MINUTE;

async function record(db: Db, delivery: Delivery, reply: HttpReply | null, now: Instant): Promise<void> {
  const { id, webhookId } = delivery;
  const lastStatus = reply?.status ?? NO_ANSWER;
  if (webhookId !== null) await changeWebhook(db, webhookId, { lastStatus });
  if (isSuccess(lastStatus)) return deleteDelivery(db, id);
  if (lastStatus === GONE && webhookId !== null) return changeWebhook(db, webhookId, { enabled: false });

  const attempts = delivery.attempts + 1;
  const retryAt = now + waitAfter(attempts, reply?.retryAfterSeconds ?? 0);
  await changeDelivery(db, id, { attempts, lastStatus, nextAt: hasRetriesLeft(attempts) ? retryAt : null });
}

/**
 * Sends a lane's due calls in order, and gives the time of its next one. The receiver is looked up for each call,
 * since the user may have just changed it.
 */
export async function sendDue(
  { core, isOnline }: IntegrationNeeds,
  lane: Lane,
  findReceiver: () => Promise<Receiver | null>,
): Promise<Instant | null> {
  const endAt = core.now() + TURN_MS;
  for (;;) {
    const next = nextInLine(await core.read((db) => findWaiting(db, lane)));
    if (!next) return null;
    if (next.at > core.now() + LONGEST_WAIT) {
      await core.write('app', ({ db, now }) => releaseBeyond(db, now + LONGEST_WAIT, now));
      continue;
    }
    if (next.at > core.now() || core.now() >= endAt) return next.at;

    const receiver = core.state.getState().device.proUnlocked && (await findReceiver());
    if (!receiver) return null;
    const reply = await receiver(next.delivery);
    // Asked only after a failure, since a receiver on the same Wi-Fi can answer with no internet.
    if (!reply && !(await isOnline())) return core.now() + OFFLINE_WAIT;
    await core.write('app', ({ db, now }) => record(db, next.delivery, reply, now));
  }
}
