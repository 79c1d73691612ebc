const WORD_LEVEL = '5';
/** Out of 100. Below this, a line is usually an icon, an edge or a scribble. */
const LEAST_CONFIDENCE = 40;

/** The believable lines in Tesseract's table of words. */
export function linesFromTsv(tsv: string): string[] {
  const lines = new Map<string, { words: string[]; confidence: number }>();
  for (const row of tsv.split('\n')) {
    const cells = row.split('\t');
    const [confidence, word] = cells.slice(10);
    if (cells[0] !== WORD_LEVEL || !word?.trim()) continue;
    const place = cells.slice(1, 5).join();
    const line = lines.get(place) ?? { words: [], confidence: 0 };
    line.words.push(word);
    line.confidence += Number(confidence);
    lines.set(place, line);
  }
  return [...lines.values()]
    .filter(({ words, confidence }) => confidence / words.length >= LEAST_CONFIDENCE)
    .map(({ words }) => words.join(' '));
}

/** Mends sentences that wrapped. Empty when there is not a word among the lines. */
export function textFromLines(lines: readonly string[]): string {
  const text = lines
    .map((line) => line.replace(/\p{Cf}/gu, '').trim())
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
    .map((line) => line + (/[.!?؟]$/.test(line) ? '\n' : ' '))
    .join('')
    // A sans-serif I is read as a bar.
    .replace(/(^|\s)\|(?=['’]\p{L}| [a-z])/gu, '$1I')
    .trim();
  return /\p{L}{2}/u.test(text) ? text : '';
}
