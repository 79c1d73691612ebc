import type { StrokeChange } from './strokes';
import { followTouches, type Gesture, type Surface } from './touches';
import { pointOnPage, WHOLE_PAGE } from './viewport';

/** A square page in a taller frame: a point is ten units, and the page starts 100 points down. */
const frame = { width: 400, height: 600, pageHeight: 4000 };

type Finger = [id: number, x: number, y: number];

function play(events: Finger[][], start: Partial<Surface> = {}) {
  const surface: Surface = { frame, zoom: WHOLE_PAGE, tool: 'pen', strokes: [], ...start };
  const changes: StrokeChange[] = [];
  let gesture: Gesture | null = null;
  for (const fingers of [...events, []]) {
    const step = followTouches(
      surface,
      gesture,
      fingers.map(([id, x, y]) => ({ id, x, y })),
    );
    gesture = step.gesture;
    surface.zoom = step.zoom ?? surface.zoom;
    if (step.finished) changes.push(step.finished);
  }
  return { changes, zoom: surface.zoom };
}

test('one finger draws in page units', () => {
  expect(play([[[1, 10, 110]], [[1, 20, 130]]]).changes).toEqual([{ added: [[100, 100, 200, 300]], removed: [] }]);
});

test('a touch beside the page draws nothing', () => {
  expect(play([[[1, 10, 50]], [[1, 20, 130]]]).changes).toEqual([]);
});

test('two fingers zoom around their middle, and leave no mark as they land or lift', () => {
  const { changes, zoom } = play([
    [[1, 100, 300]],
    [
      [1, 100, 300],
      [2, 200, 300],
    ],
    [
      [1, 50, 300],
      [2, 250, 300],
    ],
    [[2, 250, 300]],
    [[2, 260, 320]],
  ]);
  expect(changes).toEqual([]);
  expect(zoom.factor).toBe(2);
  expect(pointOnPage(frame, zoom, { x: 150, y: 300 })).toEqual({ x: 1500, y: 2000 });
});

test('a hand that comes to rest in the middle of a stroke does not end it', () => {
  const writing = Array.from({ length: 12 }, (_, step): Finger[] => [[1, 10 + step * 5, 200]]);
  const { changes, zoom } = play([
    ...writing,
    [
      [1, 100, 200],
      [2, 300, 450],
    ],
    [[2, 300, 450]],
    [[2, 310, 460]],
  ]);
  expect(changes.map(({ added }) => added[0].slice(-2))).toEqual([[1000, 1000]]);
  expect(zoom).toEqual(WHOLE_PAGE);
});

test('one sweep of the eraser is one change, and a sweep that meets nothing is none', () => {
  const strokes = [
    [500, 0, 500, 900],
    [900, 0, 900, 900],
  ];
  expect(play([[[1, 10, 150]], [[1, 60, 150]], [[1, 120, 150]]], { tool: 'eraser', strokes }).changes).toEqual([
    { added: [], removed: strokes },
  ]);
  expect(play([[[1, 300, 400]]], { tool: 'eraser', strokes }).changes).toEqual([]);
});

test('with no tool, a shaky tap does nothing, a stroke is only a try, and a finger moves a zoomed page', () => {
  const stroke: Finger[][] = [[[1, 100, 300]], [[1, 160, 320]]];
  expect(play([[[1, 100, 300]], [[1, 106, 308]]], { tool: null }).changes).toEqual([]);
  expect(play(stroke, { tool: null }).changes).toEqual([{ added: [], removed: [] }]);
  expect(play(stroke, { tool: null, zoom: { factor: 2, x: 0, y: 0 } })).toEqual({
    changes: [],
    zoom: { factor: 2, x: 60, y: 20 },
  });
});
