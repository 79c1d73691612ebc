import type { Point, Stroke } from './strokes';

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(from.x + share * dx - point.x, from.y + share * dy - point.y);
}

const sideOf = (point: Point, from: Point, to: Point): number =>
  Math.sign((to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x));

const cross = (a: Point, b: Point, c: Point, d: Point): boolean =>
  sideOf(a, c, d) * sideOf(b, c, d) < 0 && sideOf(c, a, b) * sideOf(d, a, b) < 0;

/** The strokes that an eraser of radius `reach` meets on its way between two points. */
export function strokesErased(strokes: readonly Stroke[], from: Point, to: Point, reach: number): Stroke[] {
  const [left, right] = [Math.min(from.x, to.x) - reach, Math.max(from.x, to.x) + reach];
  const [top, bottom] = [Math.min(from.y, to.y) - reach, Math.max(from.y, to.y) + reach];

  return strokes.filter((stroke) => {
    for (let index = 0; index < stroke.length; index += 2) {
      const x = stroke[index] ?? 0;
      const y = stroke[index + 1] ?? 0;
      const nextX = stroke[index + 2] ?? x;
      const nextY = stroke[index + 3] ?? y;
      if (Math.max(x, nextX) < left || Math.min(x, nextX) > right) continue;
      if (Math.max(y, nextY) < top || Math.min(y, nextY) > bottom) continue;
      const [a, b] = [
        { x, y },
        { x: nextX, y: nextY },
      ];
      const nearest = Math.min(
        distanceToSegment(a, from, to),
        distanceToSegment(from, a, b),
        distanceToSegment(to, a, b),
      );
      if (nearest <= reach || cross(a, b, from, to)) return true;
    }
    return false;
  });
}
