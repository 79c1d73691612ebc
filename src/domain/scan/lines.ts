import { groupBy } from '../common/collections';

const WORD_LEVEL = '5';
/** Out of 100. Below this, a line is usually an icon, an edge or a scribble. */
const LEAST_CONFIDENCE = 45;
const NEARLY_SURE = 80;
const SURE = 90;

interface Word {
  line: string;
  text: string;
  confidence: number;
}

/** From Tesseract's table of all that it found. */
const wordsIn = (tsv: string): Word[] =>
  tsv.split('\n').flatMap((row) => {
    const cells = row.split('\t');
    const [confidence, text] = cells.slice(10);
    return cells[0] === WORD_LEVEL && text?.trim()
      ? { line: cells.slice(1, 5).join(), text, confidence: Number(confidence) }
      : [];
  });

const confidenceOf = (words: readonly Word[]): number =>
  words.reduce((sum, { confidence }) => sum + confidence, 0) / words.length;

/** With both languages on, Tesseract takes some Arabic words for short or doubtful English ones. */
export function hasStrayEnglish(tsv: string): boolean {
  const words = wordsIn(tsv);
  const english = words.filter(({ text }) => /[a-z]/i.test(text));
  const arabic = words.filter(({ text }) => /[\u0621-\u064a]/.test(text));
  const isReal = ({ text, confidence }: Word): boolean => confidence >= SURE && /[a-z]{3}|[A-Z]{2}/.test(text);
  if (confidenceOf(words) < LEAST_CONFIDENCE) return false;
  return english.length > 0 && arabic.length > english.length && !english.some(isReal);
}

/** The lines that can be believed. */
export function linesFromTsv(tsv: string): string[] {
  const words = wordsIn(tsv);
  const lines = groupBy(words, ({ line }) => line);
  // A texture such as gravel yields so many guesses that a few look likely.
  const isTexture = confidenceOf(words) < LEAST_CONFIDENCE;
  const isBelievable = (line: Word[]): boolean =>
    isTexture
      ? confidenceOf(line) >= NEARLY_SURE
      : confidenceOf(line) >= LEAST_CONFIDENCE ||
        line.some(({ text, confidence }) => confidence >= SURE && text.length > 2);
  return [...lines.values()].filter(isBelievable).map((line) => line.map(({ text }) => text).join(' '));
}
