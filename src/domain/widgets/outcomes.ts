import { dayOf, type Instant } from '../time/days';
import type { InboxAction } from './inboxFormat';
import type { Snapshot, SnapshotItem, SnoozeChoice } from './snapshotFormat';

/** What the actions in the inbox will have done to one item, once the app applies them. */
export interface Outcome {
  item: SnapshotItem;
  doneAt: Instant | null;
  snooze: SnoozeChoice | null;
}

export const inActionOrder = <Action extends Pick<InboxAction, 'at' | 'id'>>(actions: readonly Action[]): Action[] =>
  [...actions].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));

/** By item id. It holds only the items that end up done or snoozed. */
export function outcomesOf(snapshot: Snapshot, actions: readonly InboxAction[]): Map<string, Outcome> {
  const outcomes = new Map<string, Outcome>();
  for (const action of inActionOrder(actions)) {
    if (action.kind === 'capture' || snapshot.appliedActionIds.includes(action.id)) continue;
    const item = snapshot.items[action.itemId];
    if (!item) continue;
    const outcome = outcomes.get(action.itemId) ?? { item, doneAt: null, snooze: null };
    if (action.kind === 'done') outcome.doneAt ??= action.at;
    else if (action.kind === 'undo') outcome.doneAt = null;
    else if (outcome.doneAt === null) {
      const choices = snapshot.snoozes[action.itemId]?.choices;
      outcome.snooze = choices?.find(({ lastTapDay }) => lastTapDay >= dayOf(action.at)) ?? outcome.snooze;
    }
    if (outcome.doneAt === null && !outcome.snooze) outcomes.delete(action.itemId);
    else outcomes.set(action.itemId, outcome);
  }
  return outcomes;
}
