import { at, WEDNESDAY_10AM } from '@/testing/clock';
import { meeting, shown } from '@/testing/nudging';
import { anItem } from '@/testing/records';
import { addDays, clockTime, dayOf } from '../time/days';
import { makeDue } from '../time/due';
import { inLedgerOrder } from '../ledger/sections';
import { DEFAULT_SETTINGS } from '../records/settings';
import { outlookAt } from './outlook';
import { planNudges } from './plan';

const many = (count, dueAt) => Array.from({ length: count }, () => anItem({ dueAt }));
const planFor = (items, settings = {}, busy = null) =>
  planNudges(inLedgerOrder(items), [], outlookAt(at(WEDNESDAY_10AM), { ...DEFAULT_SETTINGS, ...settings }, busy));
const on = ({ notifications }, day) =>
  notifications
    .filter(({ fireAt }) => dayOf(fireAt) === day)
    .map(({ fireAt, kind, silent, itemIds }) =>
      [shown(fireAt).slice(6), silent && 'silent', kind, itemIds.length].filter((part) => part !== false).join(' '),
    );

test('three nudges in a minute stay single, and four become a group', () => {
  expect(on(planFor(many(3, '2027-01-07')), '2027-01-06')).toEqual(Array(3).fill('10:30 single 1'));
  expect(on(planFor(many(4, '2027-01-07')), '2027-01-06')).toEqual(['10:30 group 4']);
});

test('the brief and the silent notification count towards a minute’s three', () => {
  const sunday = on(planFor(many(3, '2027-01-07'), { morningBriefAt: '09:00' }), '2027-01-10');
  expect(sunday).toEqual(['09:00 brief 3', '09:00 group 3']);
  const mixed = planFor([...many(3, '2027-01-07'), ...many(2, '2027-01-14')], {}, []);
  expect(on(mixed, '2027-01-06')).toEqual(['10:30 group 3', '10:30 silent group 2']);
});

test('a day off has a brief only when something is due on it', () => {
  const plan = planFor([anItem({ dueAt: '2027-01-08' })]);
  expect([on(plan, '2027-01-07'), on(plan, '2027-01-08'), on(plan, '2027-01-09'), on(plan, '2027-01-19')]).toEqual([
    ['09:00 single 1'],
    ['08:00 brief 1'],
    [],
    ['08:00 brief 1'],
  ]);
  expect(on(planFor([anItem({ dueAt: '2027-01-08' })], { morningBriefEnabled: false }), '2027-01-08')).toEqual([]);
});

test('any dated item brings the notice to reopen the app', () => {
  expect(on(planFor([anItem({ dueAt: '2029-01-01' })]), '2027-01-20')).toEqual(['09:00 reopen 0']);
});

test('thirty items due on one day are all covered on Sunday', () => {
  expect(on(planFor(many(30, '2027-01-07')), '2027-01-10')).toEqual(['08:00 brief 30', '09:00 group 30']);
});

test('a short budget groups shared minutes first, and then merges the farthest days', () => {
  const atHours = (day, hours) => hours.map((hour) => anItem({ dueAt: makeDue(day, clockTime(hour, 0)) }));
  const days = Array.from({ length: 13 }, (_, offset) => addDays('2027-01-07', offset));
  const everyDay = { workingDays: [0, 1, 2, 3, 4, 5, 6] };

  const mornings = days.map((day) => meeting(day, '09:00', '10:00'));
  const oneADay = days.flatMap((day) => atHours(day, [12]));
  const tight = planFor(oneADay, { ...everyDay, earlyNudges: false }, mornings);
  expect(tight.notifications).toHaveLength(59);
  expect(on(tight, '2027-01-13')).toEqual(['08:00 brief 7', '09:00 group 3', '10:00 single 1', '11:45 single 1']);
  expect(on(tight, '2027-01-12').filter((line) => line === '09:00 single 1')).toHaveLength(3);

  const short = planFor(
    days.flatMap((day) => atHours(day, [12, 13, 14, 15])),
    everyDay,
  );
  expect(on(short, '2027-01-19')).toEqual(['08:00 brief 52']);
  expect(on(short, '2027-01-07')).toHaveLength(6);
});
