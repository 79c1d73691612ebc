import { addDays, addMonths, type Day } from '../../time/days';
import { NO_MATCH } from '../grammar/phrases';
import { withoutPrefix } from '../grammar/tokens';
import { oneOf, rule, type Term } from '../grammar/terms';
import { clock } from '../vocabulary';
import { number, numeric } from '../when/numbers';

export interface Length {
  count: number;
  /** As in the vocabulary's `units`, but a fortnight is two weeks. */
  unit: string;
}

export const lengthOf = (count: number, unit: string): Length =>
  unit === 'fortnight' ? { count: 2 * count, unit: 'week' } : { count, unit };

/** The day that is so long after another, or with a sign of -1 before it. */
export function shifted(day: Day, { count, unit }: Length, sign: 1 | -1 = 1): Day {
  if (unit === 'month' || unit === 'year') return addMonths(day, sign * Math.ceil(count * (unit === 'year' ? 12 : 1)));
  return addDays(day, sign * Math.ceil(count * (unit === 'week' ? 7 : 1)));
}

export const isUnderADay = ({ unit }: Length): boolean => unit === 'minute' || unit === 'hour';

/** "6 weeks", "a month", شهرين. */
export const length: Term<Length> = oneOf(
  rule`${oneOf(number, numeric(clock.amounts))} ${clock.units}`((count, unit) => count > 0 && lengthOf(count, unit)),
  rule`${clock.oneUnit}`((unit) => lengthOf(1, unit)),
  rule`${clock.twoUnits}`((unit) => lengthOf(2, unit)),
);

/** The same after ب, which is attached to a word and may stand apart from digits: بيومين, بـ٣ أيام. */
export const byLength: Term<Length> = (at, situation) => {
  if (!at.key.startsWith('ب')) return NO_MATCH;
  return length(at.key === 'ب' ? at.next : withoutPrefix(at, 1), situation);
};
