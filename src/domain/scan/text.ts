import { toWesternDigits, withoutUnseen } from '../common/text';

const CLOCK = /[\d٠-٩]{1,2}:[\d٠-٩]{2}(?: ?(?:[ap]\.?m\.?|[صم](?![ء-ي])))?/.source;
/** Read receipts come out as ticks, or as the letters that look like them. */
const ENDS_IN_TIME = new RegExp(`(?:^| )(${CLOCK})((?: ?[✓✔√/]+| [vw]{1,2})?)$`, 'i');
const LEADS_TO_TIME = /(?:^|\s)(?:at|by|before|after|until|till|around|from|to|@|الساعة|الساعه|قبل|بعد|عند)$/i;
const SPEAKS = /(?:^|\s)(?:i|you|u)(?:$|[\s'’])|لك(?:\s|$)/i;
const STARTS_AFRESH = /^(?:[-•*·[]|[\d٠-٩]{1,2}[.)-] |[^:\d]{1,30}: )/;
const ENDS_OPEN = /(?:^|\s)(?:the|a|an|to|of|and|for|by|with|on|at|will|send|call|tell|give)$|,$/i;
/** A line wraps only when it is about as long as the longest. */
const FULL_LINE = 0.7;

/** A sans-serif I, and the alif of ال, are read as a bar or a one. */
const mended = (line: string): string =>
  withoutUnseen(line)
    .replace(/(^|\s)\| ?(?=ل)/g, '$1ا')
    .replace(/(^|\s)\|(?=['’]\p{L}| [a-z])/gu, '$1I')
    .replace(/^1(?= will |['’]ll )/, 'I');

function wrapsInto(above: string, line: string, longest: number): boolean {
  if (/[.!?؟:]$/.test(above) || STARTS_AFRESH.test(line)) return false;
  return ENDS_OPEN.test(above) || (above.length >= longest * FULL_LINE && !/^[A-Z][^A-Z]/.test(line));
}

function unwrapped(lines: readonly string[], longest: number): string[] {
  const sentences: string[] = [];
  lines.forEach((line, at) => {
    const isWrapped = at > 0 && wrapsInto(lines[at - 1] ?? '', line, longest);
    sentences.push(isWrapped ? `${sentences.pop()} ${line}` : line);
  });
  return sentences;
}

const legible = (lines: readonly string[]): string[] => lines.map(mended).filter((line) => /[\p{L}\p{N}]/u.test(line));
const longestOf = (lines: readonly string[]): number => Math.max(0, ...lines.map(({ length }) => length));
const orNothing = (lines: readonly string[]): string =>
  lines.some((line) => /\p{L}{2}/u.test(line)) ? lines.join('\n') : '';

/** Mends sentences that wrapped, and keeps other lines apart. Empty when there is not a word among the lines. */
export function textFromLines(read: readonly string[]): string {
  const lines = legible(read);
  return orNothing(unwrapped(lines, longestOf(lines)));
}

/** The same for a picture, which may show a chat. A bubble's time goes before its words, as the stamp that it is. */
export function textFromPicture(read: readonly string[]): string {
  const lines = legible(read).map((line) => {
    const [tail = '', time, ticks] = ENDS_IN_TIME.exec(line) ?? [];
    const words = line.slice(0, line.length - tail.length);
    return time && !LEADS_TO_TIME.test(words) ? { line, words, time, ticks } : { line, words: line };
  });
  // People set times at round minutes, and messages are sent at any.
  const showsChat = lines.some(
    ({ time, words, ticks }) =>
      time && (ticks || !words || SPEAKS.test(words) || !/:\d[05]/.test(toWesternDigits(time))),
  );
  if (!showsChat) return textFromLines(read);

  const longest = longestOf(lines.map(({ words }) => words));
  const text: string[] = [];
  let bubble: string[] = [];
  for (const { words, time } of lines) {
    if (words) bubble.push(words);
    if (!time) continue;
    const sentences = unwrapped(bubble, longest);
    text.push(...sentences.map((sentence, at) => (at === sentences.length - 1 ? `[${time}] ${sentence}` : sentence)));
    bubble = [];
  }
  return orNothing([...text, ...unwrapped(bubble, longest)]);
}
