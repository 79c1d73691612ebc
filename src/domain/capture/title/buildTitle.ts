import { isCueWording, type FoundCue } from '../cues/cue';
import { startsAt } from '../grammar/phrases';
import { covers, isWord, textOf, type Span, type Token } from '../grammar/tokens';
import type { Mention } from '../people/mentions';
import { links } from '../vocabulary';
import { isContent, isPause } from '../words/wordClasses';
import { rewordArabic } from './arabic';
import { rewordEnglish } from './english';

interface TitleParts {
  /** The cues that leave the title. */
  cues: FoundCue[];
  /** Dates, urgency and fillers. */
  dropped: Span[];
  person: Mention | undefined;
}

const isSeparator = (token: Token): boolean => /^([,;:.!?-]|\.\.\.|[•*>])$/.test(token.key) && isPause(token);
const isInCompound = (token: Token): boolean =>
  isWord(token) && [token.previous, token.next].some((mark) => mark.key === '-' && !isPause(mark));
const isLoose = (token: Token): boolean => isSeparator(token) || startsAt(links.dangling, token);

/** Drops each clause that has nothing left but small words and the person's name. */
function withoutEmptyClauses(tokens: Token[], person: Mention | undefined): Token[] {
  const clauses: Token[][] = [[]];
  for (const token of tokens) {
    const opensClause =
      (isSeparator(token) && !(person && covers(person, token))) || startsAt(links.conjunction, token);
    if (opensClause) clauses.push([]);
    clauses[clauses.length - 1]?.push(token);
  }
  const says = (token: Token): boolean =>
    (isContent(token) || token.key > '\u2000') && !(person && covers(person, token));
  const isJoinedName = (clause: Token[]): boolean => clause[0]?.key === 'and' && clause.some(isContent);
  if (tokens.some(says)) return clauses.filter((clause) => clause.some(says) || isJoinedName(clause)).flat();
  // "Do it" and "Sam" will do for a title, but not a lone "it".
  return tokens.filter(isWord).length > 1 || tokens.some(isContent) ? tokens : [];
}

function trimmed(tokens: Token[]): Token[] {
  const words = tokens.filter(
    (token, at) =>
      !(token.key === '(' && tokens[at + 1]?.key === ')') && !(token.key === ')' && tokens[at - 1]?.key === '('),
  );
  const opensWith = (token: Token): boolean => isLoose(token) || token.raw === 'على' || startsAt(links.leftOver, token);
  const start = words.findIndex((token) => !opensWith(token) || isInCompound(token));
  const fromEnd = [...words].reverse().findIndex((token) => !isLoose(token) || isInCompound(token));
  return start < 0 ? [] : words.slice(start, words.length - fromEnd);
}

/** What was promised: the sentence without its cues, due date and urgency. Empty if nothing else is left. */
export function buildTitle(tokens: Token[], { cues, dropped, person }: TitleParts): string {
  const left = tokens.filter(
    (token) => !dropped.some((span) => covers(span, token)) && !cues.some((cue) => isCueWording(token, cue)),
  );
  const words = rewordArabic(rewordEnglish(trimmed(withoutEmptyClauses(left, person))), cues, person);
  const spaced = words.map((token, at) => ({
    raw: token.raw,
    glued: token.glued && (!isWord(token) || token.previous.start === words[at - 1]?.start),
  }));
  return textOf(spaced).replace(/^[a-z](?![A-Z\d]|\S*(:\/\/|@))/, (letter) => letter.toUpperCase());
}
