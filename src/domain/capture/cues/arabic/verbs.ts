import { phrases, startsAt, wordSet } from '../../grammar/phrases';
import { oneOf, rule, skip, token, type Term } from '../../grammar/terms';
import type { Token } from '../../grammar/tokens';
import * as say from '../../vocabulary/ar/cues';
import { arabicVerbs, bareStemVerbs, guessedBareStem, knownArabicVerb, type ArabicVerb } from '../../words/arabicVerbs';
import { is, looks } from '../../words/named';
import { isContent, isEverydayWord, isTypedWithAlif, opensClause } from '../../words/wordClasses';
import type { CueVerb } from '../cue';

const readAs =
  (readings: (word: Token) => ArabicVerb[]): Term<CueVerb> =>
  (word) =>
    readings(word).map((reading) => ({ value: { word, reading }, next: word.next }));

const anyVerb = readAs(arabicVerbs);
// After رح, ساعدها is "I help her": its س cannot be a second future.
const bareStem = readAs((word) => (knownArabicVerb(word)?.future === false ? [] : bareStemVerbs(word)));

/** A word that only looks like a verb needs a clear future prefix: سأ، سي، ست، هي، هت، بي، بت. */
function isSure({ word, reading }: CueVerb): boolean {
  if (reading.known || !reading.future) return reading.known;
  if (!reading.firstPerson) return !looks.endsInHa(word);
  return looks.myFuture(word) && (opensClause(word) || word.raw.includes('أ'));
}

/** A verb with any future particle before it. After a particle, any word of the right shape is a verb. */
export const verb: Term<CueVerb> = oneOf(
  rule`${anyVerb}`((value) => isSure(value) && value),
  rule`${phrases(say.WILL)} ${oneOf(bareStem, anyVerb, readAs(guessedBareStem))}`(({ word, reading }) => ({
    word,
    reading: { ...reading, future: true },
  })),
);

const takesBareStem = wordSet(say.BEFORE_BARE_STEM);
const governed = oneOf(
  verb,
  anyVerb,
  rule`${bareStem}`((value) => takesBareStem(value.word.previous) && !isEverydayWord(value.word.key) && value),
);

/** No one sends to themselves, so these make a verb someone else's whatever its prefix. */
const onlyMe = phrases(say.ONLY_ME);
const me = oneOf(
  phrases(say.ME),
  skip(token((word) => is.aliOrOn(word) && !isTypedWithAlif(word) && !isContent(word.next))),
);

const myVerb = (term: Term<CueVerb>): Term<CueVerb> =>
  oneOf(rule`${term}`((value, { next }) => value.reading.firstPerson && !startsAt(onlyMe, next) && value));

const theirVerb = (term: Term<CueVerb>): Term<CueVerb> =>
  oneOf(
    rule`${term}`((value) => !value.reading.firstPerson && value),
    rule`${term} ${me}`(
      ({ word, reading }) =>
        (!reading.firstPerson || startsAt(onlyMe, word.next)) && { word, reading: { ...reading, toMe: true } },
    ),
  );

export const iDo = myVerb(verb);
export const theyDo = theirVerb(verb);

/** The same after a word that calls for a verb, such as لازم or وعدني, where its shape alone is enough. */
export const iShallDo = myVerb(governed);
export const theyShallDo = theirVerb(governed);
