import { phraseBefore } from '../grammar/phrases';
import { oneOf, scan } from '../grammar/terms';
import { tokensOf, type Span } from '../grammar/tokens';
import { isCredible } from '../people/credible';
import type { Mention } from '../people/mentions';
import type { Situation } from '../types';
import { links } from '../vocabulary';
import { looks } from '../words/named';
import { hasAttachedPreposition, hasConjunction, opensClause } from '../words/wordClasses';
import { actionCue } from './arabic/actions';
import { debtCue } from './arabic/debts';
import { requestCue } from './arabic/requests';
import { speechCue } from './arabic/speech';
import type { FoundCue } from './cue';
import { myCue } from './english/mine';
import { theirCue } from './english/theirs';
import { loanCue } from './loans';
import { withRefusals } from './refusals';
import { reminderCue } from './reminders';

// The order settles ties: "Bill to sign" names who acts.
const english = oneOf(loanCue, theirCue, reminderCue, myCue);
const arabic = oneOf(loanCue, reminderCue, speechCue, requestCue, actionCue, debtCue);
const mixed = oneOf(english, arabic);

/** In "the BOQ will be ready" the subject is no person, and belongs to the title. */
function withoutDoubtfulParty(cue: FoundCue): FoundCue {
  const mention = cue.value.party?.mention;
  return mention && !isCredible(mention, cue.value)
    ? { ...cue, value: { ...cue.value, party: undefined, spared: mention } }
    : cue;
}

/** In ذكرني بتهنئة سامي بعيد ميلاده the second ب is a preposition too, and no future. */
const isPrepositionInRequest = ({ first, value }: FoundCue, opening: FoundCue | undefined): boolean =>
  value.verb?.word === first &&
  looks.withBa(first) &&
  !opensClause(first) &&
  opening?.value.isRequest === true &&
  hasAttachedPreposition(opening.value.kept?.first ?? opening.next) &&
  opening.next !== first;

/** Finds the cues, leaving out those of a condition or reason: "…if he will not answer". */
export function findCues(sentence: Span, situation: Situation): FoundCue[] {
  const scripts = new Set(tokensOf(sentence).map(({ kind }) => kind));
  const cue = scripts.has('arabic') ? (scripts.has('latin') ? mixed : arabic) : english;
  const found = scan(cue, sentence, situation)
    .filter(({ first }) => !phraseBefore(links.subordinator, first))
    .filter((other, _, all) => !isPrepositionInRequest(other, all[0]))
    .map(withoutDoubtfulParty);
  return withRefusals(found);
}

/** The first hint decides who acts, though the action may come later: "Tom can't today, will send it Monday". */
function mainHint([first, ...later]: FoundCue[]): FoundCue | undefined {
  const action = later.find(({ value }) => value.goesOn);
  if (!first || !action) return first;
  const { direction, party } = first.value;
  return { ...action, value: { ...action.value, direction, party, weight: 'plain' } };
}

/**
 * The first cue that is more than a hint decides. But what someone else will do can be mere background to a
 * promise that follows: "Sam will collect it, but I promised to pack it", "…so I'll pack it".
 */
export function mainCue(cues: FoundCue[]): FoundCue | undefined {
  const [first, ...later] = cues.filter(({ value }) => value.weight !== 'hint');
  if (!first) return mainHint(cues);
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
    if (!main || first === main.first || (value.spoken && first.start < main.first.start)) return true;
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
    // "In any way I can" repeats nothing.
    if (
      (first.kind === 'latin' || (value.spoken && !hasConjunction(first))) &&
      first.start > main.first.start &&
      first !== main.next &&
      !named &&
      !opensClause(first) &&
      !value.kept
    )
      return false;
    if (value.direction === main.value.direction) return !named || named.name === person?.name;
    return value.weight === 'hint' && !named && opensClause(first);
  });
}
