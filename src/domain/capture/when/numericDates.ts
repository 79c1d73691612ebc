import { startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, skip, token, type Term } from '../grammar/terms';
import type { Situation } from '../types';
import { links } from '../vocabulary';
import { is } from '../words/named';
import { runsOn } from './boundary';
import { digits, year } from './numbers';
import { dateOf, exactly } from './occurrences';
import { dayFrom, yearOf } from './periods';
import type { DayReading } from './reading';

export const MONTH_FIRST_LOCALE = /^(?!ar)[a-z]+[-_](.+[-_])?(US|PH|PR|GU|FM|MH|AS|VI)\b/i;
const LARGEST_DENOMINATOR = 5;

const part = digits(1, 2);
const separator = token(is.dateSeparator);

function inLocaleOrder(a: number, b: number, said: number | undefined, situation: Situation): DayReading | null {
  const [date, monthNumber] = MONTH_FIRST_LOCALE.test(situation.locale) ? [b, a] : [a, b];
  return dateOf(date, monthNumber, said, situation) ?? dateOf(monthNumber, date, said, situation);
}

/** Two numbers with no year: "3/4", "22-4", "5.12". */
export const shortNumericDate = rule`${part} ${separator} ${part}`((a, mark, b, { situation }) => {
  const date = inLocaleOrder(a, b, undefined, situation);
  return date && { date, a, b, mark };
});

/** A day written in digits alone. */
export const inDigits: Term<DayReading> = oneOf(
  rule`${part} ${separator} ${part} ${separator} ${oneOf(year, digits(2, 2))}`(
    (a, mark, b, secondMark, said, { situation }) =>
      mark.key === secondMark.key && (said >= 15 || !is.stop(mark)) && inLocaleOrder(a, b, said, situation),
  ),
  rule`${year} ${maybe(skip(separator))} ${part} ${maybe(skip(separator))} ${part}`(
    (said, monthNumber, date, { situation }) => dateOf(date, monthNumber, said, situation),
  ),
  rule`${digits(8, 8)}`((value, { situation }) => {
    const said = Math.floor(value / 10_000);
    return (
      Math.abs(said - yearOf(situation.today)) <= 5 &&
      exactly(dayFrom(said, Math.floor(value / 100) % 100, value % 100))
    );
  }),
  // "1/2 day" and "pay 2/3 to Anna" are fractions, "24/7" is always, and "2-3" or "2.1" need more to be dates.
  rule`${shortNumericDate}`(({ date, a, b, mark }, place) => {
    const isShare = a < b && b <= LARGEST_DENOMINATOR && startsAt(links.towards, place.next);
    const isPlain = is.slash(mark) ? !(a === 24 && b === 7) && !isShare : is.hyphen(mark) && a > 12 && b < a;
    return isPlain && !runsOn(place) && date;
  }),
  rule`on|in|by|due|until|before|في|*يوم|*تاريخ|قبل ${shortNumericDate}`(({ date, mark }, place) => {
    // "By 5.10" is a time.
    const isTime = is.stop(mark) && is.upTo(place.first);
    return (is.slash(mark) ? !is.measure(place.next) : !runsOn(place) && !isTime) && date;
  }),
);
