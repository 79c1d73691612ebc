import { pointsOf, type Point, type Stroke } from './strokes';

export interface Box extends Point {
  width: number;
  height: number;
}

/** Half of the widest pen, and a pixel of the smallest page. */
const INK_MARGIN = 40;

/** Holds all the ink of one or more strokes. */
export function boxAround(strokes: readonly Stroke[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const points of strokes.map(pointsOf)) {
    for (const [index, { x, y }] of points.entries()) {
      // The curve's handles at a point reach a sixth of the way between its neighbours.
      const [before = { x, y }, after = { x, y }] = [points[index - 1], points[index + 1]];
      const across = INK_MARGIN + Math.abs(after.x - before.x) / 6;
      const down = INK_MARGIN + Math.abs(after.y - before.y) / 6;
      left = Math.min(left, x - across);
      right = Math.max(right, x + across);
      top = Math.min(top, y - down);
      bottom = Math.max(bottom, y + down);
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
