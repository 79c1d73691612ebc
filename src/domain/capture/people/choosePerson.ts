import { isCueWording, type FoundCue } from '../cues/cue';
import { partyOfCues } from '../cues/mainCue';
import { best, oneOf, rule, said, scan, token, type Term } from '../grammar/terms';
import { withoutPrefix, type Span } from '../grammar/tokens';
import { isDeclined } from '../marks';
import type { Situation } from '../types';
import { parties } from '../vocabulary';
import { CALLING_VERBS } from '../vocabulary/ar/verbs';
import { hasNounIn } from '../words/arabicVerbs';
import { is, looks } from '../words/named';
import { isContent } from '../words/wordClasses';
import { certaintyOf } from './certainty';
import { mention, mentionOf, type Mention } from './mentions';
import { isUnknownWord } from './names';
import { party, toParty } from './party';
import { positionOf, POSITIONS } from './position';

/** "The wholesaler", الفران: a trade that no list has counts only where an organisation would. */
const trade = rule`${said(parties.article)} ${token(isUnknownWord)}`((article, word, { first, next }) => {
  const isTrade = article
    ? looks.trade(word) && !isContent(next) && !is.takesThingOrPerson(first.previous)
    : looks.arabicTrade(word) && hasNounIn(CALLING_VERBS, word.previous);
  return isTrade && mentionOf(first, first, { kind: 'organisation', next }).value;
});

/** A name that no list has, after the ب of اتصل بـ. */
const called = rule`${token(looks.withBa)}`((word, { next }) => {
  const bare = withoutPrefix(word, 1);
  return (
    looks.calling(word.previous) && isUnknownWord(bare) && mentionOf(word, bare, { kind: 'unknown', next }, 'ب').value
  );
});

const candidate: Term<Mention> = oneOf(
  mention,
  trade,
  called,
  rule`${oneOf(toParty, party)}`((value) => value.mention),
);

function scoreOf(found: Mention): number {
  const position = positionOf(found);
  const certainty = certaintyOf(found, position);
  return certainty && certainty + POSITIONS[position];
}

/** The party that the main cue names, or else the likeliest one in the sentence. */
export function choosePerson(
  sentence: Span,
  cues: FoundCue[],
  main: FoundCue | undefined,
  situation: Situation,
): Mention | undefined {
  const others = scan(candidate, sentence, situation)
    .map(({ value }) => value)
    .filter(({ first }) => !cues.some((cue) => isCueWording(first, cue)))
    // The "reminder" of a lead-in addresses no one.
    .filter(
      ({ kind, first }) => kind !== 'unknown' || !cues.some(({ value, next }) => value.isRequest && next === first),
    );
  const person =
    partyOfCues(cues, main) ??
    best(others, scoreOf) ??
    cues.map(({ value }) => value.party?.mention).find((named) => named && named.kind !== 'organisation');
  return person && !isDeclined(person, situation) ? person : undefined;
}
