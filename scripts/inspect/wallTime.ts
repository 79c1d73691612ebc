import { clockTimeOf, dayOf, instantAt, isRealDay, type Instant } from '@/domain/days';

/** Reads local wall time such as `2027-01-06T10:00`. `what` names the value in the error. */
export function readWallTime(value: unknown, what: string): Instant {
  const [, day, time] = /^(.{10})T((?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d)?)$/.exec(String(value)) ?? [];
  if (!day || !time || !isRealDay(day)) {
    throw new Error(`${what} must be a time such as 2027-01-06T10:00, not ${JSON.stringify(value)}`);
  }
  return instantAt(day, time);
}

export const printWallTime = (instant: Instant): string => `${dayOf(instant)}T${clockTimeOf(instant)}`;
