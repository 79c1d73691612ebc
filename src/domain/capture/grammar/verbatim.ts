import type { Mark } from '../types';

export type TextRange = Pick<Mark, 'start' | 'end'>;

// A quote opens only at the start of a word and closes only at the end of one, unlike 12" or the boys' room.
const QUOTED = /(^|[\s(:])(["“„«][^\s"”»][^"“”«»\n]{0,200}["”“»]|['‘][^\s'‘’][^'‘’\n]{0,80}['’](?![a-zA-Z]))/g;

/** The parts of a text that the grammar must not read: quotations, and what the user took back. */
export function verbatimRanges(text: string, declined: readonly Mark[] = []): TextRange[] {
  const quoted = [...text.matchAll(QUOTED)].map(({ index, 0: whole, 1: before = '' }) => ({
    start: index + before.length,
    end: index + whole.length,
  }));
  // A declined name must still be read, since it shows who acts.
  return [...quoted, ...declined.filter(({ field }) => field !== 'person')];
}

export const overlap = (a: TextRange, b: TextRange): boolean => a.start < b.end && b.start < a.end;
