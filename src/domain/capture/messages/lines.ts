import { toWesternDigits } from '../../common/text';
import { isWord, tokenise, type Token } from '../grammar/tokens';
import { calendar } from '../vocabulary';
import type { Stretch } from './types';

export interface RawLine extends Stretch {
  /** Of the same length as typed, but with Western digits, and spaces in place of unseen marks. */
  plain: string;
  /** An empty line stands above it. */
  opensParagraph: boolean;
}

const SPACE_LIKE = /[\t\u00a0\u061c\u2000-\u200b\u200e\u200f\u202a-\u202f\u2066-\u2069\ufeff]/g;
const LINE = /[^\r\n\u2028\u2029]+/g;
const INLINE_BULLET = / (?=[•●▪] |(\d{1,2})[.)] )/g;

const plainOf = (text: string): string => toWesternDigits(text).replace(SPACE_LIKE, ' ');

/** Where the items of a list on one line start: "1. pay the bill 2. collect the suit". */
function itemStarts(plain: string): number[] {
  const starts: number[] = [];
  let expected = /^ *1[.)] /.test(plain) ? 2 : /: 1[.)] .* 2[.)] /.test(plain) ? 1 : 0;
  const isBulleted = /^ *[•●▪]|: [•●▪]/.test(plain);
  for (const { index, 1: number } of plain.matchAll(INLINE_BULLET)) {
    if (number ? !expected || Number(number) !== expected : !isBulleted) continue;
    starts.push(index);
    if (number) expected += 1;
  }
  return starts;
}

/** The lines that hold anything. */
export function rawLinesOf(text: string): RawLine[] {
  const whole = plainOf(text);
  const lines: RawLine[] = [];
  for (const { index, 0: plain } of whole.matchAll(LINE)) {
    const cuts = [0, ...itemStarts(plain), plain.length];
    cuts.slice(1).forEach((cut, at) => {
      const start = index + (cuts[at] ?? 0);
      const part = whole.slice(start, index + cut).trimEnd();
      const opensParagraph = /\n\s*\n/.test(whole.slice(lines.at(-1)?.end ?? start, start));
      if (part) lines.push({ start, end: start + part.length, plain: part, opensParagraph });
    });
  }
  return lines;
}

const BULLET =
  /^ *(?:(?:[-–—*+•●○◦▪▫‣·→➤►]|->|\(?\d{1,3} ?[.)–-]|[a-zأبجد][.)](?= ))(?: +|(?=[^\d\s.*-])))?(\[[ xX✓]?\]|[☐□⬜☑✅✔✓]\ufe0f?)? */;

const NO_BULLET = { length: 0, isItem: false, isTicked: false };
const SAMPLE = 24;

const startsDate = (first: Token): boolean => calendar.months(first).some(({ next }) => !isWord(next));

/** A list's mark at the start of a line, and whether it is a ticked box. */
export function bulletOf(plain: string): typeof NO_BULLET {
  const [mark = '', box = ''] = BULLET.exec(plain) ?? [];
  // "16. Nov. 2016" is a date.
  if (/\d/.test(mark) && startsDate(tokenise(plain.slice(mark.length, mark.length + SAMPLE)).first)) return NO_BULLET;
  return { length: mark.length, isItem: mark.trim() !== '', isTicked: /[xX✓☑✅✔]/.test(box) };
}

/** The stretches as one sentence, with spaces for what lies between them, so that offsets still hold. */
export function sentenceOf(text: string, stretches: readonly Stretch[]): string {
  let sentence = '';
  const from = stretches[0]?.start ?? 0;
  for (const { start, end } of stretches) sentence = sentence.padEnd(start - from) + text.slice(start, end);
  return sentence;
}
