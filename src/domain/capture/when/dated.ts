import type { FoundCue } from '../cues/cue';
import { startsAt, type Phrases } from '../grammar/phrases';
import { tokensOf, type Span, type Token } from '../grammar/tokens';
import type { Situation } from '../types';
import { calendar, clock, links } from '../vocabulary';
import { isPastVerb } from '../words/englishVerbs';
import { is } from '../words/named';
import { isPause } from '../words/wordClasses';
import type { WhenPhrase } from './phrases';

export interface Sentence {
  cues: FoundCue[];
  main: FoundCue | undefined;
  situation: Situation;
}

export const holds = (span: Span, list: Phrases<unknown>): boolean =>
  tokensOf(span).some((token) => startsAt(list, token));

/** The words before a phrase and within it, back to the start of its clause or to `limit`. */
export function clauseUpTo({ first, next }: Span, limit?: Token): Span {
  let start = first;
  while (!isPause(start.previous) && start.start !== limit?.start && !startsAt(links.conjunction, start))
    start = start.previous;
  return { first: start, next };
}

/** "Should have sent", but not "should have it ready". */
const isMissedDuty = (word: Token): boolean => is.should(word) && is.have(word.next) && isPastVerb(word.next.next);

export const looksBack = (phrase: WhenPhrase): boolean =>
  holds(clauseUpTo(phrase), clock.overdue) || tokensOf(clauseUpTo(phrase)).some(isMissedDuty);

/** A phrase, with what every test of its role needs to know. */
export interface Dated extends WhenPhrase, Sentence {
  isPast: boolean;
  isDeadline: boolean;
}

export const hasLead = ({ first }: Span): boolean =>
  clock.lead(first).some((lead) => lead.next !== first) && !startsAt(calendar.dayWord, first);
