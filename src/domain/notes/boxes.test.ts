import fc from 'fast-check';
import { SEEDED } from '@/testing/clock';
import { boxAround, overlap } from './boxes';
import { pathOf, pointsOf } from './strokes';

const coordinate = fc.integer({ min: -500, max: 6000 });
const stroke = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2 }).map((points) => points.flat());

test('a box holds every point and handle of its strokes’ curves', () => {
  fc.assert(
    fc.property(fc.array(stroke, { minLength: 1 }), (strokes) => {
      const box = boxAround(strokes);
      const drawn = pointsOf(strokes.map(pathOf).join('').match(/-?\d+/g).map(Number));
      expect(drawn.filter((point) => !overlap(box, { ...point, width: 0, height: 0 }))).toEqual([]);
    }),
    SEEDED,
  );
});

test('strokes that are far apart do not overlap', () => {
  expect(overlap(boxAround([[0, 0, 100, 100]]), boxAround([[400, 0, 500, 100]]))).toBe(false);
});
