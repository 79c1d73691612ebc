import type { PDFPage } from 'pdf-lib/cjs';
import type { Box } from '@/domain/notes/boxes';
import { PAGE_WIDTH } from '@/domain/notes/page';

export type Matrix = [number, number, number, number, number, number];

interface Geometry {
  /** In page units. */
  height: number;
  /** From page units, with y pointing up from the top left corner as shown, to the page's own space. */
  matrix: Matrix;
}

/** Viewers show the part of the crop box that is inside the media box, turned clockwise by the page's rotation. */
export function geometryOf(page: PDFPage): Geometry {
  const boxes = [page.getMediaBox(), page.getCropBox()];
  const left = Math.max(...boxes.map(({ x, width }) => Math.min(x, x + width)));
  const right = Math.min(...boxes.map(({ x, width }) => Math.max(x, x + width)));
  const bottom = Math.max(...boxes.map(({ y, height }) => Math.min(y, y + height)));
  const top = Math.min(...boxes.map(({ y, height }) => Math.max(y, y + height)));
  if (!(right > left && top > bottom)) throw new RangeError('A page has no area.');

  const angle = ((page.getRotation().angle % 360) + 360) % 360;
  const [width, height] = angle === 90 || angle === 270 ? [top - bottom, right - left] : [right - left, top - bottom];
  const unit = width / PAGE_WIDTH;
  const turned: Record<number, Matrix> = {
    90: [0, unit, -unit, 0, left, bottom],
    180: [-unit, 0, 0, -unit, right, bottom],
    270: [0, -unit, unit, 0, right, top],
  };
  return { height: Math.round(height / unit), matrix: turned[angle] ?? [unit, 0, 0, unit, left, top] };
}

/** The upright box around a transformed one. */
export function transformed({ x, y, width, height }: Box, [a, b, c, d, e, f]: Matrix): Box {
  return {
    x: a * x + c * y + e + Math.min(0, a * width) + Math.min(0, c * height),
    y: b * x + d * y + f + Math.min(0, b * width) + Math.min(0, d * height),
    width: Math.abs(a * width) + Math.abs(c * height),
    height: Math.abs(b * width) + Math.abs(d * height),
  };
}
