import type { Instant } from '../time/days';
import type { InboxAction } from './inboxFormat';
import { outcomesOf } from './outcomes';
import type { Snapshot, SnapshotAlert } from './snapshotFormat';

/**
 * The notifications that should be pending after the inbox's actions. Native code cancels the snapshot's others and
 * schedules those that are missing, which is all that Done, Undo and Snooze need.
 */
export function alertsAfter(snapshot: Snapshot, now: Instant, actions: readonly InboxAction[]): SnapshotAlert[] {
  const outcomes = outcomesOf(snapshot, actions);
  const kept = snapshot.alerts.filter(({ itemIds }) => !itemIds.length || itemIds.some((id) => !outcomes.has(id)));
  const replacements = [...outcomes].flatMap(([id, { doneAt, snooze }]) =>
    snooze && doneAt === null ? [{ content: snooze.content, fireAt: snooze.fireAt, itemIds: [id] }] : [],
  );
  return [...kept, ...replacements].filter(({ fireAt }) => fireAt > now);
}
