import fc from 'fast-check';
import { dayNearAClockChange } from '@/testing/arbitraries';
import { moveTo, SEEDED, ZONES } from '@/testing/clock';
import { addDays } from '../time/days';
import { dueDay, dueTime, makeDue } from '../time/due';
import { isPostponement, snoozedDue } from './moving';

test.each([
  [null, '2027-01-07'],
  ['2027-01-03', '2027-01-07'],
  ['2027-01-06', '2027-01-07'],
  ['2027-01-07', '2027-01-08'],
  ['2027-01-31', '2027-02-01'],
])('on 6 January, a snooze takes %s to %s', (due, snoozed) => {
  expect(snoozedDue(due, '2027-01-06')).toBe(snoozed);
});

test.each(ZONES)(
  'a snooze keeps the clock time across a change of the clocks, and is a postponement, in %s',
  (zone) => {
    moveTo(zone);
    const [offsets, times] = [fc.integer({ min: -2, max: 2 }), fc.constantFrom(null, '04:00', '15:30', '23:30')];
    fc.assert(
      fc.property(dayNearAClockChange, offsets, times, (today, offset, time) => {
        const due = makeDue(addDays(today, offset), time);
        const snoozed = snoozedDue(due, today);
        expect([dueDay(snoozed), dueTime(snoozed)]).toEqual([addDays(today, Math.max(offset, 0) + 1), time]);
        expect([isPostponement(due, snoozed), isPostponement(snoozed, due)]).toEqual([true, false]);
      }),
      SEEDED,
    );
  },
);

test('a time that summer time skips stays on its day', () => {
  moveTo('Africa/Cairo');
  const snoozed = snoozedDue(makeDue('2027-04-29', '00:30'), '2027-04-29');
  expect([dueDay(snoozed), dueTime(snoozed)]).toEqual(['2027-04-30', '01:30']);
});

test.each([
  ['10:00', '11:00', true],
  ['11:00', '10:00', false],
  ['10:00', null, false],
  [null, '10:00', false],
])('within a day, whether a move from %s to %s is a postponement: %s', (from, to, expected) => {
  expect(isPostponement(makeDue('2027-01-06', from), makeDue('2027-01-06', to))).toBe(expected);
});
