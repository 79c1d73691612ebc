import { MOST_TIMES } from '../../repeats/choices';
import { addDays, lastDayOfMonth, type Day } from '../../time/days';
import { startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, type Term } from '../grammar/terms';
import { tokensOf } from '../grammar/tokens';
import { season } from '../hijri/feasts';
import { calendar, clock } from '../vocabulary';
import { day } from '../when/days';
import { number } from '../when/numbers';
import { month, weekOffset, weekStart } from '../when/periods';
import { isUnderADay, length, lengthOf, type Length } from './lengths';
import { goesOnToANoun, is } from './neighbours';
import { words } from './vocabulary';

/** When a series starts and stops, as far as a phrase says. */
export interface Bounds {
  from?: Day;
  until?: Day;
  lasts?: Length;
  count?: number;
  /** It is a bound only right after the repeat: elsewhere "from Monday" or "3 times" is about something else. */
  mustAdjoin?: boolean;
}

/** A week, a month or a feast, by its first and last day. */
const stretch: Term<{ from: Day; until: Day }> = oneOf(
  rule`${weekOffset}`((offset, { situation }) => ({
    from: weekStart(situation, offset),
    until: addDays(weekStart(situation, offset + 1), -1),
  })),
  rule`${calendar.theWeek}`(({ situation }) => ({
    from: situation.today,
    until: addDays(weekStart(situation, 1), -1),
  })),
  rule`${month}`((from) => ({ from, until: lastDayOfMonth(from) })),
  rule`${season}`((coming, { situation }) => ({
    from: coming(situation.today).from,
    until: coming(situation.today).to,
  })),
);

const firstDay = oneOf(
  rule`${stretch}`(({ from }) => from),
  rule`${day}`((date) => date.day),
  rule`now|الآن|الحين|دلوقتي|هلأ|هلق|هسا`(({ situation }) => situation.today),
);

export const bounds: Term<Bounds> = oneOf<Bounds>(
  rule`${words.starting} ${firstDay} (on|onward|onwards|ورايح|وطالع|فصاعدا)?`((from, place) => {
    // In "from Sunday, until the 20th" the two are not one date.
    const holdsEnd = tokensOf(place).some((token) => startsAt(words.until, token));
    return !holdsEnd && { from, mustAdjoin: startsAt(words.fromDay, place.first) };
  }),
  rule`${words.until} ${season}`((coming, { situation }) => ({ until: addDays(coming(situation.today).from, -1) })),
  rule`${words.until} ${stretch}`(({ until }, place) => !goesOnToANoun(place) && { until }),
  rule`${words.until} ${day}`((date) => ({ until: date.day })),
  rule`,? ${day}`((date, { first }) => is.toTheEnd(first) && { until: date.day }),
  rule`${words.lasting} ${length} ${maybe(calendar.comingAfter)} ${maybe(words.inAll)}`(
    (lasts, place) => !isUnderADay(lasts) && !goesOnToANoun(place) && { lasts },
  ),
  rule`(,|for|ل|لمدة|عدد)? ${oneOf(
    rule`${number} ${words.times}`((count) => count),
    rule`x ${number}`((count) => count),
    rule`${words.twice}`(() => 2),
  )} ${maybe(words.inAll)}`(
    (count, { next }) =>
      count >= 1 && count <= MOST_TIMES && !startsAt(words.perUnit, next) && { count, mustAdjoin: true },
  ),
  rule`${words.comingOne} ${clock.units}`((unit) => ({ lasts: lengthOf(1, unit) })),
  rule`${words.during} ${stretch}`((days, place) => !goesOnToANoun(place) && { ...days, mustAdjoin: true }),
);
