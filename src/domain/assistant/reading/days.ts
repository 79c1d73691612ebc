import { addDays, type Day } from '../../time/days';
import { hullOf, type DayRange, type Question } from '../question';
import { DEEDS, hasAny, hasTwoUnjoined, plays, type Part } from './parts';
import type { Period } from './stretches';

export const beforeToday = (today: Day): DayRange => ({ first: null, last: addDays(today, -1) });

const isLate = ({ traits }: Question): boolean => traits.some(({ trait, wanted }) => trait === 'late' && wanted);

/** "After Wednesday and before Sunday" is one range, and not every day there is. */
function overlapped(ranges: DayRange[]): DayRange[] {
  const first = ranges.find((range) => range.last === null)?.first;
  const last = ranges.find((range) => range.first === null)?.last;
  return ranges.length === 2 && first && last && first <= last ? [{ first, last }] : ranges;
}

/** The days that periods stand for: "Sunday" is the last one in a question about the past. */
export function rangesOf(periods: Period[], parts: Part[], question: Question): DayRange[] {
  const looksBack = question.topic !== 'open' || isLate(question) || hasAny(parts, 'was');
  // What I "haven't finished this week" takes in the days of the week that have passed.
  const takesAllOfIt = hasAny(parts, 'not') && hasAny(parts, ...DEEDS);
  return overlapped(
    periods.map(({ ahead, back }) => (looksBack || (takesAllOfIt && back.last === ahead.last) ? back : ahead)),
  );
}

/** The days that a question about open promises means without naming them. */
export function impliedDays(parts: Part[], question: Question, today: Day): DayRange[] {
  const { days, traits, thing, personIds, strangers, direction, only } = question;
  const { first, last } = hullOf(days);
  const isToday = first === today && last === today;
  const isNamed = thing.length + personIds.length + strangers.length > 0;
  // "What is late today?" asks how things stand today.
  if (isToday && isLate(question)) return [];
  if (hasAny(parts, 'chases') && !isNamed && isToday) return [{ first: null, last: today }];
  if (days.length) return days;
  const wasDue = hasAny(parts, 'was') && hasAny(parts, 'fallsDue');
  if ((hasAny(parts, 'chases') || wasDue) && !isNamed) return [beforeToday(today)];
  if (hasAny(parts, 'upcoming')) return [{ first: today, last: null }];
  const asksOnlyWhatIsDue =
    !traits.length && !isNamed && !direction && !only && !hasAny(parts, 'things', 'open', 'except', 'not');
  return asksOnlyWhatIsDue && hasAny(parts, 'fallsDue') ? [{ first: null, last: today }] : [];
}

/** A "to" or a "from" that is left beside a day belongs to a range that was not understood. */
const hasLooseEnd = (parts: Part[], { days }: Question, today: Day): boolean =>
  parts.some(({ period }, at) => {
    const lead = parts
      .slice(0, at)
      .filter((part) => !plays(part, 'and', 'filler', 'the'))
      .pop();
    return (
      !!period &&
      (plays(lead, 'to') || (plays(lead, 'from') && days.some(({ first }) => first !== null && first >= today)))
    );
  });

/** Whether its days can be told from its words, and suit what it asks: nothing is late or done tomorrow. */
export function hasSoundDays(parts: Part[], question: Question, today: Day): boolean {
  const { topic, days } = question;
  const needsPast = isLate(question) || (topic !== 'open' && topic !== 'standing');
  const reachesAhead = days.some(({ first, last }) => (first ?? last ?? today) > today);
  const isReversed = days.some(({ first, last }) => first !== null && last !== null && first > last);
  if (
    isReversed ||
    hasTwoUnjoined(parts, 'period') ||
    hasLooseEnd(parts, question, today) ||
    (needsPast && reachesAhead)
  )
    return false;
  return (!hasAny(parts, 'lateBy') || isLate(question)) && (topic !== 'added' || days.length > 0);
}
