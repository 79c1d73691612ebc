import { dayOf, type Day, type Instant } from '../time/days';
import type { InboxAction } from './inboxFormat';
import type { Snapshot, SnoozeChoice } from './snapshotFormat';

/** What the actions in the inbox will have done to one item, once the app applies them. */
export interface Outcome {
  doneAt: Instant | null;
  snooze: SnoozeChoice | null;
  /** It was snoozed ahead of its turn, so its series goes on without it. */
  alone?: boolean;
}

/** By item id. It holds only the items that end up done or snoozed. */
export type Outcomes = ReadonlyMap<string, Outcome>;

export const isDone = (outcome: Outcome | undefined): boolean => (outcome?.doneAt ?? null) !== null;

/** The turns that their series has left behind without a tick of their own. */
export function droppedTurns({ series, items }: Snapshot, outcomes: Outcomes): Set<string> {
  const dropped = new Set<string>();
  for (const { passesOverDays, turnIds } of series) {
    const last = turnIds.filter((id) => outcomes.has(id)).at(-1);
    if (!passesOverDays || last === undefined) continue;
    const doneAt = outcomes.get(last)?.doneAt ?? null;
    const place = turnIds.indexOf(last);
    turnIds.forEach((id, index) => {
      const wasPast = doneAt !== null && (items[id]?.dueDay ?? '') < dayOf(doneAt);
      if ((index < place || wasPast) && !isDone(outcomes.get(id))) dropped.add(id);
    });
  }
  return dropped;
}

/** The items that are not open on `day`: done, dropped, or a turn that waits behind an earlier one. */
export function hiddenOn(day: Day, snapshot: Snapshot, outcomes: Outcomes): Set<string> {
  const hidden = droppedTurns(snapshot, outcomes);
  for (const [id, outcome] of outcomes) if (isDone(outcome)) hidden.add(id);
  for (const { turnIds } of snapshot.series) {
    const waiting = turnIds.filter((id) => !hidden.has(id) && !outcomes.get(id)?.alone).slice(1);
    for (const id of waiting) if (!outcomes.has(id) && snapshot.items[id]?.dueDay !== day) hidden.add(id);
  }
  return hidden;
}

function isAheadOfItsTurn(id: string, { series }: Snapshot, outcomes: Outcomes): boolean {
  const turnIds = series.find((each) => !each.passesOverDays && each.turnIds.includes(id))?.turnIds ?? [];
  return (turnIds.find((each) => !isDone(outcomes.get(each)) && !outcomes.get(each)?.alone) ?? id) !== id;
}

export const inActionOrder = <Action extends Pick<InboxAction, 'at' | 'id'>>(actions: readonly Action[]): Action[] =>
  [...actions].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));

export function outcomesOf(snapshot: Snapshot, actions: readonly InboxAction[]): Outcomes {
  const outcomes = new Map<string, Outcome>();
  for (const action of inActionOrder(actions)) {
    if (action.kind === 'capture' || snapshot.appliedActionIds.includes(action.id)) continue;
    if (!snapshot.items[action.itemId] || droppedTurns(snapshot, outcomes).has(action.itemId)) continue;
    const outcome = outcomes.get(action.itemId) ?? { doneAt: null, snooze: null };
    if (action.kind === 'done') outcome.doneAt ??= action.at;
    else if (action.kind === 'undo') outcome.doneAt = null;
    else if (outcome.doneAt === null) {
      const choices = snapshot.snoozes[action.itemId]?.choices;
      outcome.alone ||= isAheadOfItsTurn(action.itemId, snapshot, outcomes);
      outcome.snooze = choices?.find(({ lastTapDay }) => lastTapDay >= dayOf(action.at)) ?? outcome.snooze;
    }
    if (outcome.doneAt === null && !outcome.snooze) outcomes.delete(action.itemId);
    else outcomes.set(action.itemId, outcome);
  }
  return outcomes;
}
