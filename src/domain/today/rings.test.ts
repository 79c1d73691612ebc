import fc from 'fast-check';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { addDays } from '../time/days';
import { makeDue } from '../time/due';
import { itemsInRing, RING_NAMES, ringsClosedSince, ringsFor, ringShare } from './rings';

const TODAY = '2027-01-06';
const done = (wallTime, fields) => anItem({ status: 'done', completedAt: at(wallTime), ...fields });

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => moveTo(zone));

  test('the first ring follows the due day, and the others what was or must be finished today', () => {
    const open = [
      anItem({ dueAt: '2027-01-04', direction: 'owed_to_me' }),
      anItem({ dueAt: makeDue(TODAY, '00:00') }),
      anItem({ dueAt: makeDue(TODAY, '23:59') }),
      anItem({ dueAt: makeDue('2027-01-07', '00:00') }),
      anItem({ dueAt: null }),
    ];
    const finished = [
      done('2027-01-05T23:59', { dueAt: TODAY }),
      done('2027-01-06T00:00', { dueAt: '2027-01-20' }),
      done('2027-01-06T09:00', { dueAt: null, direction: 'owed_to_me' }),
      anItem({ dueAt: TODAY, status: 'cancelled' }),
    ];
    expect(ringsFor(open, finished, TODAY)).toEqual({
      dueToday: { done: 1, total: 3 },
      iOwe: { done: 1, total: 3 },
      owedToMe: { done: 1, total: 2 },
    });
  });
});

test('nothing of nothing is an empty ring', () => {
  expect(ringShare(ringsFor([], [], TODAY).dueToday)).toBe(0);
});

test('a ring closes by finishing, never by moving the rest away', () => {
  const [first, second] = [done('2027-01-06T09:00', { dueAt: TODAY }), anItem({ dueAt: TODAY })];
  const before = ringsFor([second], [first], TODAY);
  const finished = ringsFor([], [first, done('2027-01-06T10:00', { dueAt: TODAY })], TODAY);
  expect(ringsClosedSince(before, finished)).toEqual(['dueToday', 'iOwe']);
  expect(ringsClosedSince(before, ringsFor([], [first], TODAY))).toEqual([]);
});

test('finishing an item that a ring counts fills the ring and keeps its total', () => {
  const items = fc.array(
    fc.record({ offset: fc.integer({ min: -2, max: 0 }), direction: fc.constantFrom('i_owe', 'owed_to_me') }),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(items, (specs) => {
      const [first, ...rest] = specs.map(({ offset, direction }) =>
        anItem({ direction, dueAt: addDays(TODAY, offset) }),
      );
      const before = ringsFor([first, ...rest], [], TODAY);
      const after = ringsFor(rest, [{ ...first, status: 'done', completedAt: at('2027-01-06T10:00') }], TODAY);
      for (const name of RING_NAMES) {
        expect(after[name]).toEqual({ done: itemsInRing([first], name, TODAY).length, total: before[name].total });
      }
    }),
    SEEDED,
  );
});
