import { isCueWording, type FoundCue } from '../cues/cue';
import { startsAt } from '../grammar/phrases';
import { chain, covers, isWord, type Span, type Token } from '../grammar/tokens';
import { isDeclined } from '../marks';
import type { Mention } from '../people/mentions';
import type { Situation } from '../types';
import { links, requests, tone } from '../vocabulary';
import { refersBack } from '../words/arabicVerbs';
import { is, looks } from '../words/named';
import { verbClassOf } from '../words/verbs';
import { isContent, isGivenName, isPause, isTypedWithAlif } from '../words/wordClasses';

/** What may come off a title's ends. */
export interface Surroundings {
  /** The cues that lead in to the promise, or repeat it. */
  cues: FoundCue[];
  main: FoundCue | undefined;
  /** Fillers, and dates that tell when the promise was made. */
  asides: Span[];
  person: Mention | undefined;
  situation: Situation;
}

const isSeparator = (token: Token): boolean => is.separator(token) && isPause(token);
const isInCompound = (token: Token): boolean =>
  isWord(token) && [token.previous, token.next].some((mark) => is.hyphen(mark) && !isPause(mark));
export const isKept = (token: Token, { situation }: Surroundings): boolean =>
  isDeclined({ first: token, next: token.next }, situation);

const isWording = (token: Token, { cues, asides }: Surroundings): boolean =>
  asides.some((span) => covers(span, token)) || cues.some((cue) => isCueWording(token, cue));

/** The word is part of what is promised. */
export const tells = (token: Token, around: Surroundings): boolean =>
  isKept(token, around) ||
  ((isContent(token) || token.key > '\u2000') &&
    !isWording(token, around) &&
    !(around.person && covers(around.person, token)));

function comesOff(token: Token, around: Surroundings, isLoose: boolean): boolean {
  return (
    !isKept(token, around) && (isWording(token, around) || isSeparator(token) || (isLoose && !isInCompound(token)))
  );
}

function withoutStart(words: Token[], around: Surroundings): Token[] {
  const isLoose = (token: Token): boolean =>
    (startsAt(links.dangling, token) && !(token.next.glued && isWord(token.next))) ||
    (is.aliOrOn(token) && isTypedWithAlif(token)) ||
    (startsAt(links.leftOver, token) && token.previous.kind !== 'edge') ||
    (is.be(token) && looks.gerund(token.next));
  const entersDate = (token: Token, at: number): boolean =>
    is.entering(token) && words[at + 1] !== undefined && words[at + 1]?.start !== token.next.start;
  const start = words.findIndex((token, at) => !comesOff(token, around, isLoose(token) || entersDate(token, at)));
  return start < 0 ? [] : words.slice(start);
}

/** لازم اردها, وقال هيجيبه: a cue that comes after its thing, with a verb that only points back at it. */
function onlyRefersBack(clause: Token[], around: Surroundings): boolean {
  const [verb, ...others] = clause.filter((token) => tells(token, around));
  const [first] = clause;
  if (!first || !verb || others.length > 0 || !isWording(first, around) || isKept(verb, around)) return false;
  if (around.main?.value.isLoan) return verbClassOf(verb) === 'giving';
  return around.cues.some(({ value, next }) =>
    value.verb
      ? value.verb.word.start === verb.start && refersBack(value.verb.reading)
      : next.start === verb.start && looks.endsInIt(verb),
  );
}

/** "Thanks" or "Regards, Kim", with nothing after it. */
const signsOff = (first: Token): boolean =>
  tone.signOffs(first).some(({ next }) => {
    const name = isSeparator(next) ? next.next : next;
    return (isGivenName(name.key) ? name.next : name).kind === 'edge';
  });

/** Where a sign-off starts, or a last clause that has nothing but small words and the person's name. */
function startOfAfterword(words: Token[], around: Surroundings): number {
  const { first, next: end } = chain(words);
  const isFiled = around.cues.some(({ value }) => value.isRequest);
  const lists = isFiled ? [requests.afterword, requests.inBook] : [requests.afterword];
  for (let token = first.next, at = 1; token !== end; token = token.next, at++) {
    const opensClause = isSeparator(token) || (startsAt(links.conjunction, token) && !is.and(token));
    const isInName = around.person !== undefined && covers(around.person, token);
    const rest = words.slice(at);
    if (opensClause && !isInName && !rest.some((word) => tells(word, around))) return at;
    if (onlyRefersBack(rest, around)) return at;
    if (isPause(token.previous) && signsOff(token) && !rest.some((word) => isKept(word, around))) return at;
    const isAction = around.main?.next.start === token.start;
    const isEnding = !isAction && lists.some((list) => list(token).some(({ next }) => next === end));
    if (isEnding && !rest.some((word) => isKept(word, around))) return at;
  }
  return words.length;
}

function withoutEnd(words: Token[], around: Surroundings): Token[] {
  const last = words[words.length - 1];
  if (!last) return words;
  const isLoose =
    (startsAt(links.dangling, last) && !is.visiting(last.previous)) ||
    startsAt(links.unfinished, last) ||
    (is.copula(last) && !isPause(last.next) && !is.backReference(last.previous));
  const end = comesOff(last, around, isLoose) ? words.length - 1 : startOfAfterword(words, around);
  return end < words.length ? withoutEnd(words.slice(0, end), around) : words;
}

export const trimmed = (words: Token[], around: Surroundings): Token[] =>
  withoutEnd(withoutStart(words, around), around);
