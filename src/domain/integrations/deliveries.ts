import { MINUTE, type Instant } from '../time/days';
import { jsonIn, textAt } from '../web/json';
import type { SentEvent } from './webhooks';

/** One call in the queue. It leaves the queue only by succeeding, or by being removed. */
export interface Delivery {
  /** The same for every try, so that the receiver can tell a repeat. */
  id: string;
  /** Null for a reply from the bot. */
  webhookId: string | null;
  event: SentEvent | null;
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
/** The calls behind one that met these would only meet the same, and use up their own tries. */
const OVERLOADED: readonly (number | null)[] = [NO_ANSWER, 429, 502, 503, 504];

const BACKOFF = [MINUTE / 2, 5 * MINUTE, 30 * MINUTE];
export const LONGEST_WAIT = 6 * 60 * MINUTE;

/** Our own backoff, or what the server asks for if that is longer. */
export const waitAfter = (attempts: number, retryAfterSeconds: number): number =>
  Math.min(LONGEST_WAIT, Math.max(BACKOFF[Math.min(attempts, BACKOFF.length) - 1] ?? 0, retryAfterSeconds * 1000));

export const hasRetriesLeft = (attempts: number): boolean => attempts <= BACKOFF.length;

/**
 * Which of one receiver's waiting calls, given oldest first, goes next, and when. None passes an earlier one about the
 * same promise, so a retry cannot arrive after the event that takes it back.
 */
export function nextInLine(waiting: readonly Delivery[]): { delivery: Delivery; at: Instant } | undefined {
  const restUntil = Math.max(
    0,
    ...waiting.map(({ lastStatus, nextAt }) => (OVERLOADED.includes(lastStatus) ? (nextAt ?? 0) : 0)),
  );
  const subjects = new Set<string>();
  let next: ReturnType<typeof nextInLine>;
  for (const delivery of waiting) {
    const subject = textAt(jsonIn(delivery.body), 'data', 'id') || delivery.id;
    const at = Math.max(restUntil, delivery.nextAt ?? 0);
    if (!subjects.has(subject) && (!next || at < next.at)) next = { delivery, at };
    subjects.add(subject);
  }
  return next;
}
