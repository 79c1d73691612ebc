import type { Instant } from '../time/days';
import type { Due } from '../time/due';
import { nudgesAhead } from './itemNudges';
import type { Outlook } from './outlook';
import { byTime, type Nudge } from './records';

export interface ExplainedNudge {
  fireAt: Instant;
  reason: 'early' | 'gap' | 'eve' | 'slot' | 'lastCall' | 'chase';
}

function reasonFor({ kind, silent, inGap, fireAt, dueAt }: Nudge, outlook: Outlook): ExplainedNudge['reason'] {
  if (kind !== 'pre_due') return kind === 'last_call' ? 'lastCall' : 'chase';
  if (inGap) return silent ? 'early' : 'gap';
  return fireAt === outlook.timesOf(dueAt).eveStart ? 'eve' : 'slot';
}

/** When and why an item will be nudged, by time, beyond the plan's two weeks too. `stored` is that item's own. */
export function explainNudges(dueAt: Due, stored: readonly Nudge[], outlook: Outlook): ExplainedNudge[] {
  const forThisDate = stored.filter((nudge) => nudge.dueAt === dueAt);
  return nudgesAhead('', dueAt, forThisDate, outlook)
    .sort(byTime)
    .map((nudge) => ({ fireAt: nudge.fireAt, reason: reasonFor(nudge, outlook) }));
}
