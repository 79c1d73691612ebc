import { startsAt } from '../../capture/grammar/phrases';
import { maybe, oneOf, rule, type Place, type Term } from '../../capture/grammar/terms';
import { tokensOf, withoutPrefix } from '../../capture/grammar/tokens';
import type { Situation } from '../../capture/types';
import { calendar, clock } from '../../capture/vocabulary';
import { day } from '../../capture/when/days';
import { offset } from '../../capture/when/durations';
import { number, numeric } from '../../capture/when/numbers';
import { dayFrom, month, onDate, period, weekOffset, weekStart, yearOf } from '../../capture/when/periods';
import type { DayReading } from '../../capture/when/reading';
import { addDays, addMonths, daysBetween, daysFrom, lastDayOfMonth, type Day } from '../../time/days';
import { isWeekend, lastDayOfThisWeek } from '../../time/workingTime';
import type { DayRange } from '../question';
import { spans } from '../vocabulary';
import { says } from '../vocabulary/words';

/** The same words, in a question about what is to come and in one about the past. */
export interface Period<Range = DayRange> {
  ahead: Range;
  back: Range;
}

export type Stretch = Period<Record<keyof DayRange, Day>>;

export const WEEK = 7;
const HALF_A_YEAR = 183;
const FEW_DAYS = 3;
const DAYS_IN: Record<string, number> = { day: 1, week: WEEK, fortnight: 2 * WEEK, month: 30 };

export const either = <Range>(range: Range): Period<Range> => ({ ahead: range, back: range });
export const oneDay = (first: Day): Stretch['ahead'] => ({ first, last: first });

/** Looking ahead, a week or month that is under way starts today. */
const whole = (first: Day, last: Day, { today }: Situation): Stretch => ({
  ahead: { first: first < today && today <= last ? today : first, last },
  back: { first, last },
});

export function week(weeksAway: number, situation: Situation): Stretch {
  const first = weekStart(situation, weeksAway);
  const { ahead, back } = whole(first, addDays(first, WEEK - 1), situation);
  return { ahead: weeksAway ? ahead : { ...ahead, last: lastDayOfThisWeek(situation.today, situation.week) }, back };
}

function wholeMonth(first: Day, situation: Situation): Stretch {
  const earlier = first > situation.today ? addMonths(first, -12) : first;
  return { ...whole(first, lastDayOfMonth(first), situation), back: { first: earlier, last: lastDayOfMonth(earlier) } };
}

export function weekend(weeksAway: number, situation: Situation): Stretch | undefined {
  const daysOff = (weeks: number): Stretch['ahead'] | undefined => {
    const [first, ...rest] = daysFrom(weekStart(situation, weeks), WEEK).filter((each) =>
      isWeekend(each, situation.week),
    );
    return first ? { first, last: rest.pop() ?? first } : undefined;
  };
  const [ahead, before] = [daysOff(weeksAway), daysOff(-1)];
  return ahead && before && { ahead, back: ahead.first > situation.today ? before : ahead };
}

/** "5 Jan", asked on the 11th, is not next year's. */
const named = ({ day: coming, earlier = coming }: DayReading, { today }: Situation): Stretch => ({
  ahead: oneDay(daysBetween(today, coming) > HALF_A_YEAR ? earlier : coming),
  back: oneDay(coming === today ? today : earlier),
});

const BOUNDS = [spans.by, spans.before, spans.after];

/** Capture takes "by Saturday" and "mid March" for one day, which as a question would leave days out. */
function isOneDay({ isHijri }: DayReading, { first, next, situation }: Place): boolean {
  // Ramadan and each Eid last several days.
  if (isHijri && !tokensOf({ first, next }).some(({ kind }) => kind === 'number')) return false;
  if (calendar.relativeDays(first).some((match) => match.next === next)) return true;
  const isBounded = says.due(first) || BOUNDS.some((bound) => startsAt(bound, first));
  return !isBounded && !period(first, situation).some((match) => match.next === next);
}

/** الثلاثة. */
const definiteCount: Term<number> = (at, situation) =>
  at.key.startsWith('ال') ? number(withoutPrefix(at, 2), situation) : [];

const oneUnit = rule`${clock.units}`((unit) => DAYS_IN[unit]);

export const length = oneOf(
  rule`${oneOf(number, numeric(clock.amounts))} ${clock.units}`((count, unit) => count * (DAYS_IN[unit] ?? 0) || null),
  rule`${clock.oneUnit}`((unit) => DAYS_IN[unit]),
  rule`${clock.twoUnits}`((unit) => 2 * (DAYS_IN[unit] ?? 0) || null),
  rule`الأيام ال? ${number}`((count) => count),
  rule`${definiteCount} (أيام|يوم)`((count) => count),
  rule`الأيام ${definiteCount}`((count) => count),
  rule`اليومين`(() => 2),
  rule`الأسبوعين|fortnight`(() => 2 * WEEK),
  rule`${spans.few} (days|يوم|أيام)`(() => FEW_DAYS),
  rule`${number} (hours|hrs|ساعة)`((hours) => hours % 24 === 0 && hours / 24),
);

const coming = (days: number, { situation: { today } }: Place): Stretch['ahead'] => ({
  first: today,
  last: addDays(today, days),
});
const past = (days: number, { situation: { today } }: Place): Stretch['ahead'] => ({
  first: addDays(today, -days),
  last: today,
});

export const thisWeek = rule`${oneOf(spans.thisWeek, calendar.theWeek)}`(() => 0);

export const stretch: Term<Stretch> = oneOf(
  rule`${spans.comingUnit} ${oneUnit}`((days, place) => either(coming(days, place))),
  rule`${spans.pastUnit} ${oneUnit}`((days, place) => either(past(days, place))),
  rule`هاليومين`((place) => ({ ahead: coming(2, place), back: past(2, place) })),
  rule`${maybe(spans.restOf)} ${oneOf(weekOffset, thisWeek)}`((weeks, { situation }) => week(weeks, situation)),
  rule`${numeric(calendar.weekends)}`((weeks, { situation }) => weekend(weeks, situation)),
  rule`${maybe(spans.restOf)} ${month}`((first, { situation }) => wholeMonth(first, situation)),
  rule`${spans.thisMonth}`(({ situation }) => wholeMonth(onDate(situation.today, 1), situation)),
  rule`${numeric(calendar.years)}`((years, { situation }) => {
    const year = yearOf(situation.today) + years;
    return whole(dayFrom(year, 1, 1), dayFrom(year, 12, 31), situation);
  }),
  rule`${spans.today}`(({ situation }) => either(oneDay(situation.today))),
  rule`${spans.soon}`((place) => either(coming(WEEK, place))),
  rule`${spans.lately}`((place) => either(past(WEEK, place))),
  rule`${maybe(spans.coming)} ال? ${length} ${spans.pastAfter}`((days, place) => either(past(days, place))),
  rule`${spans.coming} ${length}`((days, place) => ({ ahead: coming(days, place), back: past(days, place) })),
  rule`${maybe(spans.coming)} ال? ${length} ${spans.comingAfter}`((days, place) => either(coming(days, place))),
  rule`${spans.past} ${length}`((days, place) => either(past(days, place))),
  rule`${maybe(spans.lead)} ${rule`${day}`((date, place) => isOneDay(date, place) && named(date, place.situation))}`(
    (days) => days,
  ),
  rule`${offset}`(
    ({ date, clock: time }, { first, situation }) =>
      !time && !startsAt(spans.coming, first) && date && named(date, situation),
  ),
);
