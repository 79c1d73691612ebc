import { groupBy } from '../common/collections';
import type { Item } from '../records/types';
import { addDays, type Instant } from '../time/days';
import { workStartOn } from '../time/workingTime';
import { startOfMinute, type Outlook } from './outlook';
import { byTime, isReminder, type Nudge } from './records';

const MOST_IN_A_MINUTE = 3;

export type NotificationKind = 'single' | 'group' | 'brief' | 'reopen';

export interface PlannedNotification {
  /** The system's identifier for it, the same from one plan to the next. */
  id: string;
  fireAt: Instant;
  kind: NotificationKind;
  itemIds: string[];
  silent: boolean;
  /** The nudges that it covers, by time. */
  nudges: Nudge[];
}

type Contents = Pick<PlannedNotification, 'fireAt' | 'itemIds' | 'silent' | 'nudges'>;

/** A single for one item, or a group for more. Its id holds its time, so a tap's key never repeats. */
export function singleOrGroup(contents: Contents): PlannedNotification {
  const { fireAt, silent, itemIds } = contents;
  const kind = itemIds.length === 1 ? 'single' : 'group';
  const subject = kind === 'single' ? `item-${itemIds[0]}` : 'group';
  return { ...contents, kind, id: `${silent ? 'silent' : 'ringing'}-${fireAt}-${subject}` };
}

/** One notification for `nudges`, which are by time and never empty. */
function covering(nudges: Nudge[]): PlannedNotification {
  const { fireAt, silent } = nudges[0] as Nudge;
  return singleOrGroup({ fireAt, silent, nudges, itemIds: [...new Set(nudges.map(({ itemId }) => itemId))] });
}

export function reopenNotice(open: readonly Item[], { lastDay, horizon, settings }: Outlook): PlannedNotification[] {
  if (!open.some(({ dueAt, remindAt }) => dueAt !== null || (remindAt !== null && remindAt >= horizon))) return [];
  const fireAt = workStartOn(addDays(lastDay, 1), settings);
  return [{ id: 'reopen', fireAt, kind: 'reopen', itemIds: [], silent: false, nudges: [] }];
}

/** All single if they fit. Failing that, only the user's own reminders are. Failing that, none. */
function ringingIn(nudges: Nudge[], room: number): Nudge[][] {
  // An item's pre-due nudge and last call can share a minute. They need only one notification.
  const singles = [...groupBy(nudges, ({ itemId }) => itemId).values()];
  if (singles.length <= room) return singles;
  const own = singles.filter((single) => single.some(isReminder));
  if (own.length === 0 || own.length >= room) return [nudges];
  return [...own, nudges.filter(({ itemId }) => !own.some((single) => single[0]?.itemId === itemId))];
}

function inOneMinute(nudges: Nudge[], room: number): PlannedNotification[] {
  const early = nudges.filter(({ silent }) => silent);
  const ringing = nudges.filter(({ silent }) => !silent);
  const shared = early.length ? [early] : [];
  return [...ringingIn(ringing, room - shared.length), ...shared].map(covering);
}

/** `fixed`, and a notification for every nudge, by time, before the budget is applied. */
export function notificationsFor(upcoming: Nudge[], fixed: PlannedNotification[]): PlannedNotification[] {
  const taken = new Set(fixed.map(({ fireAt }) => fireAt));
  const forNudges = [...groupBy(upcoming, ({ fireAt }) => startOfMinute(fireAt))].flatMap(([minute, nudges]) =>
    inOneMinute(nudges, MOST_IN_A_MINUTE - Number(taken.has(minute))),
  );
  return [...fixed, ...forNudges].sort(byTime);
}
