import type { Direction } from '../../records/types';
import type { Match } from '../grammar/phrases';
import type { Found, Term } from '../grammar/terms';
import { covers, type Span, type Token } from '../grammar/tokens';
import type { Party } from '../people/party';
import type { ArabicVerb } from '../words/arabicVerbs';
import { isPause } from '../words/wordClasses';

export interface CueVerb {
  word: Token;
  reading: ArabicVerb;
}

/** Words that say who owes whom. They leave the title. */
export interface Cue {
  direction: Direction;
  /**
   * `explicit` names the obligation ("promised", "owes"). `plain` says who will act. `hint` only suggests, and
   * gives way to any other cue.
   */
  weight: 'explicit' | 'plain' | 'hint';
  party?: Party;
  /** It reports something said, so a date beside it may tell when. */
  spoken?: boolean;
  /** It asks the app to keep what follows. */
  isRequest?: boolean;
  /** A thing was lent, so a later "he'll return it" adds nothing. */
  isLoan?: boolean;
  /** Words inside the cue that stay in the title. */
  kept?: Span;
  /** It says what will not be done. */
  isRefusal?: boolean;
  /** It has no subject of its own, and takes that of the clause before: "can't today, will send it Monday". */
  goesOn?: boolean;
  /** Words that only looked like wording: a party that is no person, or a refusal. They stay in the title too. */
  spared?: Span;
  /** An Arabic verb that carries the cue. The title rewords it. */
  verb?: CueVerb;
}

export type FoundCue = Found<Cue>;

export function kindOf({ weight, kept, party }: Cue): 'stated' | 'command' | 'hint' {
  if (weight === 'hint') return 'hint';
  return kept && !party ? 'command' : 'stated';
}

/** The token is the cue's own wording, rather than part of what is promised. */
export const isCueWording = (token: Token, cue: FoundCue): boolean =>
  covers(cue, token) &&
  cue.value.verb?.word.start !== token.start &&
  ![cue.value.kept, cue.value.spared].some((span) => span && covers(span, token));

type Details = Omit<Cue, 'direction' | 'weight'>;

export const mine = (weight: Cue['weight'], details?: Details): Cue => ({ direction: 'i_owe', weight, ...details });

export const theirs = (weight: Cue['weight'], details?: Details): Cue => ({
  direction: 'owed_to_me',
  weight,
  ...details,
});

export const only = (word: Token): Span => ({ first: word, next: word.next });

const LONGEST_THING = 9;

/** What is promised, where it stands inside a cue: "need *the schedule* from Vikram". */
export const thing: Term<Span> = (first) => {
  const matches: Match<Span>[] = [];
  for (let last = first; !isPause(last) && matches.length < LONGEST_THING; last = last.next) {
    matches.push({ value: { first, next: last.next }, next: last.next });
  }
  return matches;
};
