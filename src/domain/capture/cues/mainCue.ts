import { phraseBefore } from '../grammar/phrases';
import { oneOf, scan } from '../grammar/terms';
import type { Span } from '../grammar/tokens';
import type { Mention } from '../people/mentions';
import type { Setting } from '../types';
import { links } from '../vocabulary';
import { arabicCue } from './arabic';
import type { FoundCue } from './cue';
import { englishCue } from './english';

const cue = oneOf(englishCue, arabicCue);

/** Finds the cues, leaving out those of a condition or reason: "…if he will not answer". */
export const findCues = (sentence: Span, setting: Setting): FoundCue[] =>
  scan(cue, sentence, setting).filter(({ first }) => !phraseBefore(links.subordinator, first));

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
