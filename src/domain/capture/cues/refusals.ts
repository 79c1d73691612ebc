import { tokensOf, type Token } from '../grammar/tokens';
import { arabicVerbs } from '../words/arabicVerbs';
import { is } from '../words/named';
import type { FoundCue } from './cue';

/** "Won't", لن, ما رح, مش هقدر. */
const refuses = (word: Token): boolean =>
  is.refusal(word) ||
  (is.arabicNot(word) && (is.arabicWill(word.next) || arabicVerbs(word.next).some(({ future }) => future)));

/** What someone will not do is no firm promise, and a title must never lose the words that say so. */
export function withRefusals(cues: FoundCue[]): FoundCue[] {
  let refused: FoundCue | undefined;
  return cues.flatMap((cue) => {
    // In مش هقدر ابعته the second verb is refused too.
    if (refused?.next === cue.first && cue.value.verb && !cue.value.verb.reading.future) return [];
    const refusal = tokensOf({ first: cue.first.previous, next: cue.next }).find(refuses);
    if (!refusal || cue.value.isRequest) return cue;
    const first = refusal.start < cue.first.start ? refusal : cue.first;
    const weight = cue.value.weight === 'explicit' ? 'explicit' : 'hint';
    refused = {
      first,
      next: cue.next,
      value: { ...cue.value, weight, isRefusal: true, verb: undefined, spared: { first: refusal, next: cue.next } },
    };
    return refused;
  });
}
