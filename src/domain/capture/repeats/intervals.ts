import { KINDS, MOST_TIMES, type Kind } from '../../repeats/choices';
import type { Pattern } from '../../repeats/types';
import { phraseBefore, startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, said, type Place, type Term } from '../grammar/terms';
import { calendar, clock, numbers, requests } from '../vocabulary';
import { ordinalNumber } from '../when/numbers';
import { isBaseVerb } from '../words/englishVerbs';
import { is as beside } from '../words/named';
import { isEverydayWord } from '../words/wordClasses';
import { length, lengthOf, type Length } from './lengths';
import { goesOnToANoun, is } from './neighbours';
import { words } from './vocabulary';

/** How often something comes, as a sentence says it. */
export interface Rhythm {
  kind: Kind;
  every: number;
  hijri?: boolean;
  /** Left out when no day is named. Its own interval is not used. */
  days?: Pattern;
  /** A name from the vocabulary's parts of a day. */
  part?: string;
}

function rhythmOf({ count, unit }: Length): Rhythm | false {
  const kind = KINDS.find((each) => each === unit);
  const fits = Number.isInteger(count) && count <= (kind === 'workingDay' ? 1 : MOST_TIMES);
  return kind !== undefined && fits && { kind, every: count };
}

function rhythmIn(meaning: string): Rhythm | false {
  const [count, unit = ''] = meaning.split(' ');
  return rhythmOf({ count: Number(count), unit });
}

const describesNotice = ({ first, next }: Place): boolean =>
  startsAt(requests.notice, first.kind === 'latin' ? next : first.previous);

/** "Set a daily reminder" and "schedule a weekly call" ask for a series. */
function isWhatIsSet(place: Place): boolean {
  const { first, next } = place;
  const isMade = phraseBefore(requests.enter, beside.indefinite(first.previous) ? first.previous : first) !== undefined;
  return describesNotice(place) || (isMade && beside.occasion(next));
}

/** "The weekly report" and تقريرًا أسبوعيًا say what a thing is like. */
export function describes(place: Place): boolean {
  const { first, next } = place;
  const { previous } = first;
  if (first.glued && previous.key === '-') return true;
  if (isWhatIsSet(place)) return false;
  if (first.kind === 'latin') {
    const isCounted =
      first.key.endsWith('days') && (previous.kind === 'number' || startsAt(numbers.cardinals, previous));
    const beforeNoun = goesOnToANoun(place) || isBaseVerb(next) || (next.glued && next.key === '-');
    return beforeNoun || isCounted || is.beforeAKind(previous) || is.or(next);
  }
  const isIndefiniteNoun = /[^هن]ا$/.test(previous.key) && !previous.key.startsWith('ال');
  return isIndefiniteNoun && !startsAt(calendar.relativeDays, previous) && isEverydayWord(previous.key.slice(0, -1));
}

const nthTime = oneOf(
  rule`${words.other}`(() => 2),
  ordinalNumber,
);

/** How often, with no day named: "every 2 weeks", شهريًا. */
export const interval: Term<Rhythm> = oneOf(
  rule`${words.every} ${words.workingDay}`(() => rhythmIn('1 workingDay')),
  rule`${words.every} ${length} ${said(words.hijri)} ${maybe(words.gregorian)}`((value, hijri, { next }) => {
    // كل جمعة is Friday.
    const rhythm = !is.fridayOrWeek(next.previous) && rhythmOf(value);
    return rhythm && { ...rhythm, hijri };
  }),
  rule`${oneOf(words.every, words.oncePer)} ${said(words.hijri)} ${clock.units}`((hijri, unit) => {
    const rhythm = rhythmOf(lengthOf(1, unit));
    return rhythm && { ...rhythm, hijri };
  }),
  rule`${words.oncePer} ${calendar.theWeek}`(() => rhythmIn('1 week')),
  rule`${words.oncePer} ${calendar.theMonth}`(() => rhythmIn('1 month')),
  rule`${words.oncePer} ${calendar.theYear}`(() => rhythmIn('1 year')),
  rule`${words.every} ${nthTime} ${clock.units}`((count, unit) => count > 1 && rhythmOf(lengthOf(count, unit))),
  rule`${words.idioms}`(rhythmIn),
  rule`${words.adjectives}`((meaning, place) => describesNotice(place) && rhythmIn(meaning)),
  rule`once? ${words.adverbs}`((meaning, place) => !describes(place) && rhythmIn(meaning)),
);

export const daily = oneOf(
  rule`${interval}`((rhythm) => rhythm.kind === 'day' && rhythm.every === 1 && rhythm),
  rule`${words.every} ${words.parts}`((part): Rhythm => ({ kind: 'day', every: 1, part })),
  rule`nightly`((place): Rhythm | false => !describes(place) && { kind: 'day', every: 1, part: 'night' }),
);
