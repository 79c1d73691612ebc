import { covers, isWord, textOf, type Span, type Token } from '../grammar/tokens';
import { withArabicOpening } from './arabic';
import { trimmed, type Surroundings } from './ends';
import { promisedPart } from './promisedPart';

interface TitleParts extends Surroundings {
  /** Whole due date and urgency phrases: the only words that come out of the middle. */
  phrases: Span[];
}

const BRACKETS = ['()', '[]'];

/** A phrase takes with it the brackets around it, and one of two commas. */
function withoutPhrases(tokens: Token[], phrases: Span[]): Token[] {
  const left = tokens.filter((token) => !phrases.some((span) => covers(span, token)));
  const pairAt = (at: number): string =>
    left[at]?.next.start === left[at + 1]?.start ? '' : `${left[at]?.key}${left[at + 1]?.key}`;
  return left.filter(
    (_, at) => ![...BRACKETS, ',,', ',.', ',)', '--'].includes(pairAt(at)) && !BRACKETS.includes(pairAt(at - 1)),
  );
}

function typed(words: Token[]): string {
  const spaced = words.map((token, at) => ({
    raw: token.raw,
    glued: token.glued && (token.kind === 'mark' || token.previous.start === words[at - 1]?.start),
  }));
  return textOf(spaced).replace(/^[a-z](?![A-Z\d]|\S*(:\/\/|@))/, (letter) => letter.toUpperCase());
}

/**
 * What was promised: one run of the sentence's words, less its due date and urgency. Empty if the sentence has no
 * other words.
 */
export function buildTitle(tokens: Token[], parts: TitleParts): string {
  const words = withoutPhrases(tokens, parts.phrases);
  const promised = promisedPart(words, parts);
  if (promised.length > 0) return typed(withArabicOpening(promised, words, parts));
  // "Set an alarm for 7" is all lead-in, and reads well enough as it is.
  const whole = trimmed(words, { ...parts, cues: [] });
  return whole.filter(isWord).length > 1 ? typed(whole) : '';
}
