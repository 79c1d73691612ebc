import type { Instant } from '../time/days';
import type { InboxAction } from './inboxFormat';
import { droppedTurns, isDone, outcomesOf } from './outcomes';
import type { Snapshot, SnapshotAlert } from './snapshotFormat';

/**
 * The notifications that should be pending after the inbox's actions. Native code cancels the snapshot's others and
 * schedules those that are missing, which is all that Done, Undo and Snooze need.
 */
export function alertsAfter(snapshot: Snapshot, now: Instant, actions: readonly InboxAction[]): SnapshotAlert[] {
  const outcomes = outcomesOf(snapshot, actions);
  const dropped = droppedTurns(snapshot, outcomes);
  const isClosed = (id: string): boolean => dropped.has(id) || isDone(outcomes.get(id));
  const kept = snapshot.alerts.filter(
    ({ itemIds, outlastsSnooze }) =>
      !itemIds.length || itemIds.some((id) => !isClosed(id) && (outlastsSnooze || !outcomes.has(id))),
  );
  const replacements = [...outcomes].flatMap(([id, { snooze }]) =>
    snooze && !isClosed(id)
      ? [{ content: snooze.content, fireAt: snooze.fireAt, itemIds: [id], outlastsSnooze: false }]
      : [],
  );
  return [...kept, ...replacements].filter(({ fireAt }) => fireAt > now);
}
