import { startsAt } from '../../capture/grammar/phrases';
import { ahead as startingWith, maybe, oneOf, rule, when, type Place, type Term } from '../../capture/grammar/terms';
import { isWord, tokensOf, withoutPrefix } from '../../capture/grammar/tokens';
import { hijriDay } from '../../capture/hijri';
import type { Situation } from '../../capture/types';
import { calendar, clock } from '../../capture/vocabulary';
import { day } from '../../capture/when/days';
import { offset } from '../../capture/when/durations';
import { and, number, numeric, ordinalNumber } from '../../capture/when/numbers';
import { dayFrom, month, onDate, period, weekOffset, weekStart, yearOf } from '../../capture/when/periods';
import type { DayReading } from '../../capture/when/reading';
import { addDays, addMonths, daysBetween, daysFrom, lastDayOfMonth, weekdayFrom, type Day } from '../../time/days';
import { isWeekend, lastDayOfThisWeek } from '../../time/workingTime';
import type { DayRange } from '../question';
import { spans } from '../vocabulary';
import { says } from '../vocabulary/words';

/** The same words, in a question about what is to come and in one about the past. */
export interface Period<Range = DayRange> {
  ahead: Range;
  back: Range;
}

type Stretch = Period<Record<keyof DayRange, Day>>;

const WEEK = 7;
const HALF_A_YEAR = 183;
const FEW_DAYS = 3;
const DAYS_IN: Record<string, number> = { day: 1, week: WEEK, fortnight: 2 * WEEK, month: 30 };

const either = <Range>(range: Range): Period<Range> => ({ ahead: range, back: range });
const oneDay = (first: Day): Stretch['ahead'] => ({ first, last: first });

/** Looking ahead, a week or month that is under way starts today. */
const whole = (first: Day, last: Day, { today }: Situation): Stretch => ({
  ahead: { first: first < today && today <= last ? today : first, last },
  back: { first, last },
});

function week(weeksAway: number, situation: Situation): Stretch {
  const first = weekStart(situation, weeksAway);
  const { ahead, back } = whole(first, addDays(first, WEEK - 1), situation);
  return { ahead: weeksAway ? ahead : { ...ahead, last: lastDayOfThisWeek(situation.today, situation.week) }, back };
}

function wholeMonth(first: Day, situation: Situation): Stretch {
  const earlier = first > situation.today ? addMonths(first, -12) : first;
  return { ...whole(first, lastDayOfMonth(first), situation), back: { first: earlier, last: lastDayOfMonth(earlier) } };
}

function weekend(weeksAway: number, situation: Situation): Stretch | undefined {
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

const length = oneOf(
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

const thisWeek = rule`${oneOf(spans.thisWeek, calendar.theWeek)}`(() => 0);

const stretch: Term<Stretch> = oneOf(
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

/** What a range may start or end with. Here a weekday that is today means today. */
const edge: Term<Stretch> = oneOf(
  rule`${calendar.endOf} ${oneOf(weekOffset, thisWeek)}`((weeks, { situation }) =>
    either(oneDay(week(weeks, situation).back.last)),
  ),
  rule`${maybe(spans.lead)} ${numeric(oneOf(calendar.weekdays, calendar.looseWeekdays))}`(
    (weekday, { situation: { today } }) => ({
      ahead: oneDay(weekdayFrom(today, weekday)),
      back: oneDay(weekdayFrom(addDays(today, 1 - WEEK), weekday)),
    }),
  ),
  rule`${calendar.endOfWeek}`(({ situation }) => either(oneDay(week(0, situation).back.last))),
  stretch,
  rule`${period}`((date) => either(oneDay(date))),
);

const each = ({ ahead, back }: Stretch, bound: (range: Stretch['ahead']) => DayRange): Period => ({
  ahead: bound(ahead),
  back: bound(back),
});

/** In "Thursday to Monday" one end is in another week: the last looking ahead, and the first looking back. */
function between({ ahead: start, back: pastStart }: Stretch, { ahead: end, back: pastEnd }: Stretch): Period {
  const last = [pastEnd.last, end.last].find((date) => date >= start.first) ?? addDays(end.last, WEEK);
  const first = pastStart.first > pastEnd.last ? addDays(pastStart.first, -WEEK) : pastStart.first;
  return { ahead: { first: start.first, last }, back: { first, last: pastEnd.last } };
}

const upTo = (end: Stretch): Period => each(end, ({ last }) => ({ first: null, last }));

const onwards = (start: Stretch): Period => each(start, ({ first }) => ({ first, last: null }));

const dayOfMonth = rule`${maybe(spans.lead)} ${oneOf(ordinalNumber, number)}`((date) => date <= 31 && date);

/** "From 14 to 16 January". */
const fromDate = (date: number, end: Stretch): Period =>
  each(end, ({ last }) => ({ first: addMonths(onDate(last, date), onDate(last, date) > last ? -1 : 0), last }));

const until = oneOf(
  spans.to,
  when(({ key }) => key.startsWith('ل')),
);

/** Words that name one day or a range of days. */
export const namedPeriod: Term<Period> = oneOf<Period>(
  rule`${spans.from} ${edge} ${until} ${edge}`(between),
  rule`${edge} ${spans.to} ${edge}`(between),
  rule`${spans.between} ${edge} ${and} ${edge}`(between),
  rule`${maybe(spans.from)} ${dayOfMonth} ${spans.to} ${edge}`(fromDate),
  rule`${spans.between} ${dayOfMonth} ${and} ${edge}`(fromDate),
  stretch,
  rule`${spans.by} ${edge}`(upTo),
  rule`${edge} ${spans.orEarlier}`(upTo),
  rule`${spans.before} ${calendar.endOf} ${stretch}`(upTo),
  rule`${spans.before} ${startingWith(oneOf(calendar.endOfWeek, calendar.endOfMonth))} ${edge}`(upTo),
  rule`${spans.before} ${edge}`((end) => each(end, ({ first }) => ({ first: null, last: addDays(first, -1) }))),
  rule`${oneOf(spans.before, spans.by)} ${hijriDay}`(({ day: date }, { first }) =>
    either({ first: null, last: startsAt(spans.by, first) ? date : addDays(date, -1) }),
  ),
  rule`${spans.after} ${edge}`((start) => each(start, ({ last }) => ({ first: addDays(last, 1), last: null }))),
  rule`${spans.since} ${edge}`((start, { first }) => onwards(says.since(first) ? either(start.back) : start)),
  rule`${maybe(spans.from)} ${edge} ${spans.onwards}`(onwards),
  rule`${spans.from} ${edge} ${spans.on}`((start, { next }) => !isWord(next) && onwards(start)),
  // The end of a week is its last working day to some, and its days off to others.
  rule`${calendar.endOf} ${oneOf(weekOffset, thisWeek)}`((weeks, { situation }) => {
    const days = weekend(weeks, situation);
    return days && each(days, ({ first, last }) => ({ first: addDays(first, -1), last }));
  }),
);

/** "More than three days", said of what is late. */
export const lateBy: Term<Period> = oneOf<Period>(
  rule`${spans.moreThan} ${length}`((days, { situation }) =>
    either({ first: null, last: addDays(situation.today, -days - 1) }),
  ),
  rule`${spans.atLeast} ${length}`((days, { situation }) =>
    either({ first: null, last: addDays(situation.today, -days) }),
  ),
);
