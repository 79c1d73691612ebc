import fc from 'fast-check';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { briefFor } from './brief';
import { addDays } from '../time/days';
import { makeDue } from '../time/due';
import { groupLedgers, inLedgerOrder } from '../ledger/sections';
import { DEFAULT_SETTINGS } from '../records/settings';

// Cairo skips the midnight that starts this day.
const DAY = '2027-04-30';

test.each(ZONES)('the brief lists just what the ledgers call late and today, in %s', (zone) => {
  moveTo(zone);
  const spec = fc.record({
    offset: fc.option(fc.integer({ min: -2, max: 2 })),
    time: fc.constantFrom(null, '00:00', '12:00', '23:59'),
    direction: fc.constantFrom('i_owe', 'owed_to_me'),
  });
  fc.assert(
    fc.property(fc.array(spec), (specs) => {
      const open = inLedgerOrder(
        specs.map(({ offset, time, direction }) =>
          anItem({ direction, dueAt: offset === null ? null : makeDue(addDays(DAY, offset), time) }),
        ),
      );
      const { i_owe: mine, owed_to_me: theirs } = groupLedgers(open, DAY, DEFAULT_SETTINGS);
      const { late, today, counts } = briefFor(open, DAY);
      expect(late).toEqual(inLedgerOrder([...mine.late, ...theirs.late]));
      expect(today).toEqual(inLedgerOrder([...mine.today, ...theirs.today]));
      expect(counts).toEqual({ toDeliver: mine.today.length, toCollect: theirs.today.length, late: late.length });
    }),
    SEEDED,
  );
});

test('the longest wait is the oldest open item that a person owes, in calendar days', () => {
  const owed = (personId, created) => anItem({ direction: 'owed_to_me', personId, createdAt: at(created) });
  const open = [
    owed('sam', '2027-01-02T09:00'),
    owed('priya', '2026-12-28T23:59'),
    owed(null, '2026-01-01T09:00'),
    anItem({ personId: 'dana', createdAt: at('2026-01-01T09:00') }),
  ];
  expect(briefFor(open, '2027-01-06').longestWait).toEqual({ personId: 'priya', days: 9 });
  expect(briefFor(open.slice(2), '2027-01-06').longestWait).toBeNull();
});
