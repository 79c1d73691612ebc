import { phraseBefore, startsAt } from '../grammar/phrases';
import type { Span, Token } from '../grammar/tokens';
import { calendar, clock, links, numbers, parties, requests, tone } from '../vocabulary';
import { knownArabicVerb } from '../words/arabicVerbs';
import { isBaseVerb } from '../words/englishVerbs';
import { is, looks } from '../words/named';
import { isContent, isGivenName, opensClause } from '../words/wordClasses';

const FOLLOWERS = [
  calendar.relativeDays,
  calendar.weekdays,
  calendar.looseWeekdays,
  calendar.weeks,
  calendar.comingAfter,
  calendar.lastAfter,
  clock.partsOfDay,
  clock.partsOfToday,
  clock.partsAfterDay,
  clock.partsBeforeDay,
  clock.hourWord,
  numbers.cardinals,
  clock.tail,
  tone.urgent,
  tone.relaxed,
  tone.fillers,
  tone.closers,
  requests.named,
  requests.remindMe,
  requests.afterword,
];

const startsAnotherPhrase = (next: Token): boolean =>
  FOLLOWERS.some((list) => startsAt(list, next)) ||
  isGivenName(next.key) ||
  Boolean(knownArabicVerb(next)) ||
  (looks.withClitic(next) && !is.arabicMeasure(next));

/** True when a number or short word goes on to count or describe something: "at 5 locations", "3 sun loungers". */
export function runsOn({ first, next }: Span): boolean {
  // In "remind me at five of the call" the number counts nothing.
  if (is.amountOf(next)) return !phraseBefore(requests.remindMe, first);
  if (next.kind === 'number' || !isContent(next) || startsAnotherPhrase(next)) return false;
  // In "at 7 drive Dad" a command follows, with its object.
  const hasObject =
    startsAt(links.determiner, next.next) || startsAt(parties.relation, next.next) || isGivenName(next.next.key);
  return !(isBaseVerb(next) && (opensClause(first) || hasObject));
}

/** What is glued to one end of a span carries a code on. `beyond` is the token on its far side. */
function continuesCode(end: Token, glued: Token, beyond: Token, isTight: boolean): boolean {
  if (glued.kind === 'latin') return !is.possessive(glued);
  const joinsDigits = end.kind === 'number' && isTight && is.codeJoiner(glued);
  return is.underscore(glued) || (joinsDigits && (beyond.kind === 'number' || is.hyphen(glued)));
}

/** True when the span is only a part of a code such as "v2.1", "27B" or "INV-2024-11". */
export const cutsCode = ({ first, next }: Span): boolean =>
  (first.glued && continuesCode(first, first.previous, first.previous.previous, first.previous.glued)) ||
  (next.glued && continuesCode(next.previous, next, next.next, next.next.glued));
