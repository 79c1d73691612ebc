import { startsAt, type Phrases } from '../grammar/phrases';
import { tokensOf, type Span, type Token } from '../grammar/tokens';
import { mention } from '../people/mentions';
import type { Situation } from '../types';
import { links } from '../vocabulary';
import { arabicVerbs, commandClass, knownArabicVerb, looksLikeVerbalNoun, verbalNounClass } from '../words/arabicVerbs';
import { isBaseVerb } from '../words/englishVerbs';
import { isContent, isEverydayWord, isGivenName, isPause, opensClause } from '../words/wordClasses';
import * as say from './vocabulary';

const endOf = (list: Phrases<true>, at: Token): Token | undefined =>
  list(at).reduce<Token | undefined>((last, { next }) => (last && last.start > next.start ? last : next), undefined);

/** A bare verb or a verbal noun, as a task starts. */
export const namesAction = (word: Token): boolean =>
  word.kind === 'arabic'
    ? Boolean(knownArabicVerb(word) ?? verbalNounClass(word.key) ?? commandClass(word)) ||
      say.namesChore(word) ||
      (looksLikeVerbalNoun(word.key) && !isGivenName(word.key) && !isEverydayWord(word.key))
    : isBaseVerb(word);

/** "Will do the slides" and "تم الاجتماع" only start like a yes. */
function afterYes(at: Token): Token | undefined {
  const next = endOf(say.yes, at);
  const needsPause = /^(do|it|that|to|تم|سم|fine|deal|خلاص)$/.test(next?.previous.key ?? '');
  const takesObject = next && (startsAt(links.determiner, next) || /^ال/.test(next.key) || next.previous.key === 'to');
  // "I will" is a yes, and "I will send it" a promise.
  if (next && say.isModalAlone(next.previous) && !isPause(next)) return undefined;
  return needsPause && takesObject && !isPause(next) ? undefined : next;
}

/** Where a text starts to say something, past greetings, thanks and a yes. */
export function openingOf({ first }: Span, situation: Situation): { first: Token; answer: 'yes' | 'no' | null } {
  let [at, agrees] = [first, false];
  for (;;) {
    const yesEnd = afterYes(at);
    const talkEnd = at.key === 'first' && isBaseVerb(at.next) ? at.next : endOf(say.smallTalk, at);
    const called = say.isVocative(at)
      ? mention(at.next, situation)[0]?.next
      : talkEnd && mention(talkEnd, situation).find(({ next }) => isPause(next))?.next;
    const isName = mention(at, situation).some(({ value }) => value.stored);
    const next = at.kind === 'mark' && !/["'“«#]/.test(at.raw) ? at.next : !isName && (yesEnd ?? called ?? talkEnd);
    if (!next) return { first: at, answer: agrees ? 'yes' : startsAt(say.no, at) ? 'no' : null };
    agrees ||= yesEnd !== undefined;
    at = next;
  }
}

export const isYouVerb = (word: Token): boolean => /^[بهح]?ت/.test(word.key) && arabicVerbs(word).length > 0;

/** ابعتلي, جيب لي and بترسل العقد؟ ask by their form alone. */
function isArabicRequest(word: Token, isQuestion: boolean): boolean {
  const toMe = say.isMe(word.next) || /..(لي|لنا|ني)$/.test(word.key);
  const stem = word.key.replace(/ي?(لي|لنا|ني)$/, '');
  const isCommand = [stem, stem.slice(0, -1)].some(
    (key) => commandClass({ ...word, key }) ?? commandClass({ ...word, key: key.replace(/^ا/, '') }),
  );
  const isToAWoman =
    word.key.endsWith('ي') &&
    !commandClass(word) &&
    commandClass({ ...word, key: word.key.slice(0, -1) }) !== undefined;
  return isToAWoman || (toMe && (isCommand || /^(هات|ا?عطي?$|ادي$)/.test(stem))) || (isQuestion && isYouVerb(word));
}

function afterAsking(at: Token): Token | undefined {
  const beforeVerb = endOf(say.asksBeforeYouVerb, at);
  const afterPlease = endOf(say.please, at);
  const asked = endOf(say.asks, at) ?? (beforeVerb && isYouVerb(beforeVerb) ? beforeVerb : undefined);
  // "…and you send me the data."
  if (at.key === 'you' && isBaseVerb(at.next) && say.isMe(at.next.next)) return at.next;
  if (asked || !afterPlease) return asked;
  const next = afterPlease.key === ',' ? afterPlease.next : afterPlease;
  return afterAsking(next) ?? (namesAction(next) || isYouVerb(next) || isArabicRequest(next, false) ? next : undefined);
}

/** A request may follow a name or a few words: "Omar, when you can, could you…". */
const MOST_WORDS_BEFORE = 12;

/** The words that ask the reader for something. What is asked for starts at `next`. */
export function requestIn(first: Token, { next: end }: Span): Span | null {
  const tokens = tokensOf({ first, next: end });
  for (const token of tokens.slice(0, MOST_WORDS_BEFORE)) {
    const mayAsk =
      token === first ||
      opensClause(token) ||
      (token.previous === first && isContent(first)) ||
      /^(can|could|ممكن)$/.test(token.key);
    const next = mayAsk && !startsAt(links.subordinator, token.previous) ? afterAsking(token) : undefined;
    if (next) return { first: token, next };
  }
  const wanted = endOf(say.wants, first);
  if (wanted && (startsAt(links.determiner, wanted) || /^ال/.test(wanted.key) || isEverydayWord(wanted.key))) {
    return namesAction(wanted) && wanted.kind === 'latin' ? null : { first, next: wanted };
  }
  if (isBaseVerb(first) && first.next.key === 'me' && !say.speaksOfSelf(first)) return { first, next: first };
  const isQuestion = tokens.at(-1)?.key === '?';
  return first.kind === 'arabic' && isArabicRequest(first, isQuestion) ? { first, next: first } : null;
}
