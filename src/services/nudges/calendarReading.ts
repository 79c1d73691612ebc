import { busyTimes, calendarRange, type Interval } from '@/domain/nudges/gaps';
import type { Day } from '@/domain/time/days';
import type { Calendar } from '@/platform/calendar/types';
import type { Permission } from '@/platform/permission';

/** Well inside the ten seconds that a tap may get with the app shut. */
const LONGEST_WAIT_MS = 3000;

export interface CalendarReading {
  state: Permission | 'failed';
  /** Null without access. */
  busy: Interval[] | null;
}

// A calendar that cannot be read is no reason to go without nudges: they fall back to working hours.
const FAILED: CalendarReading = { state: 'failed', busy: null };

async function read(calendar: Calendar, today: Day): Promise<CalendarReading> {
  const state = await calendar.permission();
  return { state, busy: state === 'granted' ? busyTimes(await calendar.read(calendarRange(today))) : null };
}

/** Gives a way to read the calendar that always answers. After a read that hung, it waits again only on `retry`. */
export function calendarReader(calendar: Calendar): (today: Day, retry: boolean) => Promise<CalendarReading> {
  let hangs = false;
  return async (today, retry) => {
    if (hangs && !retry) return FAILED;
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        hangs = true;
        resolve(FAILED);
      }, LONGEST_WAIT_MS);
      void read(calendar, today)
        .catch(() => FAILED)
        .then((reading) => {
          clearTimeout(timer);
          hangs = false;
          resolve(reading);
        });
    });
  };
}
