import { startsAt } from '../grammar/phrases';
import type { Span, Token } from '../grammar/tokens';
import { calendar, clock, links, numbers, parties, tone } from '../vocabulary';
import { knownArabicVerb } from '../words/arabicVerbs';
import { isBaseVerb } from '../words/englishVerbs';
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
];

const startsAnotherPhrase = (next: Token): boolean =>
  FOLLOWERS.some((list) => startsAt(list, next)) ||
  isGivenName(next.key) ||
  Boolean(knownArabicVerb(next)) ||
  (next.kind === 'arabic' && /^[ولب]/.test(next.key) && !/^(بالم[اي]|لتر|ورق|وحد|لوح)/.test(next.key));

/** True when a number or short word goes on to count or describe something: "at 5 locations", "3 sun loungers". */
export function runsOn({ first, next }: Span): boolean {
  if (next.key === 'of' || next.key === '%') return true;
  if (next.kind === 'number' || !isContent(next) || startsAnotherPhrase(next)) return false;
  // In "at 7 drive Dad" a command follows, with its object.
  const hasObject =
    startsAt(links.determiner, next.next) || startsAt(parties.relation, next.next) || isGivenName(next.next.key);
  return !(isBaseVerb(next) && (opensClause(first) || hasObject));
}

const joinsDigits = (mark: Token): boolean => mark.glued && mark.next.glued && /^[-./:_#]$/.test(mark.key);

/** True when the span is only a part of a code such as "v2.1", "27B" or "INV-2024-11". */
export function cutsCode({ first, next }: Span): boolean {
  const { previous } = first;
  const last = next.previous;
  const cutsStart =
    first.glued &&
    (previous.kind === 'latin' ||
      previous.key === '_' ||
      (first.kind === 'number' && joinsDigits(previous) && previous.previous.kind === 'number') ||
      (first.kind === 'number' && previous.key === '-' && joinsDigits(previous)));
  const cutsEnd =
    next.glued &&
    (next.key === '_' ||
      (next.kind === 'latin' && !next.key.startsWith("'")) ||
      (last.kind === 'number' && joinsDigits(next) && (next.next.kind === 'number' || next.key === '-')));
  return cutsStart || cutsEnd;
}
