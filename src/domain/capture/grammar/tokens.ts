import { fold } from '../../common/text';
import { asMeant } from './slips';
import type { TextRange } from './verbatim';

/** A word, number or mark. Tokens form a chain with an edge token at each end, so a neighbour always exists. */
export interface Token {
  /** `verbatim` is an address, a quoted word or a declined one: no rule matches it. */
  kind: 'latin' | 'arabic' | 'number' | 'mark' | 'verbatim' | 'edge';
  /** As typed. */
  raw: string;
  /** Folded for matching. */
  key: string;
  /** The key, then its other spellings: without an attached conjunction, or a preposition before the article. */
  forms: readonly string[];
  /** Offset in the text. It also identifies a token across chains. */
  start: number;
  /** No space stands before it. */
  glued: boolean;
  previous: Token;
  next: Token;
  /** What cached terms found here. */
  memo: unknown[];
}

/** From `first` up to, but without, `next`. */
export interface Span {
  first: Token;
  next: Token;
}

/** In a pattern, this matches any run of digits. */
export const ANY_DIGITS = '<digits>';

type Unlinked = Omit<Token, 'previous' | 'next' | 'memo'>;

// Ranges, not \p{…} classes, which take milliseconds to compile.
const ADDRESS = /(?:https?:\/\/|www\.)\S+|[\w.+-]{1,64}@[\w-]{1,63}\.[\w.-]+/;
const ARABIC = /[\u0621-\u065f\u066e-\u06d3\u06d5-\u06ed\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]+/;
const DIGITS = /[\d\u0660-\u0669\u06f0-\u06f9]+/;
const LETTER = /[a-zA-Z\u00c0-\u05ff\u0900-\u167f\u1e00-\u1fff\u3040-\ud7ff]/.source;
const CLITIC = `['’‘ʼ\`´](?:[lL][lL]|[vVrR][eE]|[dDsSmM])(?!${LETTER})`;
const WORD = `${CLITIC}|${LETTER}+(?:(?!${CLITIC})['’‘ʼ]${LETTER}+)?`;
const TOKEN = new RegExp(
  `(${ADDRESS.source})|(${ARABIC.source})|(${DIGITS.source})|(${WORD})|[\\ud800-\\udbff][\\udc00-\\udfff]|\\S`,
  'g',
);
const KINDS = ['verbatim', 'arabic', 'number', 'latin'] as const;
const SAME_MARK: Record<string, string> = { '،': ',', '؛': ';', '؟': '?', '–': '-', '—': '-', '٫': '.', '\\': '/' };

function keyOf(raw: string, kind: Token['kind']): string {
  if (kind === 'mark') return SAME_MARK[raw] ?? fold(raw);
  if (kind === 'number') return fold(raw);
  if (kind === 'verbatim') return fold(raw) && `"${fold(raw)}`;
  // A letter typed three times or more is emphasis: "urgenttt", "ضروررري".
  return asMeant(fold(raw.replace(/[ʼ`´]/, "'")).replace(/(.)\1{2,}/g, '$1'));
}

function arabicForms(key: string): string[] {
  const forms = /^[وف]../.test(key) && !key.startsWith('واحد') ? [key, key.slice(1)] : [key];
  const definite = /^[وف]?(?:[بعه]ال|لل)(..+)/.exec(key);
  if (definite) forms.push(`ال${definite[1]}`);
  // Dialects spell a final a-sound with ا, ى or ة alike.
  return /....ا$/.test(key) ? [...forms, `${key.slice(0, -1)}ي`, `${key.slice(0, -1)}ه`] : forms;
}

function formsOf(key: string, kind: Token['kind']): string[] {
  if (kind === 'verbatim') return [];
  return kind === 'arabic' ? arabicForms(key) : kind === 'number' ? [key, ANY_DIGITS] : [key];
}

function splitIntoTokens(text: string, verbatim: TextRange[]): Unlinked[] {
  const tokens: Unlinked[] = [];
  const hidden = new Set(
    verbatim.flatMap(({ start, end }) => Array.from({ length: end - start }, (_, at) => start + at)),
  );
  let end = -1;
  for (const match of text.matchAll(TOKEN)) {
    const [raw] = match;
    const isVerbatim = hidden.has(match.index);
    const kind = isVerbatim ? 'verbatim' : (KINDS.find((_, group) => match[group + 1]) ?? 'mark');
    const key = keyOf(raw, kind);
    const glued = match.index === end;
    const last = tokens[tokens.length - 1];
    if (key) tokens.push({ kind, raw, key, forms: formsOf(key, kind), start: match.index, glued });
    else if (glued && last) last.raw += raw;
    if (key || glued) end = match.index + raw.length;
  }
  return tokens;
}

function link({ kind, raw, key, forms, start, glued }: Unlinked, previous?: Token): Token {
  const token = { kind, raw, key, forms, start, glued, previous, next: previous, memo: [] } as Token;
  token.previous = previous ?? token;
  token.previous.next = token;
  token.next = token;
  return token;
}

const edge = (start: number): Unlinked => ({ kind: 'edge', raw: '', key: '', forms: [], start, glued: false });

/** Links copies of the tokens into a new chain. */
export function chain(tokens: readonly Unlinked[]): Span {
  const head = link(edge(-1));
  const last = tokens.reduce<Token>((previous, token) => link(token, previous), head);
  const next = link(edge(Infinity), last);
  return { first: head.next, next };
}

export const tokenise = (text: string, verbatim: TextRange[] = []): Span => chain(splitIntoTokens(text, verbatim));

export function tokensOf({ first, next }: Span): Token[] {
  const tokens: Token[] = [];
  for (let token = first; token.start < next.start; token = token.next) tokens.push(token);
  return tokens;
}

export const covers = ({ first, next }: Span, token: Token): boolean =>
  token.start >= first.start && token.start <= next.previous.start;

export const rangeOf = ({ first, next: { previous: last } }: Span): TextRange => ({
  start: first.start,
  end: last.start + last.raw.length,
});

/** A new chain of the tokens that none of the spans covers. */
export const without = (span: Span, taken: readonly Span[]): Span =>
  chain(tokensOf(span).filter((token) => !taken.some((other) => covers(other, token))));

export const isWord = ({ kind }: Token): boolean => kind === 'latin' || kind === 'arabic';

/** The tokens as typed, with single spaces. */
export const textOf = (tokens: readonly Pick<Token, 'raw' | 'glued'>[]): string =>
  tokens.map(({ raw, glued }, at) => (glued || at === 0 ? raw : ` ${raw}`)).join('');

/** A copy of an Arabic word without its first letters, and the diacritics on them. */
export function withoutPrefix(token: Token, letters: number): Token {
  const key = token.key.slice(letters);
  const raw = token.raw.replace(new RegExp(`^(?:.[\\u0640\\u064b-\\u0652]*){${letters}}`), '');
  return { ...token, key, raw, forms: [key], memo: [] };
}
