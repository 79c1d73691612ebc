import { MINUTE, type Instant } from '../time/days';
import type { ItemEvent } from './webhooks';

/** One call in the queue. It leaves the queue only by succeeding, or by being removed. */
export interface Delivery {
  /** The same for every try, so that the receiver can tell a repeat. */
  id: string;
  /** Null for a reply from the bot. */
  webhookId: string | null;
  event: ItemEvent | null;
  /** What the user knows it by. */
  label: string;
  body: string;
  attempts: number;
  /** Null once it has failed for good. */
  nextAt: Instant | null;
  /** 0 when no answer came. */
  lastStatus: number | null;
}

export type Call = Pick<Delivery, 'id' | 'webhookId' | 'event' | 'label' | 'body'>;

export const NO_ANSWER = 0;
export const CALL_TIMEOUT_MS = 10_000;

const BACKOFF = [MINUTE / 2, 5 * MINUTE, 30 * MINUTE];
export const LONGEST_WAIT = 6 * 60 * MINUTE;

/** Our own backoff, or what the server asks for if that is longer. */
export const waitAfter = (attempts: number, retryAfterSeconds: number): number =>
  Math.min(LONGEST_WAIT, Math.max(BACKOFF[Math.min(attempts, BACKOFF.length) - 1] ?? 0, retryAfterSeconds * 1000));

export const hasRetriesLeft = (attempts: number): boolean => attempts <= BACKOFF.length;
