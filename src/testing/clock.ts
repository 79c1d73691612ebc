import { instantAt } from '@/domain/time/days';

export const ZONES = [
  'Asia/Riyadh',
  'Africa/Cairo',
  'Asia/Beirut',
  'Europe/London',
  'America/Los_Angeles',
  'Pacific/Auckland',
];

/** Every test starts in Riyadh. */
export const moveTo = (zone: string): void => globalThis.setTimeZone(zone);

/** The instant of a wall time such as `2027-01-06T10:00` in the current zone. */
export const at = (wallTime: string): number =>
  instantAt(wallTime.slice(0, 10), wallTime.slice(11, 16)) + Math.round(Number(wallTime.slice(17)) * 1000);

export const WEDNESDAY_10AM = '2027-01-06T10:00';

/** Options that make a fast-check property seeded and quick. */
export const SEEDED = { seed: 20270106, numRuns: 60 };
