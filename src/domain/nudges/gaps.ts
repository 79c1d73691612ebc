import { daysFrom, endOfDay, MINUTE, startOfDay, addDays, type Day, type Instant } from '../time/days';
import { isWorkingDay, workEndOn, workStartOn, type WorkingWeek } from '../time/workingTime';

/** From `start` up to, but not including, `end`. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export interface CalendarEvent extends Interval {
  allDay?: boolean;
  free?: boolean;
  cancelled?: boolean;
  declined?: boolean;
}

export const SHORTEST_GAP = 15 * MINUTE;

/** An eve on the plan's last day can belong to a due day up to a week later, whose gaps then matter too. */
const CALENDAR_DAYS = 21;

export const calendarRange = (today: Day): Interval => ({
  start: startOfDay(today),
  end: endOfDay(addDays(today, CALENDAR_DAYS - 1)),
});

/** The times that events take up, by their start. */
export const busyTimes = (events: readonly CalendarEvent[]): Interval[] =>
  events
    .filter((event) => event.end > event.start && !(event.allDay || event.free || event.cancelled || event.declined))
    .map(({ start, end }) => ({ start, end: Math.ceil(end / MINUTE) * MINUTE }))
    .sort((a, b) => a.start - b.start);

/** Every free stretch of working time in the calendar's range, however short, in order. */
export function freeTime(busy: readonly Interval[], today: Day, week: WorkingWeek): Interval[] {
  const free: Interval[] = [];
  let next = 0;
  let freeFrom = -Infinity;
  for (const day of daysFrom(today, CALENDAR_DAYS).filter((each) => isWorkingDay(each, week))) {
    const closing = workEndOn(day, week);
    freeFrom = Math.max(freeFrom, workStartOn(day, week));
    for (let event = busy[next]; event && event.start < closing; event = busy[++next]) {
      if (event.start > freeFrom) free.push({ start: freeFrom, end: event.start });
      freeFrom = Math.max(freeFrom, event.end);
    }
    if (closing > freeFrom) free.push({ start: freeFrom, end: closing });
  }
  return free;
}

export const stretchAt = (free: readonly Interval[], instant: Instant): Interval | undefined =>
  free.find(({ start, end }) => start <= instant && instant < end);
