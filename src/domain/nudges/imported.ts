import { groupBy } from '../common/collections';
import { startOfDay } from '../time/days';
import { deadlineOf, dueDay, type Due } from '../time/due';
import type { Item, Postponement } from '../records/types';
import { previousWorkingDay, type WorkingWeek } from '../time/workingTime';
import type { Nudge } from './records';

/** A backup need hold no more than this about a nudge. */
type BackedUpNudge = Pick<Nudge, 'id' | 'itemId' | 'fireAt' | 'kind' | 'state'> & {
  dueAt?: Due | null;
  inGap?: boolean;
  silent?: boolean;
};

interface RestOfBackup {
  items: readonly Pick<Item, 'id' | 'dueAt'>[];
  postponements: readonly Pick<Postponement, 'itemId' | 'fromDueAt' | 'at'>[];
  week: WorkingWeek;
}

/** The fired nudges of a backup, with what the file leaves out worked out from their items. */
export function importedNudges(fired: readonly BackedUpNudge[], { items, postponements, week }: RestOfBackup): Nudge[] {
  if (fired.length === 0) return [];
  const dueDates = new Map(items.map(({ id, dueAt }) => [id, dueAt]));
  const moves = groupBy(
    [...postponements].sort((a, b) => a.at - b.at),
    ({ itemId }) => itemId,
  );

  function dueWhenFired({ itemId, fireAt, kind }: BackedUpNudge): Due | null | undefined {
    const nextMove = moves.get(itemId)?.find(({ at }) => at >= fireAt);
    const due = nextMove ? nextMove.fromDueAt : dueDates.get(itemId);
    // A chase that came before this date was for an older one.
    return due && kind === 'late_chase' && fireAt < deadlineOf(due) ? null : due;
  }

  return fired.flatMap((nudge) => {
    const { id, itemId, fireAt, kind, state, inGap = false } = nudge;
    const dueAt = nudge.dueAt ?? dueWhenFired(nudge);
    // A reminder's own time says whether it has rung.
    if (!dueAt || kind === 'reminder' || !dueDates.has(itemId)) return [];
    const eveStart = startOfDay(previousWorkingDay(dueDay(dueAt), week));
    const silent = nudge.silent ?? (kind === 'pre_due' && fireAt < eveStart);
    return { id, itemId, fireAt, kind, state, dueAt, inGap, silent, osNotificationId: null, hours: null };
  });
}
