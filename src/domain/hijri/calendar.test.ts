import { moveTo, ZONES } from '@/testing/clock';
import { daysFrom } from '../time/days';
import { dayOfHijri, hijriDateOf, nextHijriDay } from './calendar';
import { comingFeasts } from './feasts';

test.each(ZONES)('a day has one Hijri date, which leads back to it, in %s', (zone) => {
  moveTo(zone);
  expect(hijriDateOf('2027-02-22')).toEqual({ year: 1448, month: 9, day: 15 });
  const days = daysFrom('2026-12-01', 800);
  expect(days.map((day) => dayOfHijri(hijriDateOf(day)))).toEqual(days);
});

test('a date that has passed comes next year, and a missing 30th is the last day', () => {
  expect(nextHijriDay(9, 1, '2027-02-08')).toBe('2027-02-08');
  expect(nextHijriDay(9, 1, '2027-02-09')).toBe('2028-01-28');
  expect(nextHijriDay(9, 30, '2027-02-09')).toBe('2027-03-08');
});

test('a feast that is under way comes first', () => {
  expect(comingFeasts('2027-03-10')).toEqual([
    { name: 'fitr', from: '2027-03-09', to: '2027-03-11' },
    { name: 'adha', from: '2027-05-16', to: '2027-05-19' },
    { name: 'ramadan', from: '2028-01-28', to: '2028-02-25' },
  ]);
});
