import type { Urgency } from '../records/types';
import { startsAt } from './grammar/phrases';
import { maybe, oneOf, rule, said, scan, skip, token, when, type Found } from './grammar/terms';
import { isWord, type Span, type Token } from './grammar/tokens';
import { isUnknownWord } from './people/names';
import { storedAt } from './people/peopleIndex';
import type { Situation } from './types';
import { links, tone } from './vocabulary';
import { is } from './words/named';
import { isContent, isGivenName, isPause, opensClause } from './words/wordClasses';

const isApart = ({ first, next }: Span): boolean => (opensClause(first) && !isContent(next)) || isPause(next);
const isNamePart = ({ next }: Span): boolean =>
  is.urgentAdjective(next.previous) && startsAt(tone.urgentCompound, next);
/** "Right now I am away" is in no hurry. */
const setsScene = ({ first, next }: Span): boolean =>
  opensClause(first) && is.now(next.previous) && is.pastSubject(next);
// A bare "it" is the urgent word's subject in "it urgent", but the verb's object in "send it asap".
const itIs = maybe(oneOf(tone.itIs, skip(rule`${when(opensClause)} it|this|that`(() => true))));
const very = maybe(tone.very);
const after = maybe(tone.veryAfter);

const urgency = oneOf<Urgency>(
  rule`${itIs} ${tone.not} ${very} ${very} ${oneOf(tone.urgent, tone.urgentAside)} ${after}`(() => 'low' as const),
  // In "see when we can meet" the words go on.
  rule`${itIs} ${tone.relaxed}`(
    ({ first, next }) => (!startsAt(links.subordinator, first) || opensClause(first) || !isContent(next)) && 'low',
  ),
  rule`${tone.whenever} ${skip(token(isWord))}`(
    ({ next }) => (!isContent(next) || startsAt(tone.relaxed, next) || startsAt(tone.not, next)) && 'low',
  ),
  rule`${tone.relaxedAside}`((place) => isApart(place) && !is.clauseSubject(place.next) && 'low'),
  rule`${itIs} ${very} ${tone.urgent} ${after}`((place) => !isNamePart(place) && !setsScene(place) && 'high'),
  rule`${said(tone.itIs)} ${said(tone.very)} ${tone.urgentAside} ${said(tone.veryAfter)}`(
    (subject, degree, degreeAfter, place) => {
      const isStressed = subject ?? degree ?? degreeAfter;
      return isApart(place) && (Boolean(isStressed) || (opensClause(place.first) && !is.task(place.first))) && 'high';
    },
  ),
  rule`! ! !? !? !?|!!|🚨`(() => 'high' as const),
);

export const findUrgencies = (sentence: Span, situation: Situation): Found<Urgency>[] =>
  scan(urgency, sentence, situation);

/** In "the critical issues" the word is part of what is promised. */
export const describesThing = ({ first, next }: Span): boolean =>
  is.urgentAdjective(first) && is.the(first.previous) && isContent(next);

/** "No rush!!" is low: words outrank marks, and a denial outranks the word that it denies. */
export function chooseUrgency(found: Found<Urgency>[]): Urgency {
  if (found.some(({ value }) => value === 'low')) return 'low';
  return found.length > 0 ? 'high' : 'normal';
}

const filler = oneOf(
  // A stored name is never a filler.
  rule`${tone.fillers}`(
    ({ first, next, situation }) =>
      (!is.nowOrHala(first) || first.raw !== first.key || isPause(next)) &&
      !is.letting(first.previous) &&
      !storedAt(first, situation.people),
  ),
  rule`umm`(({ next }) => !isGivenName(next.key) && !isUnknownWord(next)),
  rule`${tone.closers} ${when((next) => isPause(next) || startsAt(links.conjunction, next))}`(
    ({ first }) => first.previous.kind !== 'edge' && !is.beforeThanks(first.previous),
  ),
);

/** Finds words that say nothing about the promise: "um", "please", "إن شاء الله", and greetings that open it. */
export function findFillers(sentence: Span, situation: Situation): Span[] {
  const fillers = scan(filler, sentence, situation);
  const afterOpeners = (at: Token): Token => {
    const opener = tone.openers(at).at(-1) ?? fillers.find(({ first }) => first === at);
    return opener ? afterOpeners(opener.next) : is.separator(at) ? afterOpeners(at.next) : at;
  };
  return [{ first: sentence.first, next: afterOpeners(sentence.first) }, ...fillers];
}
