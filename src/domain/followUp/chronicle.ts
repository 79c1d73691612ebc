import type { FollowUp, Item, Postponement } from '../records/types';
import { dayOf, MINUTE, type Day, type Instant } from '../time/days';
import { dueDay } from '../time/due';

/** Copying a draft and then handing it over is one follow-up, not two. */
const SAME_FOLLOW_UP_MS = 10 * MINUTE;

/** An item with all that has happened to it, each list oldest first. */
export interface Chronicle {
  item: Item;
  moves: readonly Postponement[];
  followUps: readonly FollowUp[];
}

export const isJustNow = ({ at }: FollowUp, now: Instant): boolean => Math.abs(now - at) < SAME_FOLLOW_UP_MS;

/** The days that it was due before it was put off to its present one, earliest first. */
export function earlierDays({ item: { dueAt }, moves }: Chronicle): Day[] {
  const days = new Set(moves.flatMap(({ fromDueAt }) => (fromDueAt ? dueDay(fromDueAt) : [])));
  return [...days].filter((day) => dueAt && day < dueDay(dueAt)).sort();
}

/** The days of the follow-ups before the one that is being written. */
export const chasedDays = ({ followUps }: Chronicle, now: Instant): Day[] => [
  ...new Set(followUps.filter((followUp) => !isJustNow(followUp, now)).map(({ at }) => dayOf(at))),
];
