import type { FollowUp, Postponement } from '../records/types';
import type { Instant } from '../time/days';
import type { Chronicle } from './chronicle';

export type Happening = { at: Instant } & (
  | { kind: 'captured' | 'noAnswer' | 'done' | 'cancelled' }
  | { kind: 'moved'; move: Postponement }
  | { kind: 'followedUp' | 'wroteAfter'; followUp: FollowUp }
);

/** All that has happened to an item, oldest first. */
export function timelineOf({ item, moves, followUps }: Chronicle): Happening[] {
  const closedAt = item.completedAt ?? item.cancelledAt;
  const happenings = followUps.flatMap((followUp): Happening[] => {
    const { at, noAnswerAt } = followUp;
    const kind = closedAt !== null && at > closedAt ? 'wroteAfter' : 'followedUp';
    return [{ kind, at, followUp }, ...(noAnswerAt === null ? [] : [{ kind: 'noAnswer', at: noAnswerAt } as const])];
  });
  for (const move of moves) happenings.push({ kind: 'moved', at: move.at, move });
  if (item.status !== 'open' && closedAt !== null) happenings.push({ kind: item.status, at: closedAt });
  const inOrder = happenings
    .map((happening, rank) => ({ happening, rank }))
    .sort((a, b) => a.happening.at - b.happening.at || a.rank - b.rank);
  return [{ kind: 'captured', at: item.createdAt }, ...inOrder.map(({ happening }) => happening)];
}
