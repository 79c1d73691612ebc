import { phrases, startsAt, wordSet } from '../../capture/grammar/phrases';
import { tokenise, type Token } from '../../capture/grammar/tokens';
import { links } from '../../capture/vocabulary';
import { PARTICLES, VERBS_THAT_ARE_NOUNS } from '../../capture/vocabulary/en/verbs';
import { englishVerb, isBaseVerb, isPastVerb } from '../../capture/words/englishVerbs';
import { isContent, isEverydayWord } from '../../capture/words/wordClasses';

const isNounToo = wordSet(VERBS_THAT_ARE_NOUNS, 'list map press transfer upgrade');
const isParticle = wordSet(PARTICLES);
const isObjectPronoun = wordSet('you me us it them him');
const followsOnlyVerb = wordSet('with in every');
const verbWithTo = phrases('(reply|report) to');
const isFinite = wordSet(`is are was were has had will would 'll 'd haven't hasn't didn't never i we`);
const opensClause = wordSet('you agree according');

export const opensObject = (word: Token): boolean => startsAt(links.determiner, word) || isObjectPronoun(word);

/** "Dropping off the keys", "Sends the receipt" and "Have sent the file" say what the bare verb does. */
export function inBaseForm(title: string): string {
  const { first } = tokenise(title);
  const isPerfect = first.key === 'have' && isPastVerb(first.next);
  const word = isPerfect ? first.next : first;
  const verb = englishVerb(word);
  const { next } = word;
  const isVerbal =
    opensObject(next) || (verb?.form === 'ing' && (isParticle(next) || /^(to|together)$/.test(next.key)));
  const isInflected = verb && isVerbal && (isPerfect || verb.form === 'ing' || verb.form === 's');
  return isInflected ? verb.base + title.slice(word.start + word.raw.length) : title;
}

/** No list has every verb, but little else stands right before "the", or is "re" and a verb. */
function isUnlistedVerb(word: Token): boolean {
  const { key, next } = word;
  const isRepeated = /^(re|un)/.test(key) && isBaseVerb({ ...word, key: key.slice(2) }) && !isEverydayWord(key);
  const hasObject = opensObject(next) || (isParticle(next) && opensObject(next.next));
  return (isRepeated && isContent(next)) || (hasObject && isContent(word) && !isPastVerb(word) && !englishVerb(word));
}

/** Whether a phrase that starts here tells someone what to do: "Fix the boiler", but not "Quote for the boiler". */
export function isCommand(word: Token): boolean {
  const { next } = word;
  if (word.kind !== 'latin' || next.glued) return false;
  if (!isBaseVerb(word)) return isUnlistedVerb(word);
  if (!isNounToo(word) || startsAt(verbWithTo, word) || (next.key === 'and' && isCommand(next.next))) return true;
  return opensObject(next) || isParticle(next) || followsOnlyVerb(next) || next.kind === 'number';
}

/** Whether words that are no command have a verb of their own, so that they cannot stand for a thing. */
export function isClause([first, ...rest]: readonly Token[]): boolean {
  if (!first) return false;
  const tellsOfPast = isPastVerb(first) && (!isContent(first.next) || first.next.key === 'your');
  const takesObject = (word: Token): boolean =>
    englishVerb(word) !== undefined && opensObject(word.next) && word.previous.key !== 'to';
  return (
    tellsOfPast || opensClause(first) || isFinite(first) || rest.some((word) => isFinite(word) || takesObject(word))
  );
}
