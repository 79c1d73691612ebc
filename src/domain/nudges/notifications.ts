import { groupBy, idsOf } from '../common/collections';
import { addDays, daysFrom, instantAt, type Instant } from '../time/days';
import { dueBetween, dueBy } from '../time/dueRanges';
import type { Item } from '../records/types';
import { isWorkingDay } from '../time/workingTime';
import { PLAN_DAYS, startOfMinute, type Outlook } from './outlook';
import { byTime, type Nudge } from './records';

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

function briefs(open: readonly Item[], { today, now, settings }: Outlook): PlannedNotification[] {
  if (!settings.morningBriefEnabled) return [];
  const ids = idsOf(open);
  return daysFrom(today, PLAN_DAYS).flatMap((day) => {
    const fireAt = instantAt(day, settings.morningBriefAt);
    const itemIds = ids.slice(0, dueBy(open, day).length);
    const hasNews = isWorkingDay(day, settings) ? itemIds.length > 0 : dueBetween(open, day, day).length > 0;
    if (fireAt <= now || !hasNews) return [];
    return { id: `brief-${day}`, fireAt, kind: 'brief', itemIds, silent: false, nudges: [] };
  });
}

function reopenNotice(open: readonly Item[], { today, settings }: Outlook): PlannedNotification[] {
  if (!open.some(({ dueAt }) => dueAt !== null)) return [];
  const fireAt = instantAt(addDays(today, PLAN_DAYS), settings.workStart);
  return [{ id: 'reopen', fireAt, kind: 'reopen', itemIds: [], silent: false, nudges: [] }];
}

function inOneMinute(nudges: Nudge[], room: number): PlannedNotification[] {
  const early = nudges.filter(({ silent }) => silent);
  const ringing = nudges.filter(({ silent }) => !silent);
  const shared = early.length ? [covering(early)] : [];
  // An item's pre-due nudge and last call can share a minute. They need only one notification.
  const singles = groupBy(ringing, ({ itemId }) => itemId);
  const fit = singles.size + shared.length <= room;
  return [...(fit ? Array.from(singles.values(), covering) : [covering(ringing)]), ...shared];
}

/** Every notification that the plan calls for, by time, before the budget is applied. */
export function notificationsFor(open: readonly Item[], upcoming: Nudge[], outlook: Outlook): PlannedNotification[] {
  const fixed = [...briefs(open, outlook), ...reopenNotice(open, outlook)];
  const taken = new Set(fixed.map(({ fireAt }) => fireAt));
  const forNudges = [...groupBy(upcoming, ({ fireAt }) => startOfMinute(fireAt))].flatMap(([minute, nudges]) =>
    inOneMinute(nudges, MOST_IN_A_MINUTE - Number(taken.has(minute))),
  );
  return [...fixed, ...forNudges].sort(byTime);
}
