import { meanings, phrases, startsAt, wordSet } from '../../capture/grammar/phrases';
import { longest } from '../../capture/grammar/terms';
import { isWord, textOf, tokenise, tokensOf, type Token } from '../../capture/grammar/tokens';
import { isProductOrPlace } from '../../capture/people/names';
import { calendar, links } from '../../capture/vocabulary';
import { PARTICLES, VERBS_THAT_ARE_NOUNS } from '../../capture/vocabulary/en/verbs';
import { englishVerb, isBaseVerb, isPastVerb } from '../../capture/words/englishVerbs';
import { isCapitalised, isContent, isEverydayWord, isGivenName, isPause } from '../../capture/words/wordClasses';
import { NO_WORDING, type Contact, type Topic, type Wording } from './types';

const contact = meanings<Contact>([
  ['call', '(call|ring|phone) (you|me) back?|give (you|me) a (call|ring)|a? (call|ring|phone call) (with you|back)?'],
  ['reply', '(get back|reply|respond|write back) (to (you|me))?|answer (you|me)'],
  ['visit', '(visit|see) (you|me)'],
  ['meet', 'meet up? with? (you|me)'],
]);
const purpose = meanings<Topic['purpose']>([
  ['asks', '(chase|remind|nudge|ping|ask) up? you up?|(follow -? up|check in?) (with|on) you'],
  ['thanks', 'thank you|say thanks to you'],
]);
const aboutLead = phrases('about|re :?|regarding|on|for|بخصوص|عن');
const isNounToo = wordSet(VERBS_THAT_ARE_NOUNS, 'budget list map press sign-off stock transfer upgrade translation');
const isParticle = wordSet(PARTICLES);
const isObjectPronoun = wordSet('you me us it them him');
const isFinite = wordSet(`is are was were has had will would 'll 'd haven't hasn't didn't never i we`);

const opensObject = (word: Token): boolean => startsAt(links.determiner, word) || isObjectPronoun(word);
const restFrom = (first: Token): string => textOf(tokensOf({ first, next: { ...first, start: Infinity } }));

export function isCommand(word: Token): boolean {
  const { next } = word;
  if (word.kind !== 'latin' || next.glued) return isBaseVerb(word) && next.kind === 'edge' && !isNounToo(word);
  if (isBaseVerb(word) && (!isNounToo(word) || (next.key === 'and' && isCommand(next.next)))) return true;
  if (isBaseVerb(word))
    return (
      opensObject(next) ||
      isParticle(next) ||
      next.kind === 'number' ||
      /^(with|in|every)$/.test(next.key) ||
      /^(reply|report) to$/.test(`${word.key} ${next.key}`)
    );
  // No list has every verb, but little else stands right before "the".
  const hasObject = opensObject(next) || (isParticle(next) && opensObject(next.next));
  const isRepeated =
    /^(re|un)/.test(word.key) &&
    isContent(next) &&
    isBaseVerb({ ...word, key: word.key.slice(2) }) &&
    !isEverydayWord(word.key);
  return isRepeated || (isContent(word) && hasObject && !isPastVerb(word) && !englishVerb(word));
}

/** "Signed contract" becomes "the signed contract". */
function asThing(first: Token): string {
  const text = restFrom(/^an?$/.test(first.key) && isWord(first.next) ? first.next : first).replace(
    / (for|to|from) you$| back$/,
    '',
  );
  const isProper =
    isGivenName(first.key) ||
    isProductOrPlace(first) ||
    startsAt(calendar.months, first) ||
    startsAt(calendar.weekdays, first) ||
    (isCapitalised(first.next) && !isPastVerb(first));
  const plain =
    isProper && !startsAt(links.determiner, first)
      ? text
      : text.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
  const needsArticle =
    /^an?$/.test(first.key) ||
    (isContent(first) && first.kind !== 'arabic' && first.kind !== 'verbatim' && first.next.key !== "'s");
  return needsArticle ? `the ${plain}` : plain;
}

/** The first "the …" or "your …" in words that are no tidy phrase. */
function firstThing(words: Token[]): string {
  const from = words.findIndex(({ key }) => /^(the|your|my)$/.test(key));
  const length = words
    .slice(from + 1)
    .findIndex((word) => isPause(word) || (isWord(word) && !isContent(word)) || isPastVerb(word));
  return from < 0 || length === 0 ? '' : textOf(words.slice(from, length < 0 ? undefined : from + 1 + length));
}

function asPhrase(first: Token): Wording {
  if (first.kind === 'edge') return NO_WORDING;
  const text = restFrom(first);
  const words = tokensOf(tokenise(text));
  const verb = englishVerb(first);
  const isInflected = verb !== undefined && /^(s|ing)$/.test(verb.form) && opensObject(first.next);
  const isList = words.some((word) => /^[,;:.•-]$/.test(word.key) && isPause(word));
  if ((isCommand(first) || isInflected) && !isList) {
    const gist =
      verb?.verbClass === 'giving'
        ? /^\S+ (?:you |me )?((?:the|your|my|a|an|\d+) .+?)(?: back| over)?(?: (?:to|for) you)?$/.exec(text)?.[1]
        : undefined;
    return {
      form: 'action',
      text: (/^[A-Z]+$/.test(first.raw) ? first.raw : (verb?.base ?? first.key)) + text.slice(first.raw.length),
      gist,
    };
  }
  const isClause =
    words.some(
      (word) =>
        isFinite(word) ||
        (englishVerb(word) && word !== words[0] && opensObject(word.next) && word.previous.key !== 'to'),
    ) ||
    /^(agree|according)$/.test(first.key) ||
    first.key === 'you' ||
    (isPastVerb(first) && !isContent(first.next)) ||
    (isPastVerb(first) && first.next.key === 'your');
  const thing = isClause && words.some(({ key }) => /^your?$/.test(key)) ? firstThing(words) : '';
  if (thing) return { form: 'thing', text: thing };
  // "Book flights" and "Test results" cannot be told apart.
  const isUnclear =
    isClause || isList || (isBaseVerb(first) && isContent(first.next)) || !(isContent(first) || opensObject(first));
  return isUnclear ? { form: 'words', text } : { form: 'thing', text: asThing(first) };
}

/** What follows "about", if nothing else does. */
function subjectAt(word: Token): Wording | undefined {
  if (word.kind === 'edge') return NO_WORDING;
  const next = longest(aboutLead(word))?.next;
  return next && next.kind !== 'edge' ? { form: 'thing', text: asThing(next) } : undefined;
}

/** Takes a title that already speaks to its reader. */
export function englishWording(title: string): Wording {
  const { first } = tokenise(
    title.replace(/^you(\s*[:,-]\s*|$| to )|[\s.!]+$/g, '').replace(/^book you\b/i, 'book an appointment with you'),
  );
  const intent = longest(purpose(first));
  const wanted = intent && (intent.next.key === 'to' ? asPhrase(intent.next.next) : subjectAt(intent.next));
  if (wanted) return { ...wanted, purpose: intent.value };
  const getsInTouch = longest(contact(first));
  const subject = getsInTouch && getsInTouch.next.key !== 'for' && subjectAt(getsInTouch.next);
  return subject ? { ...subject, contact: getsInTouch.value } : asPhrase(first);
}
