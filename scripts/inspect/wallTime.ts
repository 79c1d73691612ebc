import { readIsoText } from '@/domain/backup/isoText';
import { clockTimeOf, dayOf, type Instant } from '@/domain/time/days';

/** Reads a time as backups spell it: local, such as `2027-01-06T10:00`, unless it has an offset. `what` names it in the error. */
export function readWallTime(text: string, what: string, mayBeDate = false): Instant {
  const time = readIsoText(text.trim());
  if (time && (time.hasClock || mayBeDate)) return time.instant;
  throw new Error(`${what} must be a time such as 2027-01-06T10:00, not ${JSON.stringify(text)}`);
}

export const printWallTime = (instant: Instant): string => `${dayOf(instant)}T${clockTimeOf(instant)}`;
