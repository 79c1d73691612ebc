import { startsAt } from '../../capture/grammar/phrases';
import { ahead as startingWith, maybe, oneOf, rule, when, type Term } from '../../capture/grammar/terms';
import { isWord } from '../../capture/grammar/tokens';
import { hijriDay } from '../../capture/hijri';
import { calendar } from '../../capture/vocabulary';
import { and, number, numeric, ordinalNumber } from '../../capture/when/numbers';
import { onDate, period, weekOffset } from '../../capture/when/periods';
import { addDays, addMonths, weekdayFrom } from '../../time/days';
import type { DayRange } from '../question';
import { spans } from '../vocabulary';
import { says } from '../vocabulary/words';
import { either, length, oneDay, stretch, thisWeek, week, WEEK, weekend, type Period, type Stretch } from './stretches';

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
