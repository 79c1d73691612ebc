import type { TurnItem } from '../repeats/types';
import type { Instant } from '../time/days';
import type { Outlook } from './outlook';
import type { Nudge } from './records';

const isChase = ({ kind }: Nudge): boolean => kind === 'late_chase';

/**
 * What rings for the turns after a series' open one, should the app stay shut. Each is nudged as it will be once open,
 * so that opening it repeats nothing, but it has no early nudge, and it is chased only until the next turn's day and
 * never along with an earlier turn.
 */
export function laterTurnNudges(
  turns: readonly TurnItem[],
  ofOpenTurn: readonly Nudge[],
  nudgesOf: (turn: TurnItem, chasedUntil?: Instant) => Nudge[],
  { timesOf }: Outlook,
): Nudge[] {
  const chasedAt = new Set(ofOpenTurn.filter(isChase).map(({ fireAt }) => fireAt));
  const nudges: Nudge[] = [];
  turns.forEach((turn, index) => {
    const next = turns[index + 1];
    for (const nudge of nudgesOf(turn, next && timesOf(next.turn.day).midnight)) {
      if (isChase(nudge) ? !chasedAt.has(nudge.fireAt) : !nudge.silent) nudges.push(nudge);
    }
  });
  return nudges;
}
