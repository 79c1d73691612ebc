import { remembering } from '../common/collections';
import { addDays, dayOf, instantAt, MINUTE, startOfDay, type Day, type Instant } from '../time/days';
import { deadlineOf, dueDay, hasTime, type Due } from '../time/due';
import type { Settings } from '../records/settings';
import { isWorkingDay, isWorkingTime, nextWorkingDay, previousWorkingDay } from '../time/workingTime';
import { freeTime, type Interval } from './gaps';

export const PLAN_DAYS = 14;
export const CHASES = 3;

/** Someone with the app in hand needs no nudge for this long. */
const BREATHING_TIME = 30 * MINUTE;

interface DayTimes {
  day: Day;
  /** `workStart` on the last working day before the due day. */
  eveStart: Instant;
  chases: { day: Day; fireAt: Instant }[];
}

export interface DueTimes extends DayTimes {
  timed: boolean;
  deadline: Instant;
}

/** All that is the same for every item in one plan, worked out once. */
export interface Outlook {
  now: Instant;
  today: Day;
  settings: Settings;
  /** The first instant that the plan no longer covers. */
  horizon: Instant;
  /** Empty without calendar access. */
  free: readonly Interval[];
  /** Half an hour from now. */
  soon: Instant;
  nextWorkingSlot: Instant;
  timesOf(due: Due): DueTimes;
  /** Differs once the working hours, or the time zone at `instant`, have changed. */
  hoursAt(instant: Instant): string;
}

export const startOfMinute = (instant: Instant): Instant => instant - (instant % MINUTE);

export function outlookAt(now: Instant, settings: Settings, busy: readonly Interval[] | null): Outlook {
  const { workingDays, workStart, workEnd } = settings;
  const today = dayOf(now);
  const soon = startOfMinute(now) + BREATHING_TIME;
  const hours = `${[...workingDays].sort().join('')} ${workStart}-${workEnd}`;
  const startsLaterToday = isWorkingDay(today, settings) && instantAt(today, workStart) > now;
  const nextWorkStart = instantAt(startsLaterToday ? today : nextWorkingDay(today, settings), workStart);

  const timesOfDay = remembering((day: Day): DayTimes => {
    let chaseDay = day;
    return {
      day,
      eveStart: instantAt(previousWorkingDay(day, settings), workStart),
      chases: Array.from({ length: CHASES }, () => {
        chaseDay = nextWorkingDay(chaseDay, settings);
        return { day: chaseDay, fireAt: instantAt(chaseDay, workStart) };
      }),
    };
  });

  return {
    now,
    today,
    settings,
    soon,
    horizon: startOfDay(addDays(today, PLAN_DAYS)),
    free: busy ? freeTime(busy, today, settings) : [],
    nextWorkingSlot: isWorkingTime(soon, settings) ? soon : nextWorkStart,
    timesOf: remembering((due) => {
      const { day, eveStart, chases } = timesOfDay(dueDay(due));
      return { day, eveStart, chases, timed: hasTime(due), deadline: deadlineOf(due) };
    }),
    hoursAt: (instant) => `${hours} ${new Date(instant).getTimezoneOffset()}`,
  };
}
