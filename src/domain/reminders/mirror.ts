import { HOUR, type Instant } from '../time/days';
import type { Item } from '../records/types';

/** Long enough to untick a mistake, and short enough that the list does not grow with history. */
const DONE_KEPT = 30 * 24 * HOUR;

/** How an item and its reminder stood when this device last brought them in line. */
export interface Agreed {
  done: boolean;
  /** Changes when the item's title, person, ledger or due date does. */
  content: string;
}

export type ChangeFromReminders = { kind: 'finish'; at: Instant } | { kind: 'reopen' } | null;

/** What a tick or an untick in Reminders does to the item. `tickedAt` is null while the reminder is not ticked. */
export function changeFromReminders(item: Item, tickedAt: Instant | null, agreed?: Agreed): ChangeFromReminders {
  if (tickedAt === null) return item.status === 'done' && agreed?.done ? { kind: 'reopen' } : null;
  const isNewTick = agreed ? !agreed.done : tickedAt >= item.updatedAt;
  return item.status === 'open' && isNewTick ? { kind: 'finish', at: tickedAt } : null;
}

export const belongsInReminders = ({ status, completedAt }: Item, now: Instant): boolean =>
  status === 'open' || (completedAt !== null && now - completedAt < DONE_KEPT);

/** A reminder that the user deleted stays away until its item changes. */
export const needsNewReminder = (wanted: Agreed, agreed?: Agreed): boolean =>
  !wanted.done && (!agreed || agreed.done || agreed.content !== wanted.content);
