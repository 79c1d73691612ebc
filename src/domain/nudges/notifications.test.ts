import fc from 'fast-check';
import { at, moveTo, SEEDED, WEDNESDAY_10AM, ZONES } from '@/testing/clock';
import { meeting, shown } from '@/testing/nudging';
import { anItem } from '@/testing/records';
import { groupBy } from '../common/collections';
import { addDays, clockTime, dayOf, MINUTE } from '../time/days';
import { deadlineOf, makeDue } from '../time/due';
import { inLedgerOrder } from '../ledger/sections';
import { DEFAULT_SETTINGS } from '../records/settings';
import { isWorkingTime } from '../time/workingTime';
import { busyTimes } from './gaps';
import { outlookAt } from './outlook';
import { differences, planNudges } from './plan';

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

const minutes = (min, max) => fc.integer({ min, max });
const scenes = fc.record({
  // Each start is just before summer time begins or ends in some of the zones.
  start: fc.constantFrom('2027-01-06', '2027-03-09', '2027-03-24', '2027-04-25', '2027-09-20', '2027-10-25'),
  opened: fc.array(minutes(0, 5 * 1440), { minLength: 1, maxLength: 3 }),
  settings: fc.record({
    workingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    workStart: fc.constantFrom('00:00', '07:30', '09:00'),
    workEnd: fc.constantFrom('12:00', '17:00', '23:59'),
    morningBriefAt: fc.constantFrom('06:00', '09:00', '11:00'),
    earlyNudges: fc.boolean(),
  }),
  dues: fc.array(fc.tuple(minutes(-5, 25), fc.option(minutes(0, 1439), { freq: 2 })), { maxLength: 150, size: 'max' }),
  events: fc.option(fc.array(fc.tuple(minutes(0, 21 * 1440), minutes(5, 600)), { maxLength: 120, size: 'max' })),
});

function expectBudgetAndCoverage({ upcoming, notifications }, now) {
  expect(notifications.length).toBeLessThanOrEqual(60);
  expect(new Set(notifications.map(({ id }) => id)).size).toBe(notifications.length);
  expect([...upcoming, ...notifications].filter(({ fireAt }) => fireAt <= now)).toEqual([]);
  const perMinute = [...groupBy(notifications, ({ fireAt }) => shown(fireAt)).values()];
  expect(perMinute.filter((same) => same.length > 3)).toEqual([]);
  const uncovered = upcoming.filter(({ osNotificationId, itemId, fireAt, silent }) => {
    const cover = notifications.find(({ id }) => id === osNotificationId);
    const inTime = cover.fireAt <= fireAt && dayOf(cover.fireAt) === dayOf(fireAt);
    return !(inTime && cover.silent === silent && cover.itemIds.includes(itemId));
  });
  expect(uncovered).toEqual([]);
}

test.each(ZONES)('every plan keeps the rules in %s', (zone) => {
  moveTo(zone);
  const keepsTheRules = ({ start, opened, dues, events, ...scene }) => {
    const settings = { ...DEFAULT_SETTINGS, ...scene.settings };
    const after = (count) => at(`${start}T00:00`) + count * MINUTE;
    const busy =
      events && busyTimes(events.map(([from, length]) => ({ start: after(from), end: after(from + length) })));
    const timeOf = (minute) => (minute === null ? null : clockTime(Math.floor(minute / 60), minute % 60));
    let open = inLedgerOrder(dues.map(([day, time]) => anItem({ dueAt: makeDue(addDays(start, day), timeOf(time)) })));
    let stored = [];
    let now = after(0);

    for (const wait of opened) {
      now += wait * MINUTE;
      open = open.filter((_, index) => index % 9 !== 4);
      const plan = planNudges(open, stored, outlookAt(now, settings, busy));
      stored = [...plan.fired, ...plan.upcoming];
      expectBudgetAndCoverage(plan, now);

      const again = planNudges(open, stored, outlookAt(now, settings, busy));
      expect(differences(stored, [...again.fired, ...again.upcoming])).toEqual({ changed: [], droppedIds: [] });
      expect(again.notifications.map(({ id }) => id)).toEqual(plan.notifications.map(({ id }) => id));
      expect(new Set(stored.map(({ id }) => id)).size).toBe(stored.length);

      const openIds = new Set(open.map(({ id }) => id));
      expect(plan.notifications.flatMap(({ itemIds }) => itemIds).filter((id) => !openIds.has(id))).toEqual([]);
      const misplaced = ({ kind, fireAt, dueAt }) =>
        kind === 'pre_due' && (fireAt >= deadlineOf(dueAt) || !isWorkingTime(fireAt, settings));
      expect(plan.upcoming.filter(misplaced)).toEqual([]);
    }
  };
  fc.assert(fc.property(scenes, keepsTheRules), { ...SEEDED, numRuns: 30 });
});
