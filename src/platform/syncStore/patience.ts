import type { HttpReply } from '../http/types';
import { SyncStoreError } from './types';

type Send = () => Promise<HttpReply | null>;

const BUSY = [429, 503];
/** In a row, of all requests together. */
const MOST_FAILURES = 12;
/** A longer wait pauses sync instead. */
const LONGEST_WAIT_MS = 30_000;
const USUAL_WAIT_MS = 250;
const [SMALLEST_GAP_MS, LARGEST_GAP_MS] = [25, 2000];

const sleep = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Gives a way to send one server's requests. When the server is busy, or stops answering midway, they all wait as long
 * as it asks, and then go on spaced out. The spacing narrows again with every answer.
 */
export function withPatience(): (send: Send) => Promise<HttpReply> {
  let [gap, lastSentAt, quietUntil, failures, hasAnswered] = [0, 0, 0, 0, false];
  const timeToWait = (): number => Math.max(quietUntil, lastSentAt + Math.floor(gap)) - performance.now();

  return async (send) => {
    for (;;) {
      while (timeToWait() > 0) await sleep(timeToWait());
      const sentAt = (lastSentAt = performance.now());
      const reply = await send();
      if (reply && !BUSY.includes(reply.status)) {
        [gap, failures, hasAnswered] = [gap * 0.98, 0, true];
        return reply;
      }
      const askedMs = (reply?.retryAfterSeconds ?? 0) * 1000;
      const timedOut = performance.now() - sentAt > LONGEST_WAIT_MS;
      if (++failures >= MOST_FAILURES || askedMs > LONGEST_WAIT_MS || (!reply && (!hasAnswered || timedOut))) {
        // The requests that still wait need not be spaced out to learn the same.
        if (!reply) gap = 0;
        throw new SyncStoreError(reply ? 'busy' : 'unreachable', askedMs);
      }
      // Requests that were under way together count as one warning.
      if (sentAt >= quietUntil) gap = Math.min(Math.max(SMALLEST_GAP_MS, gap * 1.5), LARGEST_GAP_MS);
      quietUntil = Math.max(quietUntil, performance.now() + (askedMs || USUAL_WAIT_MS));
    }
  };
}
