import fc from 'fast-check';
import { anyDay, anyWorkingDays } from '@/testing/arbitraries';
import { SEEDED } from '@/testing/clock';
import { addDays } from './days';
import { firstWeekday, isWorkingDay, nextWorkingDay, previousWorkingDay, startOfWeek } from './workingTime';

test.each([
  [[0, 1, 2, 3, 4], 0],
  [[1, 2, 3, 4, 5], 1],
  [[6, 0, 1, 2, 3], 6],
  [[0, 1, 2, 3, 4, 5, 6], 0],
  [[0, 1, 2, 4, 5], 0],
  [[1, 2, 6], 6],
  [[3], 3],
])('working days %j start the week on %i', (workingDays, first) => {
  expect(firstWeekday({ workingDays })).toBe(first);
});

test('the next and previous working days skip exactly the days off', () => {
  fc.assert(
    fc.property(anyDay, anyWorkingDays, (day, week) => {
      const walk = (step) => {
        let found = addDays(day, step);
        while (!isWorkingDay(found, week)) found = addDays(found, step);
        return found;
      };
      expect([nextWorkingDay(day, week), previousWorkingDay(day, week)]).toEqual([walk(1), walk(-1)]);
      expect(isWorkingDay(startOfWeek(day, week), week)).toBe(true);
    }),
    SEEDED,
  );
});
