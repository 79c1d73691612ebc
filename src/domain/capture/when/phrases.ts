import { phraseBefore, startsAt } from '../grammar/phrases';
import { ahead, maybe, oneOf, rule, scan, skip, type Found } from '../grammar/terms';
import type { Span, Token } from '../grammar/tokens';
import { isListedName } from '../people/names';
import type { Situation } from '../types';
import { calendar, clock, links, parties, requests } from '../vocabulary';
import { knownArabicVerb, takesAla } from '../words/arabicVerbs';
import { englishVerb } from '../words/englishVerbs';
import { is } from '../words/named';
import { verbClassOf } from '../words/verbs';
import { isContent, isPause, isTypedWithAlif } from '../words/wordClasses';
import { cutsCode, runsOn } from './boundary';
import { face } from './clockTimes';
import { day } from './days';
import { offset } from './durations';
import { zone } from './namedZones';
import { isLabelled } from './numbers';
import type { When } from './reading';
import { time } from './times';

export type WhenPhrase = Found<When>;

/** اكلم علي بكرة: Ali, not the preposition. */
const startsWithName = ({ first }: Span): boolean => is.aliOrOn(first) && isListedName(first);

const isPronoun = (word: Token): boolean => is.backReference(word) || is.personalObject(word);

/** In "stop by tomorrow" and بيمر علي بكرة the preposition is the verb's own. */
const startsInVerb = ({ first }: Span): boolean =>
  (is.by(first) && is.visiting(first.previous) && first.next.kind !== 'number') ||
  (is.early(first) && verbClassOf(first.previous) === 'background' && startsAt(calendar.relativeDays, first.next)) ||
  (is.particle(first) &&
    isPronoun(first.previous) &&
    [calendar.relativeDays, clock.partsOfToday].some((list) => startsAt(list, first.next))) ||
  (is.aliOrOn(first) && !isTypedWithAlif(first) && takesAla(first.previous) && !startsAt(clock.hourWord, first.next));

/** In سأؤكد الموعد غدا the appointment is what is promised, and no lead into the date. */
const startsWithObject = ({ first }: Span): boolean =>
  is.theAppointment(first)
    ? verbClassOf(first.previous) !== undefined ||
      [links.towards, links.about, links.placeLead].some((list) => startsAt(list, first.previous))
    : is.itsAppointment(first) && !!knownArabicVerb(first.previous);

const atom = oneOf<When>(
  rule`${oneOf(
    offset,
    rule`${day}`((date) => ({ date })),
    time,
  )}`(
    (value, place) =>
      !cutsCode(place) && !isLabelled(place.first) && !startsWithName(place) && !startsInVerb(place) && value,
  ),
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
    (value, place) => !startsWithName(place) && !startsInVerb(place) && !startsWithObject(place) && value,
  ),
  rule`(on|from)? ${day} through|thru ${skip(day)}`((date): When => ({ date })),
  // Nothing dates from tomorrow, so it is a start, unless something moves from it.
  rule`from|من ${day}`((date, { next }): When | false => date.countsNights === true && isPause(next) && { date }),
  rule`from ${time}`(
    (value, { first }) => value.clock?.exact === true && phraseBefore(calendar.weekdays, first) !== undefined && value,
  ),
  rule`of ${day}`(
    (date, { first }): When | false => date.countsNights === true && is.occasion(first.previous) && { date },
  ),
  // Of "Monday or Tuesday", the later is the deadline.
  rule`${clock.lead} ${skip(ahead(day))} ${skip(atom)} ${clock.or} ${clock.lead} ${atom} ${maybe(clock.tail)}`(
    (value) => value.date && value,
  ),
  rule`${clock.lead} ${time} ${clock.or} ${skip(face)}`(
    (value, place) => value.clock && !value.leansOn && !runsOn(place) && value,
  ),
  rule`${clock.lead} ${skip(time)} ${clock.or} ${clock.lead} ${withZone}`(
    (value) => value.clock && !value.leansOn && value,
  ),
);

const FIELDS = ['date', 'clock', 'partOfDay'] as const;

function continues(before: WhenPhrase, after: WhenPhrase): boolean {
  const touches = before.next === after.first || (is.joiner(before.next) && before.next.next === after.first);
  const repeats = (field: (typeof FIELDS)[number]): boolean =>
    Boolean(before.value[field] && after.value[field]) &&
    (field !== 'partOfDay' || Boolean(before.value.date && after.value.date));
  return touches && !FIELDS.some(repeats);
}

/** Nothing before a number takes it for an amount or a label, as "buy 2" and "draft 3" do. */
function isFreeNumber({ first, value }: WhenPhrase, following: When): boolean {
  const { previous } = first;
  if (startsAt(clock.atHour, first) || is.from(first) || knownArabicVerb(previous)?.verbClass === 'background')
    return true;
  if (is.for(first) && [requests.notice, requests.inBook].some((list) => phraseBefore(list, first))) return true;
  const followsPerson =
    isListedName(previous) || startsAt(parties.relation, previous) || startsAt(parties.role, previous);
  if (value.clock?.minute !== 0)
    return followsPerson || !isContent(previous) || is.occasion(previous) || !verbClassOf(previous);
  if (is.one(first) || startsAt(links.determiner, previous)) return false;
  const isGiven = followsPerson && verbClassOf(previous.previous) === 'giving';
  if (following.partOfDay)
    return !isGiven && (!(englishVerb(previous) ?? knownArabicVerb(previous)) || is.occasion(previous));
  return !isGiven && (followsPerson || is.occasion(previous) || isPause(previous) || is.personalObject(previous));
}

/** A bare number is an hour after a day ("tomorrow 10"), or before one where it cannot be counting. */
function isSupported(found: WhenPhrase, before?: WhenPhrase, after?: WhenPhrase): boolean {
  const { leansOn } = found.value;
  const leansBack = before !== undefined && before.next === found.first && continues(before, found);
  const leansForward = after !== undefined && continues(found, after) && !after.value.leansOn;
  if (leansOn === 'previous') return leansBack;
  if (leansOn === 'next') return leansForward && after.value.date !== undefined && after.first === found.next;
  if (leansOn === undefined || leansBack) return true;
  return leansForward && isFreeNumber(found, after.value);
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
