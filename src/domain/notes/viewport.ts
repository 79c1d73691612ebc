import { PAGE_WIDTH } from './page';
import type { Point } from './strokes';

const MOST_ZOOM = 4;

/** The room on screen, in points, and the height of the page that it shows, in page units. */
export interface Frame {
  width: number;
  height: number;
  pageHeight: number;
}

/** `x` and `y` say how far the page's centre is from the frame's. */
export interface Zoom extends Point {
  factor: number;
}

/** The page's top left corner in the frame, and the points that one page unit takes. */
export interface Placement extends Point {
  scale: number;
}

export const WHOLE_PAGE: Zoom = { factor: 1, x: 0, y: 0 };

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

const scaleAt = (frame: Frame, factor: number): number =>
  Math.min(frame.width / PAGE_WIDTH, frame.height / frame.pageHeight) * factor;

/** Keeps the page from being dragged out of the frame. */
export function confine(frame: Frame, zoom: Zoom): Zoom {
  const scale = scaleAt(frame, zoom.factor);
  const spareX = Math.max(0, (PAGE_WIDTH * scale - frame.width) / 2);
  const spareY = Math.max(0, (frame.pageHeight * scale - frame.height) / 2);
  return { factor: zoom.factor, x: clamp(zoom.x, -spareX, spareX), y: clamp(zoom.y, -spareY, spareY) };
}

export function placePage(frame: Frame, zoom: Zoom): Placement {
  const scale = scaleAt(frame, zoom.factor);
  return {
    scale,
    x: (frame.width - PAGE_WIDTH * scale) / 2 + zoom.x,
    y: (frame.height - frame.pageHeight * scale) / 2 + zoom.y,
  };
}

export function pointOnPage(frame: Frame, zoom: Zoom, touch: Point): Point {
  const { x, y, scale } = placePage(frame, zoom);
  return { x: Math.round((touch.x - x) / scale), y: Math.round((touch.y - y) / scale) };
}

export const isOnPage = (frame: Frame, { x, y }: Point): boolean =>
  x >= 0 && y >= 0 && x <= PAGE_WIDTH && y <= frame.pageHeight;

export type Fingers = readonly [Point, Point];

/** Moves and scales the page so that it stays under two fingers. */
export function pinch(frame: Frame, start: Zoom, from: Fingers, to: Fingers): Zoom {
  const spread = ([a, b]: Fingers): number => Math.hypot(a.x - b.x, a.y - b.y) || 1;
  const middle = ([a, b]: Fingers): Point => ({ x: (a.x + b.x - frame.width) / 2, y: (a.y + b.y - frame.height) / 2 });
  const factor = clamp((start.factor * spread(to)) / spread(from), 1, MOST_ZOOM);
  const growth = factor / start.factor;
  return confine(frame, {
    factor,
    x: middle(to).x + (start.x - middle(from).x) * growth,
    y: middle(to).y + (start.y - middle(from).y) * growth,
  });
}
