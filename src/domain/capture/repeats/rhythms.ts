import { kindOf } from '../../repeats/choices';
import { LAST_DAY } from '../../repeats/patternOn';
import type { Pattern } from '../../repeats/types';
import { WEEKDAYS } from '../../time/workingTime';
import { phrases, startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, said, skip, when, type Place, type Term } from '../grammar/terms';
import { hijriMonth } from '../hijri/dates';
import type { Situation } from '../types';
import { calendar, clock } from '../vocabulary';
import { monthName } from '../when/periods';
import { bareDayOfMonth, dayOfMonth, dayOfYear, daysOff, edge, nthWeekday, onWeekdays, weekdays } from './anchors';
import { daily, describes, interval, type Rhythm } from './intervals';
import { goesOnToANoun, is } from './neighbours';
import { words } from './vocabulary';

const on = (days: Pattern | false, every = 1): Rhythm | false => days && { kind: kindOf(days), every, days };

const withDays = (rhythm: Rhythm, days: Pattern | false): Rhythm | false =>
  days && !rhythm.days && kindOf(days) === rhythm.kind && { ...rhythm, days };

const namedDays: Term<Pattern> = oneOf(
  rule`${weekdays}`((days, { situation }) => onWeekdays(days, situation)),
  dayOfMonth,
  dayOfYear,
);

const isPlural = when((token) => token.kind === 'latin' && startsAt(calendar.countedWeekdays, token));
const weekdaysOrWeekend = oneOf(
  weekdays,
  rule`${oneOf(words.weekend, phrases('the? weekends?|weekends|الويكند'))}`(({ situation }) => daysOff(situation)),
);

export const exception = rule`${words.except} ${weekdaysOrWeekend}`((days) => days);

/** A daily rhythm on the days that are left. */
export function withoutWeekdays({ part }: Rhythm, left: number[], situation: Situation): Rhythm | false {
  const days = WEEKDAYS.filter((day) => !left.includes(day));
  const rhythm = on(days.length > 0 && onWeekdays(days, situation));
  return rhythm && { ...rhythm, part };
}

const firstDayOff = rule`${words.weekend}`(
  ({ situation }) => daysOff(situation).length > 0 && daysOff(situation).slice(0, 1),
);

/** كل حد منهم is everyone. */
const meansEveryone = ({ first, next }: Place): boolean =>
  is.sundayOrAnyone(first.next) && (is.beforeAnyone(first.previous) || is.afterAnyone(next));

const byWeek: Term<Rhythm> = oneOf(
  rule`${words.every} ${maybe(words.dayWord)} ${weekdays}`(
    (days, place) => !meansEveryone(place) && on(onWeekdays(days, place.situation)),
  ),
  rule`${oneOf(skip(rule`${words.every} ${words.other}`(() => true)), words.alternate)} ${oneOf(weekdays, firstDayOff)}`(
    (days, { situation }) => on(onWeekdays(days, situation), 2),
  ),
  rule`on? ${weekdays} ${words.pluralParts}`((days, part, { situation }): Rhythm => ({
    kind: 'week',
    every: 1,
    days: onWeekdays(days, situation),
    part,
  })),
  rule`on? ${isPlural} ${weekdays}`((days, place) => !describes(place) && on(onWeekdays(days, place.situation))),
  rule`${words.daysOf} ${weekdays}`(
    (days, { first, situation }) => first.previous.kind !== 'number' && on(onWeekdays(days, situation)),
  ),
  // Mon/Wed/Fri
  rule`on? ${when(({ next }) => next.key === '/')} ${weekdays}`(
    (days, { situation }) => days.length > 2 && on(onWeekdays(days, situation)),
  ),
  rule`${oneOf(words.weekends, skip(rule`${words.every} ${words.weekend}`(() => true)))}`(({ situation }) =>
    on(daysOff(situation).length > 0 && onWeekdays(daysOff(situation).slice(0, 1), situation)),
  ),
  rule`${daily} ${exception}`((rhythm, left, { situation }) => withoutWeekdays(rhythm, left, situation)),
  // كل ليلة جمعة
  rule`${words.every} ${words.parts} ${when(({ kind }) => kind === 'arabic')} ${weekdays}`(
    (part, days, { situation }) => {
      const rhythm = on(onWeekdays(days, situation));
      return rhythm && { ...rhythm, part };
    },
  ),
  rule`${daily} ,? ${weekdays}`(({ part }, days, { situation }) => {
    const rhythm = on(days.length > 2 && onWeekdays(days, situation));
    return rhythm && { ...rhythm, part };
  }),
);

const ofTheMonth = rule`${maybe(words.of)} ${words.theMonth} ${said(words.hijri)}`((hijri, { next, situation }) => {
  const namesOneMonth = [calendar.comingAfter, calendar.lastAfter, calendar.thisAfter, calendar.months].some((list) =>
    startsAt(list, next),
  );
  return !namesOneMonth && monthName(next.previous, situation).length === 0 && { hijri };
});

const byMonthOrYear: Term<Rhythm> = oneOf(
  rule`${words.every} ${oneOf(dayOfMonth, bareDayOfMonth)} ${ofTheMonth}`((days, { hijri }, { next }) => {
    // كل ٣ شهر is an interval.
    const rhythm = (!is.aMonth(next.previous) || next.previous.previous.kind !== 'number') && on(days);
    return rhythm && { ...rhythm, hijri };
  }),
  rule`${words.every} ${dayOfMonth}`(
    (days, place) => place.first.kind === 'latin' && !goesOnToANoun(place) && on(days),
  ),
  rule`${words.every} ${nthWeekday}`((days) => on(days)),
  rule`${words.every} ${edge} the? ${oneOf(
    clock.units,
    rule`الشهر`(() => 'month'),
    rule`الأسبوع`(() => 'week'),
  )}`((dayIn, unit, { situation }) => on(dayIn(unit, situation))),
  rule`${words.every} month -? end`(() => on({ unit: 'month', every: 1, day: LAST_DAY })),
  rule`${words.dayLead} ${nthWeekday} ${ofTheMonth}`((days, { hijri }) => !hijri && on(days)),
  rule`${words.every} ${dayOfYear}`((days) => on(days)),
  rule`${words.every} ${monthName}`(
    (month, place) => !goesOnToANoun(place) && on({ unit: 'year', every: 1, month, day: 1 }),
  ),
  rule`${words.every} ${hijriMonth}`((month) => on({ unit: 'year', every: 1, month, day: 1, hijri: true })),
);

const edgeOfDay = oneOf(
  rule`${calendar.startOf}`(() => 'workStart'),
  rule`${calendar.endOf}`(() => 'workEnd'),
);

const withNamedDays: Term<Rhythm> = oneOf(
  rule`${words.dayLead} ${namedDays} (,|of|in|من|في|ف)? ${interval}`((days, rhythm) => withDays(rhythm, days)),
  rule`${words.dayLead} ${bareDayOfMonth} of|من|في ${interval}`((days, rhythm) => withDays(rhythm, days)),
  // الإيجار ٥ كل شهر is a day, and ادفع ٥ كل شهر an amount.
  rule`${when(({ previous }) => previous.key.startsWith('ال'))} ${bareDayOfMonth} ${interval}`((days, rhythm) =>
    withDays(rhythm, days),
  ),
  rule`${byWeek} (of|من|في)? ${interval}`(({ days }, rhythm) => withDays(rhythm, days ?? false)),
  rule`${words.dayLead} ${edge} ${interval}`((dayIn, rhythm, { situation }) =>
    withDays(rhythm, dayIn(rhythm.kind, situation)),
  ),
  rule`${interval} ,? ${words.dayLead} ${namedDays} ${maybe(skip(ofTheMonth))}`(
    (rhythm, days, place) => (days.unit !== 'month' || !goesOnToANoun(place)) && withDays(rhythm, days),
  ),
  rule`${interval} ,? ${words.dayLead} ${edge} ${oneOf(calendar.theWeek, calendar.theMonth)}`(
    (rhythm, dayIn, { situation }) => withDays(rhythm, dayIn(rhythm.kind, situation)),
  ),
  rule`${words.dayLead} ${edgeOfDay} ${interval}`(
    (part, rhythm) => (rhythm.kind === 'day' || rhythm.kind === 'workingDay') && { ...rhythm, part },
  ),
  rule`${interval} ,? ${byWeek}`((rhythm, { days }) => withDays(rhythm, days ?? false)),
);

/** "Each month's total", "the hours for each day", "twice every week", كل سنة وأنت طيب: no promise repeats there. */
function isAboutSomethingElse({ first, next }: Place): boolean {
  const { previous } = first;
  return (
    is.afterNoRepeat(next) ||
    (is.each(first) && is.beforeEachThing(previous) && !startsAt(calendar.weekdays, first.next)) ||
    is.negator(previous) ||
    is.rate(previous)
  );
}

export const rhythm: Term<Rhythm> = rule`${oneOf(withNamedDays, byWeek, byMonthOrYear, interval, daily)}`(
  (value, place) => !isAboutSomethingElse(place) && value,
);
