/** The points of one line as x, y, x, y…, in whole page units from the page's top left corner. */
export type Stroke = readonly number[];

export interface Point {
  x: number;
  y: number;
}

export interface StrokeChange {
  added: readonly Stroke[];
  removed: readonly Stroke[];
}

const isStroke = (entry: unknown): entry is Stroke =>
  Array.isArray(entry) && entry.length > 0 && entry.length % 2 === 0 && entry.every(Number.isSafeInteger);

const isSame = (entry: unknown, stroke: Stroke): boolean =>
  Array.isArray(entry) && entry.length === stroke.length && stroke.every((value, index) => value === entry[index]);

/** A page's text comes from other devices and backups unchecked, so it may hold anything. */
function entriesOf(pageJson = ''): unknown[] {
  try {
    const entries: unknown = JSON.parse(pageJson);
    return Array.isArray(entries) ? entries : [];
  } catch {
    return [];
  }
}

export const readStrokes = (pageJson?: string): Stroke[] => entriesOf(pageJson).filter(isStroke);

/** Strokes are matched by value, so that a change also applies to a page that another device has drawn on. */
export function applyChange<T>(entries: readonly (T | Stroke)[], { added, removed }: StrokeChange): (T | Stroke)[] {
  const kept = [...entries];
  for (const stroke of removed) {
    let index = kept.length - 1;
    while (index >= 0 && !isSame(kept[index], stroke)) index--;
    if (index >= 0) kept.splice(index, 1);
  }
  return [...kept, ...added];
}

/** Entries that are not strokes stay as they are. */
export const changePage = (pageJson: string | undefined, changes: readonly StrokeChange[]): string =>
  JSON.stringify(changes.reduce<unknown[]>(applyChange, entriesOf(pageJson)));

export function pointsOf(stroke: Stroke): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < stroke.length; index += 2) {
    points.push({ x: stroke[index] ?? 0, y: stroke[index + 1] ?? 0 });
  }
  return points;
}

/** An SVG path that curves through every point. The screen and the exported PDF both draw it. */
export function pathOf(stroke: Stroke): string {
  const points = pointsOf(stroke);
  const handle = (at: Point, from: Point = at, to: Point = at): string =>
    `${Math.round(at.x + (to.x - from.x) / 6)} ${Math.round(at.y + (to.y - from.y) / 6)}`;
  const steps = points.map((point, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${point.x} ${point.y}`;
    return `C${handle(previous, points[index - 2], point)} ${handle(point, points[index + 1], previous)} ${point.x} ${point.y}`;
  });
  // A path of no length is not drawn everywhere, so a dot gets a little.
  return steps.join('') + (points.length === 1 ? 'l1 0' : '');
}
