import { at } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { inLedgerOrder } from '../ledger/sections';
import { makeDue } from '../time/due';
import { startWith } from './priority';
import { longestWait } from './waits';

const TODAY = '2027-01-06';
const theirs = (id, dueAt, fields = {}) => anItem({ id, dueAt, direction: 'owed_to_me', ...fields });

test('the start is the first rule that holds, and ties follow ledger order', () => {
  const inTurn = [
    theirs('in two hours', makeDue(TODAY, '12:00')),
    theirs('urgent and old', '2026-12-01', { urgency: 'high' }),
    theirs('urgent today', TODAY, { urgency: 'high' }),
    anItem({ id: 'mine today', dueAt: TODAY }),
    theirs('yesterday, timed', makeDue('2027-01-05', '09:00')),
    theirs('yesterday', '2027-01-05'),
    anItem({ id: 'older', dueAt: '2027-01-01' }),
    theirs('time passed', makeDue(TODAY, '09:00')),
    theirs('a minute too far', makeDue(TODAY, '12:01')),
  ];
  const never = [anItem({ dueAt: '2027-01-07', urgency: 'high' }), anItem({ urgency: 'high' })];
  const startOf = (items) => startWith(inLedgerOrder([...items, ...never]), at(`${TODAY}T10:00`))?.item.id;
  expect(inTurn.map((_, index) => startOf(inTurn.slice(index)))).toEqual(inTurn.map(({ id }) => id));
  expect(startOf([])).toBeUndefined();
});

test('the next two hours reach past midnight', () => {
  const open = [anItem({ dueAt: TODAY }), theirs('call', makeDue('2027-01-07', '00:30'))];
  expect(startWith(open, at(`${TODAY}T23:00`))).toEqual({ item: open[1], reason: 'soon' });
});

test('the longest wait is the oldest open item that a person owes, in calendar days', () => {
  const owed = (personId, created) => anItem({ direction: 'owed_to_me', personId, createdAt: at(created) });
  const open = [
    owed('sam', '2027-01-02T09:00'),
    owed('priya', '2026-12-28T23:59'),
    owed(null, '2026-01-01T09:00'),
    anItem({ personId: 'dana', createdAt: at('2026-01-01T09:00') }),
  ];
  expect(longestWait(open, '2027-01-06')).toEqual({ personId: 'priya', days: 9 });
  expect(longestWait(open.slice(2), '2027-01-06')).toBeNull();
});
