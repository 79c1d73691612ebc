import { meanings, phrases, startsAt } from '../../capture/grammar/phrases';
import { longest } from '../../capture/grammar/terms';
import { isWord, textOf, tokenise, tokensOf, type Token } from '../../capture/grammar/tokens';
import { isProductOrPlace } from '../../capture/people/names';
import { calendar, links } from '../../capture/vocabulary';
import { englishVerb, isBaseVerb, isPastVerb } from '../../capture/words/englishVerbs';
import { isCapitalised, isContent, isGivenName, isPause } from '../../capture/words/wordClasses';
import { inBaseForm, isClause, isCommand, opensObject } from './englishShapes';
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

/** The thing in "give you the keys back" and "let you know about the tickets". */
const HANDED_OVER = /^\S+ (?:you |me )?((?:the|your|my|an?|\d+) .+?)(?: back| over)?(?: (?:to|for) you)?$/;
const TOLD_ABOUT = /^\S+ you (?:know )?about (.+)$/;
/** "Have the mockups ready" only says that the mockups are due. */
const HAVE_IT_READY = /^have (.+) (?:ready|done|back|finished)(?: for (?:me|you))?$/i;

const restFrom = (first: Token): string => textOf(tokensOf({ first, next: { ...first, start: Infinity } }));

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

function asAction(first: Token, title: string): Wording {
  const verb = englishVerb(first);
  const base = /^[A-Z]+$/.test(first.raw) ? first.raw : (verb?.base ?? first.key);
  const text = base + title.slice(first.raw.length);
  const gist = TOLD_ABOUT.exec(text) ?? (verb?.verbClass === 'giving' ? HANDED_OVER.exec(text) : null);
  return { form: 'action', text, gist: gist?.[1] };
}

function asPhrase(first: Token): Wording {
  if (first.kind === 'edge') return NO_WORDING;
  const text = restFrom(first);
  const words = tokensOf(tokenise(text));
  const isList = words.some((word) => /^[,;:.•-]$/.test(word.key) && isPause(word));
  if (isCommand(first) && !isList) return asAction(first, text);
  const hasVerb = isClause(words);
  const thing = hasVerb && words.some(({ key }) => /^your?$/.test(key)) ? firstThing(words) : '';
  if (thing) return { form: 'thing', text: thing };
  // "Book flights" and "Test results" cannot be told apart.
  const isUnclear = (isBaseVerb(first) && isContent(first.next)) || !(isContent(first) || opensObject(first));
  return hasVerb || isList || isUnclear ? { form: 'words', text } : { form: 'thing', text: asThing(first) };
}

/** What follows "about", if nothing else does. */
function subjectAt(word: Token): Wording | undefined {
  if (word.kind === 'edge') return NO_WORDING;
  const next = longest(aboutLead(word))?.next;
  return next && next.kind !== 'edge' ? { form: 'thing', text: asThing(next) } : undefined;
}

/** Takes a title that already speaks to its reader. */
export function englishWording(title: string): Wording {
  const bare = title.replace(/^you(\s*[:,-]\s*|$| to )|[\s.!]+$/g, '');
  const tidied = inBaseForm(bare).replace(HAVE_IT_READY, '$1');
  const { first } = tokenise(tidied.replace(/^book you\b/i, 'book an appointment with you'));
  const intent = longest(purpose(first));
  const wanted = intent && (intent.next.key === 'to' ? asPhrase(intent.next.next) : subjectAt(intent.next));
  if (wanted) return { ...wanted, purpose: intent.value };
  const getsInTouch = longest(contact(first));
  const subject = getsInTouch && getsInTouch.next.key !== 'for' && subjectAt(getsInTouch.next);
  return subject ? { ...subject, contact: getsInTouch.value } : asPhrase(first);
}
