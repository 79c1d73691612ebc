import fc from 'fast-check';
import { strokesErased } from './eraser';
import { applyChange, changePage, pathOf, readStrokes } from './strokes';

const coordinate = fc.integer({ min: 0, max: 4000 });
const stroke = fc
  .array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 6 })
  .map((points) => points.flat());
const RUNS = { seed: 8, numRuns: 100 };

test.each([undefined, '', 'null', '{"a":1}', '[[1,2', '[[], [1], ["1","2"], [1e999,0], null]'])(
  '%j is a page with no strokes',
  (text) => {
    expect(readStrokes(text)).toEqual([]);
  },
);

test('drawing on a page keeps entries that are not understood', () => {
  expect(changePage('[{"shape":"star"},[1,2]]', [{ added: [[3, 4]], removed: [[1, 2]] }])).toBe(
    '[{"shape":"star"},[3,4]]',
  );
});

test('taking back an added stroke restores the page, even when it has a twin', () => {
  fc.assert(
    fc.property(fc.array(stroke), stroke, (others, added) => {
      const before = [added, ...others];
      const text = changePage(JSON.stringify(before), [{ added: [added], removed: [] }]);
      expect(applyChange(readStrokes(text), { added: [], removed: [added] })).toEqual(before);
    }),
    RUNS,
  );
});

test('a path passes through its points, and a dot has some length', () => {
  expect(pathOf([0, 0, 60, 0, 60, 60])).toBe('M0 0C10 0 50 -10 60 0C70 10 60 50 60 60');
  expect(pathOf([5, 6])).toBe('M5 6l1 0');
});

test('a quick sweep of the eraser takes the strokes that it crosses or brushes, and no others', () => {
  const [crossed, brushedDot, beside, beyond] = [
    [0, 500, 1000, 500],
    [515, 200],
    [530, 0, 530, 1000],
    [0, 1100, 1000, 1100],
  ];
  expect(strokesErased([crossed, brushedDot, beside, beyond], { x: 500, y: 0 }, { x: 500, y: 1000 }, 20)).toEqual([
    crossed,
    brushedDot,
  ]);
});
