import type { Instant } from '../time/days';
import type { Item, PastState, Postponement } from '../records/types';

export type Standing = Pick<PastState, 'dueAt' | 'status' | 'closedAt'>;

/** How an item stood until `at`. */
export interface Change extends Standing, Pick<PastState, 'itemId' | 'at'> {
  postponed?: boolean;
}

/** An item and its changes since some instant, oldest first. It tells how the item stood at any time after that. */
export interface Trail {
  id: string;
  /** Null once it is deleted. Its days still count it. */
  item: Item | null;
  changes: readonly Change[];
}

export const standingOf = ({ dueAt, status, completedAt, cancelledAt }: Item): Standing => ({
  dueAt,
  status,
  closedAt: completedAt ?? cancelledAt,
});

export const postponementAsChange = ({ itemId, at, fromDueAt }: Postponement): Change => ({
  itemId,
  at,
  dueAt: fromDueAt,
  status: 'open',
  closedAt: null,
  postponed: true,
});

/** Null before the item was made, and after it was deleted. */
export function standingAt({ item, changes }: Trail, instant: Instant): Standing | null {
  if (item && Math.min(item.createdAt, item.completedAt ?? Infinity) > instant) return null;
  const later: Standing[] = [...changes.filter(({ at }) => at > instant), ...(item ? [standingOf(item)] : [])];
  if (!later[0]) return null;
  const { dueAt } = later[0];
  const closing = later.find(({ status }) => status !== 'open');
  return closing && (closing.closedAt ?? 0) <= instant
    ? { dueAt, status: closing.status, closedAt: closing.closedAt }
    : { dueAt, status: 'open', closedAt: null };
}
