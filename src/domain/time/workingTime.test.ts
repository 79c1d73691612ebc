import fc from 'fast-check';
import { anyDay, anyWorkingDays } from '@/testing/arbitraries';
import { SEEDED } from '@/testing/clock';
import { DEFAULT_SETTINGS } from '../records/settings';
import { addDays, instantAt } from './days';
import {
  firstWeekday,
  isWorkingDay,
  nextWorkingDay,
  previousWorkingDay,
  startOfWeek,
  hoursOn,
  isWeekend,
  isWorkingTime,
  workEndOn,
} from './workingTime';
import { timeOffSchema, workEndSchema } from './workingTimeSchemas';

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
  const spans = fc.array(fc.tuple(fc.integer({ min: -20, max: 20 }), fc.nat(15)), { maxLength: 4 });
  fc.assert(
    fc.property(anyDay, anyWorkingDays, spans, (day, { workingDays }, offsets) => {
      const timeOff = offsets.map(([start, length]) => ({
        from: addDays(day, start),
        to: addDays(day, start + length),
      }));
      const week = { workingDays, timeOff };
      const walk = (step) => {
        let found = addDays(day, step);
        while (!isWorkingDay(found, week)) found = addDays(found, step);
        return found;
      };
      expect([nextWorkingDay(day, week), previousWorkingDay(day, week)]).toEqual([walk(1), walk(-1)]);
      expect(isWeekend(startOfWeek(day, week), week)).toBe(false);
    }),
    SEEDED,
  );
});

test('a period of centuries is passed at once', () => {
  const week = { ...DEFAULT_SETTINGS, timeOff: [{ from: '1950-01-04', to: '2999-01-01' }] };
  expect([previousWorkingDay('2027-01-06', week), nextWorkingDay('2027-01-06', week)]).toEqual([
    '1950-01-03',
    '2999-01-02',
  ]);
});

test('a period may have other hours, up to midnight, and days away inside it stay days off', () => {
  const hours = { workStart: '20:00', workEnd: '24:00' };
  const timeOff = [
    { from: '2027-02-08', to: '2027-03-08', hours },
    { from: '2027-03-07', to: '2027-03-11' },
  ];
  const week = { ...DEFAULT_SETTINGS, timeOff };
  const works = (day, time) => isWorkingTime(instantAt(day, time), week);
  expect([works('2027-02-07', '10:00'), works('2027-02-08', '10:00'), works('2027-02-08', '23:59')]).toEqual([
    true,
    false,
    true,
  ]);
  expect([works('2027-02-12', '21:00'), works('2027-03-07', '21:00')]).toEqual([false, false]);
  expect(workEndOn('2027-02-08', week)).toBe(instantAt('2027-02-09', '00:00'));
  expect(hoursOn('2027-03-14', week)).toMatchObject({ workStart: '09:00', workEnd: '17:00' });
});

test('a file may spell midnight either way, and a period that makes no sense is refused', () => {
  expect(['00:00', '24:00', '9:30'].map((text) => workEndSchema.parse(text))).toEqual(['24:00', '24:00', '09:30']);
  const period = { from: '2027-03-09', to: '2027-03-11' };
  expect(timeOffSchema.parse([{ ...period, hours: null }])).toStrictEqual([period]);
  for (const wrong of [
    [{ ...period, to: '2027-03-08' }],
    [{ ...period, to: '9999-12-31' }],
    [{ ...period, hours: { workStart: '15:00', workEnd: '10:00' } }],
    Array(101).fill(period),
  ]) {
    expect(timeOffSchema.safeParse(wrong).success).toBe(false);
  }
});
