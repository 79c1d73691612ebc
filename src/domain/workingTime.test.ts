import fc from 'fast-check';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { addDays, clockTimeOf, dayOf, endOfDay, instantAt, isRealDay, startOfDay } from './days';
import { firstWeekday, isWorkingDay, nextWorkingDay, previousWorkingDay, startOfWeek, WEEKDAYS } from './workingTime';

const anyDay = fc.integer({ min: 0, max: 730 }).map((offset) => addDays('2027-01-01', offset));
const anyWeek = fc.subarray([...WEEKDAYS], { minLength: 1 }).map((workingDays) => ({ workingDays }));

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
    fc.property(anyDay, anyWeek, (day, week) => {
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

test.each(ZONES)('a day holds its own first and last instants in %s', (zone) => {
  moveTo(zone);
  for (let day = '2027-01-01'; day < '2028-01-01'; day = addDays(day, 1)) {
    expect([dayOf(startOfDay(day)), dayOf(endOfDay(day)), clockTimeOf(instantAt(day, '09:00'))]).toEqual([
      day,
      day,
      '09:00',
    ]);
  }
});

test('Cairo has no midnight on the day that summer time starts', () => {
  moveTo('Africa/Cairo');
  expect(startOfDay('2027-04-30')).toBe(at('2027-04-30T01:00'));
});

test('impossible dates are not days', () => {
  expect(['2027-02-29', '2027-13-01', '27-01-01', '2028-02-29'].map(isRealDay)).toEqual([false, false, false, true]);
});
