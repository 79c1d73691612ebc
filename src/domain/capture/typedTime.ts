import { toWesternDigits } from '../common/text';
import type { ClockTime, Instant } from '../time/days';
import type { WorkingWeek } from '../time/workingTime';
import { readTypedDue } from './typedDue';

export interface TimeContext {
  now: Instant;
  week: WorkingWeek;
  /** The time asked for is an early one, such as the start of work, so "6:30" is not in the afternoon. */
  early?: boolean;
}

/** Reads a time as Capture does: "3:30", "noon", "EOD", العصر. Null for anything more, or anything else. */
export function readTypedTime(text: string, { early, ...context }: TimeContext): ClockTime | null {
  const read = (typed: string): ClockTime | null => {
    const due = readTypedDue(typed, { ...context, locale: 'en' });
    return due && due.day === null ? due.time : null;
  };
  const time = read(/^24[:.]?(00)?$/.test(toWesternDigits(text).trim()) ? 'midnight' : text);
  return (early && time && time >= '13:00' && read(`${text} am`)) || time;
}
