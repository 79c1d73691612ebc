import type { Day } from '@/domain/time/days';
import { onTheClock, type TimeOff } from '@/domain/time/workingTime';
import type { Words } from '../words';
import { plainDue } from './dates';

/** "Sun 10 Jan to Thu 14 Jan". */
export function periodDays(words: Words, { from, to }: TimeOff, today: Day): string {
  const [first, last] = [plainDue(words, from, today), plainDue(words, to, today)];
  return from === to ? first : words.t('timeOff.span', { from: first, to: last });
}

/** "Away", or "Working 10:00 to 15:00". */
export const periodName = ({ t, time }: Words, { hours }: TimeOff): string =>
  hours
    ? t('timeOff.working', { from: time(hours.workStart), to: time(onTheClock(hours.workEnd)) })
    : t('timeOff.away');
