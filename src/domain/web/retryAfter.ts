import type { Instant } from '../time/days';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const HTTP_DATE = /^\w+, (\d\d) (\w{3}) (\d{4}) (\d\d):(\d\d):(\d\d) GMT$/;

function instantIn(header: string | null): Instant | null {
  const [, day, name = '', year, ...clock] = HTTP_DATE.exec(header?.trim() ?? '') ?? [];
  const month = MONTHS.indexOf(name);
  return month < 0 ? null : Date.UTC(Number(year), month, Number(day), ...clock.map(Number));
}

/** `Retry-After` is a number of seconds or a date. A date is measured by the server's own clock, if it gave that. */
export function retryAfterSeconds(retryAfter: string | null, serverDate: string | null, now: Instant): number {
  const until = instantIn(retryAfter);
  const seconds = until === null ? Number(retryAfter) : Math.ceil((until - (instantIn(serverDate) ?? now)) / 1000);
  return Number.isFinite(seconds) ? Math.max(0, seconds) : 0;
}
