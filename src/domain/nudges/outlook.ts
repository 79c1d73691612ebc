import { remembering } from '../common/collections';
import type { Settings } from '../records/settings';
import type { FollowUp } from '../records/types';
import { addDays, dayOf, instantAt, MINUTE, startOfDay, type Day, type Instant } from '../time/days';
import { deadlineOf, dueDay, hasTime, type Due } from '../time/due';
import { isWorkingDay, isWorkingTime, nextWorkingDay, previousWorkingDay, workStartOn } from '../time/workingTime';
import { freeTime, type Interval } from './gaps';
import type { StoredBrief } from './records';

export const PLAN_DAYS = 14;
export const CHASES = 3;

/** Someone with the app in hand needs no nudge for this long. */
const BREATHING_TIME = 30 * MINUTE;

interface DayTimes {
  day: Day;
  midnight: Instant;
  /** `workStart` on the due day, even if that is a day off. */
  dayStart: Instant;
  /** The last working day before the due day. */
  eve: Day;
  eveStart: Instant;
  /** Whether the due day's brief is still to come. */
  hasBriefAhead: boolean;
  chases: { day: Day; fireAt: Instant }[];
  /** Differs once the working hours from the eve to the due day have changed. */
  hours: string;
}

export interface DueTimes extends DayTimes {
  timed: boolean;
  deadline: Instant;
}

/** What has happened of late that quiets a nudge. */
export interface Lately {
  /** The items that were postponed today. */
  putOff: ReadonlySet<string>;
  /** Each item's latest. */
  followUps: ReadonlyMap<string, Pick<FollowUp, 'at'>>;
  sentBriefs: readonly StoredBrief[];
}

export const NOTHING_LATELY: Lately = { putOff: new Set(), followUps: new Map(), sentBriefs: [] };

/** All that is the same for every item in one plan, worked out once. */
export interface Outlook extends Lately {
  now: Instant;
  today: Day;
  /** The first instant of tomorrow. */
  tomorrow: Instant;
  settings: Settings;
  lastDay: Day;
  /** The first instant that the plan no longer covers. */
  horizon: Instant;
  /** Empty without calendar access. */
  free: readonly Interval[];
  /** Half an hour from now. */
  soon: Instant;
  nextWorkingSlot: Instant;
  timesOf(due: Due): DueTimes;
  /** The time zone's offset at an instant. */
  zoneAt(instant: Instant): number;
}

export const startOfMinute = (instant: Instant): Instant => instant - (instant % MINUTE);

function dayTimes(day: Day, now: Instant, settings: Settings, { sentBriefs }: Lately): DayTimes {
  const { workingDays, workStart, workEnd, timeOff, morningBriefEnabled, morningBriefAt } = settings;
  const eve = previousWorkingDay(day, settings);
  const periods = timeOff.filter(({ from, to }) => to >= eve && from <= day).map((period) => JSON.stringify(period));
  let chaseDay = day;
  return {
    day,
    midnight: startOfDay(day),
    dayStart: workStartOn(day, settings),
    eve,
    eveStart: workStartOn(eve, settings),
    hasBriefAhead:
      morningBriefEnabled && instantAt(day, morningBriefAt) > now && !sentBriefs.some((sent) => sent.day === day),
    chases: Array.from({ length: CHASES }, () => {
      chaseDay = nextWorkingDay(chaseDay, settings);
      return { day: chaseDay, fireAt: workStartOn(chaseDay, settings) };
    }),
    hours: `${[...workingDays].sort().join('')} ${workStart}-${workEnd}${periods.join('')}`,
  };
}

export function outlookAt(
  now: Instant,
  settings: Settings,
  busy: readonly Interval[] | null,
  lately: Lately = NOTHING_LATELY,
): Outlook {
  const today = dayOf(now);
  const soon = startOfMinute(now) + BREATHING_TIME;
  const startsLaterToday = isWorkingDay(today, settings) && workStartOn(today, settings) > now;
  const nextWorkStart = workStartOn(startsLaterToday ? today : nextWorkingDay(today, settings), settings);
  const timesOfDay = remembering((day: Day) => dayTimes(day, now, settings, lately));

  return {
    ...lately,
    now,
    today,
    tomorrow: startOfDay(addDays(today, 1)),
    settings,
    soon,
    lastDay: addDays(today, PLAN_DAYS - 1),
    horizon: startOfDay(addDays(today, PLAN_DAYS)),
    free: busy ? freeTime(busy, today, settings) : [],
    nextWorkingSlot: isWorkingTime(soon, settings) ? soon : nextWorkStart,
    timesOf: remembering((due) => ({ ...timesOfDay(dueDay(due)), timed: hasTime(due), deadline: deadlineOf(due) })),
    zoneAt: remembering((instant) => new Date(instant).getTimezoneOffset()),
  };
}
