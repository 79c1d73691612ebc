import { strokesErased } from './eraser';
import type { Point, Stroke, StrokeChange } from './strokes';
import { confine, isOnPage, pinch, placePage, pointOnPage, type Fingers, type Frame, type Zoom } from './viewport';

/** In points on screen. */
const ERASER_REACH = 10;
const LEAST_STEP = 1;
const TAP_REACH = 24;
/** A second finger starts a pinch only this early in a stroke. Later, it is taken for a resting hand. */
const PINCH_WITHIN_POINTS = 8;

export type Tool = 'pen' | 'eraser';

export interface Touch extends Point {
  id: number | string;
}

export interface Surface {
  frame: Frame;
  zoom: Zoom;
  /** With none, the page is only read. */
  tool: Tool | null;
  strokes: readonly Stroke[];
}

interface Reading {
  kind: 'reading';
  from: Point;
  start: Zoom;
  triedToWrite: boolean;
}

/** What the hand on the page is doing. */
export type Gesture =
  | { kind: 'marking'; touchId: Touch['id']; last: Point; steps: number; change: StrokeChange }
  | Reading
  | { kind: 'pinching'; from: Fingers; start: Zoom }
  /** Over, though a finger is still down. */
  | { kind: 'spent' };

const NO_CHANGE: StrokeChange = { added: [], removed: [] };

export interface Step {
  gesture: Gesture | null;
  zoom?: Zoom;
  finished?: StrokeChange;
}

function mark({ frame, zoom, tool, strokes }: Surface, change: StrokeChange, from: Point, to: Point): StrokeChange {
  const point = pointOnPage(frame, zoom, to);
  if (tool === 'pen') return { ...change, added: [[...(change.added[0] ?? []), point.x, point.y]] };
  const reach = ERASER_REACH / placePage(frame, zoom).scale;
  const met = strokesErased(strokes, pointOnPage(frame, zoom, from), point, reach);
  const removed = [...new Set([...change.removed, ...met])];
  return removed.length > change.removed.length ? { ...change, removed } : change;
}

/** With no tool, a finger moves a zoomed page. On the whole page it can only be a tap, or a try at writing. */
function followReader(frame: Frame, reading: Reading, touch: Touch | undefined): Step {
  if (!touch) return { gesture: null, finished: reading.triedToWrite ? NO_CHANGE : undefined };
  const { from, start } = reading;
  const [across, down] = [touch.x - from.x, touch.y - from.y];
  if (start.factor > 1)
    return { gesture: reading, zoom: confine(frame, { ...start, x: start.x + across, y: start.y + down }) };
  return { gesture: { ...reading, triedToWrite: reading.triedToWrite || Math.hypot(across, down) > TAP_REACH } };
}

/** Takes the touches that are down after each event. One draws or erases, and two move and zoom the page. */
export function followTouches(surface: Surface, gesture: Gesture | null, touches: readonly Touch[]): Step {
  const [first, second] = touches;
  const idle: Gesture | null = first ? { kind: 'spent' } : null;

  if (gesture?.kind === 'marking') {
    const touch = touches.find(({ id }) => id === gesture.touchId);
    const { change, last, steps } = gesture;
    if (!touch) return { gesture: idle, finished: change.added.length || change.removed.length ? change : undefined };
    if (!second || steps > PINCH_WITHIN_POINTS) {
      if (Math.hypot(touch.x - last.x, touch.y - last.y) < LEAST_STEP) return { gesture };
      return { gesture: { ...gesture, last: touch, steps: steps + 1, change: mark(surface, change, last, touch) } };
    }
  }

  if (first && second) {
    if (gesture?.kind !== 'pinching')
      return { gesture: { kind: 'pinching', from: [first, second], start: surface.zoom } };
    return { gesture, zoom: pinch(surface.frame, gesture.start, gesture.from, [first, second]) };
  }

  if (gesture?.kind === 'reading') return followReader(surface.frame, gesture, first);
  if (gesture || !first || !isOnPage(surface.frame, pointOnPage(surface.frame, surface.zoom, first))) {
    return { gesture: idle };
  }
  if (!surface.tool) return { gesture: { kind: 'reading', from: first, start: surface.zoom, triedToWrite: false } };
  const change = mark(surface, NO_CHANGE, first, first);
  return { gesture: { kind: 'marking', touchId: first.id, last: first, steps: 0, change } };
}
