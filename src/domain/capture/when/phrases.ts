import { startsAt } from '../grammar/phrases';
import { ahead, maybe, oneOf, rule, scan, skip, type Found } from '../grammar/terms';
import type { Span, Token } from '../grammar/tokens';
import { isListedName } from '../people/names';
import type { Situation } from '../types';
import { clock } from '../vocabulary';
import { knownArabicVerb } from '../words/arabicVerbs';
import { verbClassOf } from '../words/verbs';
import { isContent } from '../words/wordClasses';
import { cutsCode } from './boundary';
import { day } from './days';
import { offset } from './durations';
import { zone } from './namedZones';
import { isLabelled } from './numbers';
import type { When } from './reading';
import { time } from './times';

export type WhenPhrase = Found<When>;

/** اكلم علي بكرة: Ali, not the preposition. */
const startsWithName = ({ first }: Span): boolean => first.key === 'علي' && isListedName(first);

/** In سأؤكد الموعد غدا the appointment is what is promised, and no lead into the date. */
const startsWithObject = ({ first }: Span): boolean =>
  first.key === 'الموعد'
    ? verbClassOf(first.previous) !== undefined
    : /^م[وي]عا?ده/.test(first.key) && !!knownArabicVerb(first.previous);

const atom = oneOf<When>(
  rule`${oneOf(
    offset,
    rule`${day}`((date) => ({ date })),
    time,
  )}`((value, place) => !cutsCode(place) && !isLabelled(place.first) && !startsWithName(place) && value),
);

const withZone = oneOf(
  atom,
  rule`${atom} ${zone}`((value, named): When => ({
    ...value,
    ...named,
    leansOn: value.clock ? undefined : value.leansOn,
  })),
);

const piece = oneOf(
  rule`${clock.lead} ${withZone} ${maybe(clock.tail)}`(
    (value, place) => !startsWithName(place) && !startsWithObject(place) && value,
  ),
  // Of "Monday or Tuesday", the later is the deadline.
  rule`${clock.lead} ${skip(ahead(day))} ${skip(atom)} ${clock.or} ${clock.lead} ${atom} ${maybe(clock.tail)}`(
    (value) => value.date && value,
  ),
);

const FIELDS = ['date', 'clock', 'partOfDay'] as const;
const isJoiner = ({ key }: Token): boolean => /^(,|-|of|من)$/.test(key);

function continues(before: WhenPhrase, after: WhenPhrase): boolean {
  const touches = before.next === after.first || (isJoiner(before.next) && before.next.next === after.first);
  const repeats = (field: (typeof FIELDS)[number]): boolean =>
    Boolean(before.value[field] && after.value[field]) &&
    (field !== 'partOfDay' || Boolean(before.value.date && after.value.date));
  return touches && !FIELDS.some(repeats);
}

/** A bare number is an hour after a day ("tomorrow 10"), or before a part of today where it cannot be counting. */
function isSupported(found: WhenPhrase, before?: WhenPhrase, after?: WhenPhrase): boolean {
  const { leansOn } = found.value;
  const leansBack = before !== undefined && before.next === found.first && continues(before, found);
  const leansForward = after !== undefined && continues(found, after) && !after.value.leansOn;
  if (leansOn === 'previous') return leansBack;
  if (leansOn === 'next') return leansForward && after.value.date !== undefined && after.first === found.next;
  if (leansOn === undefined || leansBack) return true;
  const { previous } = found.first;
  const isFree =
    !isContent(previous) ||
    knownArabicVerb(previous)?.verbClass === 'background' ||
    startsAt(clock.atHour, found.first);
  return leansForward && isFree && (after.value.partOfDay !== undefined || found.value.clock?.minute !== 0);
}

/** Finds each run of words that gives a day, a time or both. */
export function findWhenPhrases(sentence: Span, situation: Situation): WhenPhrase[] {
  const phrases: WhenPhrase[] = [];
  const pieces = scan(piece, sentence, situation);
  pieces.forEach((found, position) => {
    const last = phrases[phrases.length - 1];
    if (!isSupported(found, last, pieces[position + 1])) return;
    if (last && continues(last, found)) {
      last.value = { ...found.value, ...last.value };
      last.next = found.next;
    } else {
      phrases.push({ ...found });
    }
  });
  return phrases;
}
