import fc from 'fast-check';
import { moveTo, SEEDED, ZONES } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { anyPattern, DAILY, repeatOf } from '@/testing/repeats';
import { DEFAULT_SETTINGS as WEEK } from '../records/settings';
import { addDays } from '../time/days';
import { dueDay, dueTime, makeDue } from '../time/due';
import { firstDayFrom } from './patternDays';
import { turnSchema } from './schema';
import { comingTurns, daysAfter, firstTurn, nextTurn } from './series';
import { readTurnId } from './turnIds';
import type { Pattern, Repeat } from './types';

const TODAY = '2027-01-06';
const start = (repeat: Repeat, dueAt: string | null = null) => firstTurn('s', { repeat, dueAt }, TODAY, WEEK);
const daysOf = (repeat: Repeat, week = WEEK): string => {
  const { turn } = start(repeat);
  return [turn.day, ...daysAfter(turn, 3, week)].join(' ');
};

test.each<[Pattern, string]>([
  [{ unit: 'day', every: 3 }, '2027-01-06 2027-01-09 2027-01-12 2027-01-15'],
  [{ unit: 'workingDay' }, '2027-01-06 2027-01-07 2027-01-10 2027-01-11'],
  [{ unit: 'week', every: 2, weekdays: [1] }, '2027-01-11 2027-01-25 2027-02-08 2027-02-22'],
  [{ unit: 'week', every: 2, weekdays: [1, 4] }, '2027-01-07 2027-01-18 2027-01-21 2027-02-01'],
  [{ unit: 'month', every: 1, day: 30 }, '2027-01-30 2027-02-28 2027-03-30 2027-04-30'],
  [{ unit: 'month', every: 3, day: 1 }, '2027-02-01 2027-05-01 2027-08-01 2027-11-01'],
  [{ unit: 'monthWeekday', every: 1, weekday: 4, nth: -1 }, '2027-01-28 2027-02-25 2027-03-25 2027-04-29'],
  [{ unit: 'monthWeekday', every: 1, weekday: 0, nth: 1 }, '2027-02-07 2027-03-07 2027-04-04 2027-05-02'],
  [{ unit: 'year', every: 1, month: 2, day: 29 }, '2027-02-28 2028-02-29 2029-02-28 2030-02-28'],
  [{ unit: 'year', every: 1, month: 9, day: 1, hijri: true }, '2027-02-08 2028-01-28 2029-01-16 2030-01-05'],
])('%j falls on %s', (pattern, days) => expect(daysOf(repeatOf(pattern))).toBe(days));

test('a series ends on its last day or after its count', () => {
  expect(daysOf({ ...DAILY, until: '2027-01-08' })).toBe('2027-01-06 2027-01-07 2027-01-08');
  expect(daysOf({ ...DAILY, count: 2 })).toBe('2027-01-06 2027-01-07');
});

test('a series of working days leaves out time off', () => {
  const week = { ...WEEK, timeOff: [{ from: '2027-01-10', to: '2027-01-14' }] };
  expect(daysOf(repeatOf({ unit: 'workingDay' }), week)).toBe('2027-01-06 2027-01-07 2027-01-17 2027-01-18');
});

test('only a series of days or weeks with no count passes over days', () => {
  const next = (repeat: Repeat, due: string) => nextTurn(start(repeat, due).turn, TODAY, WEEK);
  expect(next(DAILY, '2027-01-03')).toMatchObject({ day: TODAY, passedOver: 2 });
  expect(next({ ...DAILY, count: 6 }, '2027-01-03')).toMatchObject({ day: '2027-01-04', number: 2 });
  expect(next(repeatOf({ unit: 'month', every: 1, day: 1 }), '2026-11-01')?.day).toBe('2026-12-01');
  expect(next({ ...DAILY, until: '2027-01-05' }, '2027-01-03')).toBeNull();
});

test.each(ZONES)('coming turns are in order, keep their clock time and fit the pattern in %s', (zone) => {
  moveTo(zone);
  fc.assert(
    fc.property(anyPattern, fc.integer({ min: 0, max: 400 }), (pattern, offset) => {
      const today = addDays(TODAY, offset);
      const first = start(repeatOf(pattern), makeDue(firstDayFrom(today, pattern, WEEK), '09:30'));
      const turns = comingTurns(anItem(first), today, addDays(today, 60), WEEK);
      const days = [first.turn.day, ...turns.map(({ turn }) => turn.day)];
      expect([...new Set(days)].sort()).toEqual(days);
      expect(days.map((day) => firstDayFrom(day, pattern, WEEK))).toEqual(days);
      for (const { id, dueAt, turn } of turns) {
        expect([dueDay(dueAt ?? ''), dueTime(dueAt ?? '')]).toEqual([turn.day, '09:30']);
        expect(readTurnId(id)).toEqual({ seriesId: 's', day: turn.day });
      }
      expect(turnSchema.parse(first.turn)).toEqual(first.turn);
    }),
    SEEDED,
  );
});
