import type { TurnItem } from '../repeats/types';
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
  nudgesOf: (turn: TurnItem) => Nudge[],
  { timesOf }: Outlook,
): Nudge[] {
  const chasedAt = new Set(ofOpenTurn.filter(isChase).map(({ fireAt }) => fireAt));
  return turns.flatMap((turn, index) => {
    const next = turns[index + 1];
    const chasedUntil = next ? timesOf(next.turn.day).midnight : Infinity;
    return nudgesOf(turn).filter((nudge) =>
      isChase(nudge) ? nudge.fireAt < chasedUntil && !chasedAt.has(nudge.fireAt) : !nudge.silent,
    );
  });
}
