import type { Note, Paper } from './records';

/** Every page is this many units wide, whatever its size on screen or on paper. */
export const PAGE_WIDTH = 4000;
/** A4's shape. */
export const NOTEBOOK_HEIGHT = 5657;

export interface Pen {
  color: string;
  width: number;
}

/** A page looks the same in both themes and in the exported PDF. */
export const PAPER_COLOR = '#FFFFFF';
export const INK: Pen = { color: '#1B2A7B', width: 16 };

const RULE: Pen = { color: '#D3D6E4', width: 8 };
const DOT: Pen = { color: '#B4B8CC', width: 22 };
const SPACING = 250;

function marksAlong(length: number): number[] {
  const count = Math.ceil(length / SPACING) - 1;
  return Array.from({ length: count }, (_, index) => (index + 1) * SPACING);
}

/** What is printed on a notebook's paper, as an SVG path. */
export function paperMarks(paper: Paper | null): { path: string; pen: Pen } | null {
  const [columns, rows] = [marksAlong(PAGE_WIDTH), marksAlong(NOTEBOOK_HEIGHT)];
  const across = rows.map((y) => `M0 ${y}H${PAGE_WIDTH}`);
  switch (paper) {
    case 'ruled':
      return { pen: RULE, path: across.slice(1).join('') };
    case 'grid':
      return { pen: RULE, path: [...across, ...columns.map((x) => `M${x} 0V${NOTEBOOK_HEIGHT}`)].join('') };
    case 'dotted':
      return { pen: DOT, path: rows.flatMap((y) => columns.map((x) => `M${x} ${y}l1 0`)).join('') };
    default:
      return null;
  }
}

export const pagesIn = (note: Pick<Note, 'pageCount' | 'strokesJson'>): number =>
  Math.max(1, note.pageCount, note.strokesJson.length);
