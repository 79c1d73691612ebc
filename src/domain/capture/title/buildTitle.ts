import { isCueWording, type FoundCue } from '../cues/cue';
import { startsAt } from '../grammar/phrases';
import { covers, isWord, textOf, withoutPrefix, type Span, type Token } from '../grammar/tokens';
import type { Mention } from '../people/mentions';
import { links } from '../vocabulary';
import { isBaNoun, knownArabicVerb } from '../words/arabicVerbs';
import { englishVerb } from '../words/englishVerbs';
import { isContent, isPause } from '../words/wordClasses';
import { rewordVerb } from './arabicVerbs';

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
  return tokens.some(says) ? clauses.filter((clause) => clause.some(says) || isJoinedName(clause)).flat() : tokens;
}

function trimmed(tokens: Token[]): Token[] {
  const words = tokens.filter(
    (token, at) =>
      !(token.key === '(' && tokens[at + 1]?.key === ')') && !(token.key === ')' && tokens[at - 1]?.key === '('),
  );
  const opensWith = (token: Token): boolean =>
    isLoose(token) ||
    token.raw === 'على' ||
    /^(the|a|an|to|for|about|re|on|'s|'m|me|us|الي|لي|لنا|له|لها)$/.test(token.key);
  const start = words.findIndex((token) => !opensWith(token) || isInCompound(token));
  const fromEnd = [...words].reverse().findIndex((token) => !isLoose(token) || isInCompound(token));
  return start < 0 ? [] : words.slice(start, words.length - fromEnd);
}

/** "Is sending me the file" reads "Send the file". */
function rewordEnglish(tokens: Token[], cues: FoundCue[]): Token[] {
  const [first, ...rest] = tokens[0]?.key === 'be' && tokens[1]?.key.endsWith('ing') ? tokens.slice(1) : tokens;
  const verb = first && englishVerb(first);
  if (!first || !verb) return tokens;
  const auxiliary = verb.form === 'ing' ? /^(is|'s|are|'re|'m|am|im|be)$/ : /^(have|'ve)$/;
  const lostItsAuxiliary = auxiliary.test(first.previous.key) && cues.length > 0;
  const [second, third] = rest;
  const isToMe = second && third && /^(me|us)$/.test(second.key) && startsAt(links.determiner, third);
  const dropsMe = isToMe && /^(send|give|bring|email|forward)$/.test(verb.base);
  return [lostItsAuxiliary ? { ...first, raw: verb.base } : first, ...rest.slice(dropsMe ? 1 : 0)];
}

function rewordArabic(tokens: Token[], { cues, person }: TitleParts): Token[] {
  const verbAt = (token: Token): FoundCue['value']['verb'] =>
    cues.find(({ value }) => value.verb?.word.start === token.start)?.value.verb;
  const [first, second] = tokens;
  if (!first) return tokens;
  const leading = verbAt(first)?.reading;
  // سأقوم بإرسال and بيجي يصلح: the second word is the action.
  const onlyIntroduces =
    second &&
    (leading?.verbClass === 'light' ||
      (leading?.verbClass === 'background' && (knownArabicVerb(second) ?? (leading.stem === 'صل' && leading.toMe))));
  if (onlyIntroduces) return rewordArabic(tokens.slice(1), { cues, person, dropped: [] });
  const followsCue = cues.some(
    ({ next, value }) => next.start === first.start && (value.weight === 'explicit' || value.verb),
  );
  if (!leading && followsCue && (isBaNoun(first.key) || first.key.startsWith('بال')))
    return [withoutPrefix(first, 1), ...tokens.slice(1)];
  return tokens.flatMap((token, at) => {
    const verb = verbAt(token);
    if (!verb) return token;
    const rest = tokens.slice(at + 1);
    return { ...token, raw: rewordVerb(verb, rest, at === 0) };
  });
}

/** "إرسال لمحمود الرسومات" would part the noun from its object, and the row shows the person anyway. */
function withoutEarlyRecipient(tokens: Token[], { cues, person }: TitleParts): Token[] {
  const [first, second] = tokens;
  const reading = cues.find(({ value }) => value.verb?.word.start === first?.start)?.value.verb?.reading;
  if (
    !first ||
    !second ||
    !reading?.noun ||
    reading.noun.startsWith('ال') ||
    (reading.firstPerson && !reading.future && first.previous.key !== 'ان')
  )
    return tokens;
  const isRecipient = (token: Token): boolean =>
    /^(له|لها|لهم|لك)$/.test(token.key) ||
    (person !== undefined &&
      ((person.preposition === 'ل' && covers(person, token)) ||
        (second.key === 'الي' &&
          second.next.start === person.first.start &&
          (token === second || covers(person, token)))));
  const objectAt = tokens.findIndex((token, at) => at > 0 && !isRecipient(token));
  const object = tokens[objectAt];
  return object && (isContent(object) || object.key === 'ال') ? [first, ...tokens.slice(objectAt)] : tokens;
}

/** What was promised: the sentence without its cues, due date and urgency. Empty if nothing else is left. */
export function buildTitle(tokens: Token[], parts: TitleParts): string {
  const { cues, dropped, person } = parts;
  const left = tokens.filter(
    (token) => !dropped.some((span) => covers(span, token)) && !cues.some((cue) => isCueWording(token, cue)),
  );
  const [first, ...rest] = trimmed(withoutEmptyClauses(left, person));
  if (!first) return '';
  const words =
    first.kind === 'arabic'
      ? rewordArabic(withoutEarlyRecipient([first, ...rest], parts), parts)
      : rewordArabic(rewordEnglish([first, ...rest], cues), parts);
  const spaced = words.map((token, at) => ({
    raw: token.raw,
    glued: token.glued && (!isWord(token) || token.previous.start === words[at - 1]?.start),
  }));
  return textOf(spaced).replace(/^[a-z](?![A-Z\d]|\S*(:\/\/|@))/, (letter) => letter.toUpperCase());
}
