import { at, moveTo, ZONES } from '@/testing/clock';
import { addDays, clockTimeOf, dayOf, endOfDay, instantAt, isRealDay, startOfDay } from './days';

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
