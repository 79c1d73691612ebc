import type { Item } from '../records/types';
import { isSameRepeat } from './comparing';
import { itemForTurn, passesOverDays } from './series';
import type { TurnItem } from './types';

// How a series stands, judged by its turns. `closed` holds its recently closed ones, the latest closed first.

const endsByCancel = ({ turn, cancelledAt }: Item): boolean => cancelledAt !== null && turn?.endedAt === cancelledAt;

export const wasSkipped = (item: Item): boolean =>
  item.turn !== null && item.status === 'cancelled' && !endsByCancel(item);

/** Closing a turn later, on a device that had not heard of the end, outranks it. */
export function hasEnded([latest]: readonly TurnItem[]): boolean {
  return latest?.turn.endedAt !== undefined && latest.turn.endedAt >= (latest.completedAt ?? latest.cancelledAt ?? 0);
}

const inSeriesOrder = (turns: readonly TurnItem[]): TurnItem[] =>
  [...turns].sort((a, b) => a.turn.number - b.turn.number || (a.id < b.id ? -1 : 1));

export const lastOf = (turns: readonly TurnItem[]): TurnItem | undefined => inSeriesOrder(turns).at(-1);

/** Whether `next` was made from `before` as it stood prior to an edit that was meant for the rest too. */
function missesAnEdit(next: TurnItem, before: TurnItem): boolean {
  if (next.turn.number - (next.turn.passedOver ?? 0) !== before.turn.number + 1) return false;
  const handedOn = ({ title, personId, direction, urgency }: Item, { turn }: TurnItem): string =>
    JSON.stringify([title, personId, direction, urgency, turn.time]);
  return (
    handedOn(next, next) !== handedOn(itemForTurn(before, next.turn), before) ||
    !isSameRepeat(next.turn.repeat, before.turn.repeat)
  );
}

/** The open turns that a series must give up. It keeps the last that the user worked on, or else the last of all. */
export function spareTurns(
  open: readonly TurnItem[],
  closed: readonly TurnItem[],
  untouched: ReadonlySet<string>,
): TurnItem[] {
  if (closed[0] && endsByCancel(closed[0])) return [...open];
  const last = lastOf(closed);
  const isOutdated = (item: TurnItem): boolean =>
    last !== undefined &&
    ((passesOverDays(item.turn.repeat) && item.turn.number < last.turn.number) || missesAnEdit(item, last));
  const kept = lastOf(open.filter(({ id }) => !untouched.has(id))) ?? lastOf(open.filter((item) => !isOutdated(item)));
  return open.filter((item) => item !== kept);
}
