import { phraseBefore } from '../grammar/phrases';
import { oneOf, scan } from '../grammar/terms';
import { tokensOf, type Span } from '../grammar/tokens';
import type { Mention } from '../people/mentions';
import type { Situation } from '../types';
import { links } from '../vocabulary';
import { hasConjunction, opensClause } from '../words/wordClasses';
import { actionCue } from './arabic/actions';
import { debtCue } from './arabic/debts';
import { requestCue } from './arabic/requests';
import { speechCue } from './arabic/speech';
import type { FoundCue } from './cue';
import { myCue } from './english/mine';
import { theirCue } from './english/theirs';

// The order settles ties: "Bill to sign" names who acts.
const english = oneOf(theirCue, myCue);
const arabic = oneOf(speechCue, requestCue, actionCue, debtCue);
const mixed = oneOf(english, arabic);

/** Finds the cues, leaving out those of a condition or reason: "…if he will not answer". */
export function findCues(sentence: Span, situation: Situation): FoundCue[] {
  const scripts = new Set(tokensOf(sentence).map(({ kind }) => kind));
  const cue = scripts.has('arabic') ? (scripts.has('latin') ? mixed : arabic) : english;
  return scan(cue, sentence, situation).filter(({ first }) => !phraseBefore(links.subordinator, first));
}

/**
 * The first cue that is more than a hint decides. But what someone else will do can be mere background to a
 * promise that follows: "Sam will collect it, but I promised to pack it", "…so I'll pack it".
 */
export function mainCue(cues: FoundCue[]): FoundCue | undefined {
  const [first, ...later] = cues.filter(({ value }) => value.weight !== 'hint');
  if (!first) return cues[0];
  const isBackground = first.value.weight === 'plain' && first.value.direction === 'owed_to_me';
  const overrides = ({ value, first: start }: FoundCue): boolean =>
    value.direction === 'i_owe' &&
    (value.weight === 'explicit' || (!value.kept && phraseBefore(links.therefore, start) !== undefined));
  return (isBackground && later.find(overrides)) || first;
}

const namedBy = ({ value }: FoundCue): Mention | undefined => value.party?.mention;

/** The party of the main cue, or of one that leads up to it: "Sam said he'll", "told Priya I'd". */
export function partyOfCues(cues: FoundCue[], main: FoundCue | undefined): Mention | undefined {
  if (!main) return undefined;
  const leadsUp = (other: FoundCue): boolean =>
    other.value.direction === main.value.direction ||
    (Boolean(other.value.spoken) && other.first.start < main.first.start);
  return namedBy(main) ?? cues.filter(leadsUp).map(namedBy).find(Boolean);
}

/** The cues that leave the title: the main one, and those that only repeat it or lead up to it. */
export function cuesOfPromise(cues: FoundCue[], main: FoundCue | undefined, person: Mention | undefined): FoundCue[] {
  return cues.filter((other) => {
    const { value, first } = other;
    if (!main || other === main || (value.spoken && first.start < main.first.start)) return true;
    // A guess at a second verb would clip a noun that only looks like one.
    if (
      value.verb &&
      !value.verb.reading.known &&
      value.verb.word === first &&
      !opensClause(first) &&
      !hasConjunction(first)
    )
      return false;
    const named = namedBy(other);
    if (value.direction === main.value.direction) return !named || named.name === person?.name;
    return value.weight === 'hint' && !named && opensClause(first);
  });
}
