import { moveTo, ZONES } from '@/testing/clock';
import {
  addDays,
  addMonths,
  clockTimeOf,
  dayOf,
  endOfDay,
  instantAt,
  isRealDay,
  lastDayOfMonth,
  startOfDay,
} from './days';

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
  expect(startOfDay('2027-04-30')).toBe(Date.UTC(2027, 3, 29, 22));
});

test('an hour that Cairo has twice is its first', () => {
  moveTo('Africa/Cairo');
  expect(instantAt('2027-10-28', '23:30')).toBe(Date.UTC(2027, 9, 28, 20, 30));
});

test.each(['2027-02-29', '2027-13-01', '2027-25-01', '2027-30-70', '2027-00-01', '2027-01-00', '27-01-01'])(
  '%s is no day',
  (text) => expect(isRealDay(text)).toBe(false),
);

test('a leap day is one only in a leap year', () => {
  expect(['2028-02-29', '2000-02-29', '2100-02-29'].map(isRealDay)).toEqual([true, true, false]);
});

test('a month ends on its own last day', () => {
  expect(['2027-01-31', '2027-02-01', '2028-02-10', '2027-12-05'].map(lastDayOfMonth)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2028-02-29',
    '2027-12-31',
  ]);
  expect([addMonths('2027-01-31', 1), addMonths('2027-03-31', -1)]).toEqual(['2027-02-28', '2027-02-28']);
});
