import { pointsOf, type Stroke } from '../notes/strokes';

/** In pixels. Text readers are trained on print of about this size and weight. */
const LINE_HEIGHT = 56;
const PEN_WIDTH = 5;
const MARGIN = 32;
const MOST_WIDTH = 2400;

/** A picture's size in pixels, and how strokes are scaled and then moved into it. */
export interface Framing {
  width: number;
  height: number;
  scale: number;
  x: number;
  y: number;
  /** In page units. */
  penWidth: number;
}

interface Extent {
  from: number;
  to: number;
}

const extentOf = (values: readonly number[]): Extent => ({
  from: values.reduce((a, b) => Math.min(a, b)),
  to: values.reduce((a, b) => Math.max(a, b)),
});

/** Strokes that overlap from top to bottom are on one line of writing. */
function tallestLine(strokes: readonly Stroke[]): number {
  const extents = strokes.map((stroke) => extentOf(pointsOf(stroke).map(({ y }) => y))).sort((a, b) => a.from - b.from);
  let line: Extent | undefined;
  let tallest = 1;
  for (const { from, to } of extents) {
    line = line && from <= line.to ? { from: line.from, to: Math.max(line.to, to) } : { from, to };
    tallest = Math.max(tallest, line.to - line.from);
  }
  return tallest;
}

/** Crops one or more strokes, and brings writing of any size to the size that reads best. */
export function frameWriting(strokes: readonly Stroke[]): Framing {
  const points = strokes.flatMap(pointsOf);
  const across = extentOf(points.map(({ x }) => x));
  const down = extentOf(points.map(({ y }) => y));
  const [width, height] = [across.to - across.from, down.to - down.from];
  const scale = Math.min(LINE_HEIGHT / tallestLine(strokes), MOST_WIDTH / Math.max(width, height), 1);
  return {
    scale,
    width: Math.ceil(width * scale) + 2 * MARGIN,
    height: Math.ceil(height * scale) + 2 * MARGIN,
    x: MARGIN - across.from * scale,
    y: MARGIN - down.from * scale,
    penWidth: PEN_WIDTH / scale,
  };
}
