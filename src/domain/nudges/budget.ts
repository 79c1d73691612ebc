import { groupBy } from '../common/collections';
import { dayOf } from '../time/days';
import { singleOrGroup, type PlannedNotification } from './notifications';
import { startOfMinute } from './outlook';
import { byTime, isReminder } from './records';

/** iOS holds 64. The rest is room for what a Snooze schedules while the app is closed. */
const MOST_PENDING = 60;

interface Saving {
  applies(notification: PlannedNotification): boolean;
  /** Notifications with the same key become one. */
  keyOf(notification: PlannedNotification): string | number;
}

const minuteOf = ({ fireAt }: PlannedNotification): number => startOfMinute(fireAt);
const itsDay = ({ fireAt }: PlannedNotification): string => dayOf(fireAt);
const isOwn = ({ nudges }: PlannedNotification): boolean => nudges.some(isReminder);

/** Ways to hold fewer notifications, from the mildest on. The user's own reminders go last. */
const SAVINGS: Saving[] = [
  { applies: (each) => each.kind === 'single' && !each.silent && !isOwn(each), keyOf: minuteOf },
  { applies: (each) => !each.silent && !isOwn(each), keyOf: itsDay },
  { applies: ({ silent }) => silent, keyOf: itsDay },
  { applies: isOwn, keyOf: minuteOf },
  { applies: ({ silent }) => !silent, keyOf: itsDay },
];

function absorb(earliest: PlannedNotification, rest: PlannedNotification[]): PlannedNotification {
  const itemIds = [...new Set(earliest.itemIds.concat(...rest.map((each) => each.itemIds)))];
  const nudges = earliest.nudges.concat(...rest.map((each) => each.nudges)).sort(byTime);
  const merged = { ...earliest, itemIds, nudges };
  return earliest.kind === 'brief' ? merged : singleOrGroup(merged);
}

/** Merges notifications, which are by time, from the farthest back until few enough are left. */
export function fitBudget(notifications: PlannedNotification[]): PlannedNotification[] {
  let pending = notifications;
  for (const { applies, keyOf } of SAVINGS) {
    let excess = pending.length - MOST_PENDING;
    if (excess <= 0) break;
    const replacements = new Map<PlannedNotification, PlannedNotification[]>();
    for (const [earliest, ...rest] of [...groupBy(pending.filter(applies), keyOf).values()].reverse()) {
      if (excess <= 0 || !earliest || rest.length === 0) continue;
      replacements.set(earliest, [absorb(earliest, rest)]);
      for (const absorbed of rest) replacements.set(absorbed, []);
      excess -= rest.length;
    }
    pending = pending.flatMap((notification) => replacements.get(notification) ?? notification);
  }
  return pending;
}
