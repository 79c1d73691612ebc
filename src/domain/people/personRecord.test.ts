import fc from 'fast-check';
import { dayNearAClockChange } from '@/testing/arbitraries';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { endOfDay } from '../time/days';
import { makeDue } from '../time/due';
import { balancesByPerson, onTimeRecord, tallyOf, wasOnTime } from './personRecord';

test.each(ZONES)('on time is by the end of the due day, even past the due time, in %s', (zone) => {
  moveTo(zone);
  fc.assert(
    fc.property(dayNearAClockChange, fc.constantFrom(null, '00:00', '09:00'), (day, time) => {
      const finishing = (completedAt) => wasOnTime({ dueAt: makeDue(day, time), completedAt });
      expect([endOfDay(day), endOfDay(day) + 1].map(finishing)).toEqual([true, false]);
    }),
    SEEDED,
  );
});

test.each([
  [0, 0, 0, null],
  [0, 0, 2, null],
  [0, 1, 0, 0],
  [2, 1, 4, 67],
  [1, 7, 0, 13],
])('%i on time, %i late and %i undated make a record of %s', (onTime, late, undated, onTimePercent) => {
  const finished = (count, dueAt) => Array(count).fill({ dueAt, completedAt: at('2027-01-06T10:00') });
  const done = [...finished(onTime, '2027-01-06'), ...finished(late, '2027-01-05'), ...finished(undated, null)];
  expect(onTimeRecord(tallyOf(done))).toEqual({ closed: done.length, onTimePercent });
});

test('a balance counts a person’s open items in each ledger, and the late ones among them', () => {
  const open = [
    anItem({ personId: 'sam', dueAt: '2027-01-05' }),
    anItem({ personId: 'sam', dueAt: '2027-01-06', direction: 'owed_to_me' }),
    anItem({ personId: 'dana' }),
    anItem({ dueAt: '2027-01-05' }),
  ];
  expect(Object.fromEntries(balancesByPerson(open, '2027-01-06'))).toEqual({
    sam: { i_owe: 1, owed_to_me: 1, late: 1 },
    dana: { i_owe: 1, owed_to_me: 0, late: 0 },
  });
});
