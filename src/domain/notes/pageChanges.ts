import { pagesIn } from './page';
import type { Note } from './records';
import { changePage, readStrokes, type StrokeChange } from './strokes';

export interface PageChange extends StrokeChange {
  /** Counted from 0. */
  page: number;
  /** A page is inserted before its strokes change, and deleted after. */
  sheet?: 'inserted' | 'deleted';
}

type Pages = Pick<Note, 'strokesJson' | 'pageCount'>;

interface Sheet {
  json: string;
  changes: StrokeChange[];
}

const sheetOf = (json = '[]'): Sheet => ({ json, changes: [] });
const textOf = ({ json, changes }: Sheet): string => (changes.length ? changePage(json, changes) : json);

/** A page goes only once it is empty, so strokes that another device added unseen are never deleted with it. */
export function changePages(note: Pages, changes: readonly PageChange[]): Pages {
  const sheets = Array.from({ length: pagesIn(note) }, (_, page) => sheetOf(note.strokesJson[page]));
  for (const change of changes) {
    const page = Math.min(change.page, sheets.length);
    if (change.sheet === 'inserted') sheets.splice(page, 0, sheetOf());
    const sheet = (sheets[page] ??= sheetOf());
    sheet.changes.push(change);
    if (change.sheet === 'deleted' && sheets.length > 1 && !readStrokes(textOf(sheet)).length) sheets.splice(page, 1);
  }
  return { strokesJson: sheets.map(textOf), pageCount: sheets.length };
}

export const reversed = ({ page, added, removed, sheet }: PageChange): PageChange => ({
  page,
  added: removed,
  removed: added,
  sheet: sheet && (sheet === 'deleted' ? 'inserted' : 'deleted'),
});
