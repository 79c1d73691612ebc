import type { Language } from '../records/types';

const ARABIC_LETTER = /[\u0621-\u063f\u0641-\u064a\u0671-\u06d3\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT_LETTER = new RegExp(`${ARABIC_LETTER.source}|[\\u05d0-\\u05ea]`);
const LETTER = /\p{L}/u;
const UNSEEN = /[\p{M}\p{Cf}\u0640]/gu;
const SAME_LETTER: Record<string, string> = { ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', '’': "'", '‘': "'" };

/** Both Arabic-Indic and Persian digits end in the digit's own value. */
export const toWesternDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) & 0xf));

export const toArabicDigits = (text: string): string =>
  text.replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));

/** For matching only: drops letter case, diacritics, hamza forms, ة/ه, ى/ي, digit script and extra spaces. */
export const fold = (text: string): string =>
  toWesternDigits(text.normalize('NFKD').replace(UNSEEN, ''))
    .toLowerCase()
    .replace(/[ٱةىیک’‘]/g, (letter) => SAME_LETTER[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

/** By the first letter, as Unicode decides a paragraph's direction. Null when there is no letter. */
export function directionOf(text: string): 'ltr' | 'rtl' | null {
  const letter = LETTER.exec(text)?.[0];
  if (letter === undefined) return null;
  return RIGHT_TO_LEFT_LETTER.test(letter) ? 'rtl' : 'ltr';
}

/** Arabic sentences often borrow English words, so a third of the words is enough to count as Arabic. */
export function languageOf(text: string): Language {
  const words = text.split(/\s+/).filter((word) => LETTER.test(word));
  const arabicWords = words.filter((word) => ARABIC_LETTER.test(word)).length;
  return arabicWords > 0 && arabicWords * 3 >= words.length ? 'ar' : 'en';
}

/** Keeps text in its own direction, with its punctuation in place, inside a sentence that runs in `around`. */
export function isolate(text: string, around: 'ltr' | 'rtl'): string {
  const crosses = around === 'ltr' ? RIGHT_TO_LEFT_LETTER.test(text) : /[A-Za-z]/.test(text);
  return crosses || directionOf(text) !== around ? `\u2068${text}\u2069` : text;
}

/** Pasted text often brings spaces, line ends and direction marks along. */
export const withoutUnseen = (text: string): string => text.replace(/\p{Cf}/gu, '').trim();
