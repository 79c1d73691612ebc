import fc from 'fast-check';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { shown } from '@/testing/nudging';
import { anItem } from '@/testing/records';
import { groupBy, idsOf } from '../common/collections';
import { inLedgerOrder } from '../ledger/sections';
import { DEFAULT_SETTINGS } from '../records/settings';
import { firstTurn } from '../repeats/series';
import { addDays, clockTime, dayOf, MINUTE } from '../time/days';
import { deadlineOf, dueDay, makeDue } from '../time/due';
import { isWorkingTime } from '../time/workingTime';
import { busyTimes } from './gaps';
import { NOTHING_LATELY, outlookAt } from './outlook';
import { differences, planNudges } from './plan';

const minutes = (min, max) => fc.integer({ min, max });
const anyTime = fc.option(minutes(0, 1439), { freq: 2 });
const PATTERNS = [
  { unit: 'day', every: 1 },
  { unit: 'day', every: 3 },
  { unit: 'workingDay' },
  { unit: 'week', every: 1, weekdays: [1, 2, 5] },
  { unit: 'month', every: 1, day: 31 },
];
const scenes = fc.record({
  // Each start is just before summer time begins or ends in some of the zones.
  start: fc.constantFrom('2027-01-06', '2027-03-09', '2027-03-24', '2027-04-25', '2027-09-20', '2027-10-25'),
  opened: fc.array(minutes(0, 5 * 1440), { minLength: 1, maxLength: 3 }),
  settings: fc.record({
    workingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    workStart: fc.constantFrom('00:00', '07:30', '09:00'),
    workEnd: fc.constantFrom('12:00', '17:00', '24:00'),
    morningBriefAt: fc.constantFrom('06:00', '09:00', '11:00'),
    morningBriefEnabled: fc.boolean(),
    earlyNudges: fc.boolean(),
  }),
  timeOff: fc.array(
    fc.tuple(
      minutes(-3, 12),
      minutes(0, 20),
      fc.option(fc.constant({ workStart: '20:00', workEnd: '24:00' }), { freq: 2 }),
    ),
    { maxLength: 2 },
  ),
  series: fc.array(fc.tuple(fc.constantFrom(...PATTERNS), minutes(-5, 5), anyTime, fc.option(minutes(2, 30))), {
    maxLength: 20,
    size: 'max',
  }),
  reminders: fc.array(minutes(0, 20 * 1440), { maxLength: 70, size: 'max' }),
  dues: fc.array(fc.tuple(minutes(-5, 25), anyTime), { maxLength: 150, size: 'max' }),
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

/** Whatever is due from tomorrow to the plan's end rings by its deadline, or has rung. */
function expectAnnounced({ agenda, notifications, fired }, { today, lastDay }) {
  const ringsFirstAt = new Map();
  for (const { silent, fireAt, itemIds } of [...notifications].reverse()) {
    if (!silent) for (const id of itemIds) ringsFirstAt.set(id, fireAt);
  }
  const rung = new Set(fired.filter(({ silent }) => !silent).map(({ itemId }) => itemId));
  const unannounced = [...agenda.items.values()].filter(
    ({ id, dueAt }) =>
      dueAt &&
      dueDay(dueAt) > today &&
      dueDay(dueAt) <= lastDay &&
      !rung.has(id) &&
      !(ringsFirstAt.get(id) <= deadlineOf(dueAt)),
  );
  expect(unannounced).toEqual([]);
}

function expectQuiet({ agenda, upcoming }, { today, settings, putOff }) {
  const misplaced = ({ kind, fireAt, dueAt, itemId }) => {
    if (kind === 'reminder') return fireAt !== agenda.items.get(itemId).remindAt;
    if (putOff.has(itemId) && dayOf(fireAt) === today && dueDay(dueAt) !== today) return true;
    if (kind === 'late_chase') return !isWorkingTime(fireAt, settings);
    return (
      kind === 'pre_due' &&
      (fireAt >= deadlineOf(dueAt) || !(isWorkingTime(fireAt, settings) || dayOf(fireAt) === dueDay(dueAt)))
    );
  };
  expect(upcoming.filter(misplaced)).toEqual([]);
  const chases = upcoming.filter(({ kind }) => kind === 'late_chase');
  const seriesOf = (id) => agenda.items.get(id).turn?.seriesId ?? id;
  expect(new Set(chases.map(({ itemId, fireAt }) => `${seriesOf(itemId)} ${fireAt}`)).size).toBe(chases.length);
}

function ledgerOf({ start, dues, series, reminders }, settings, after) {
  const dueOf = (day, minute) =>
    makeDue(addDays(start, day), minute === null ? null : clockTime(Math.floor(minute / 60), minute % 60));
  return inLedgerOrder([
    ...dues.map(([day, time]) => anItem({ dueAt: dueOf(day, time) })),
    ...reminders.map((minute, index) =>
      anItem({ remindAt: after(minute), dueAt: index % 2 ? dueOf(index % 15, null) : null }),
    ),
    ...series.map(([pattern, day, time, count], index) =>
      anItem(
        firstTurn(
          `series-${index}`,
          { repeat: { pattern, count, until: null }, dueAt: dueOf(day, time) },
          start,
          settings,
        ),
      ),
    ),
  ]);
}

test.each(ZONES)('every plan keeps the rules in %s', (zone) => {
  moveTo(zone);
  const keepsTheRules = (scene) => {
    const { start, opened, events } = scene;
    const timeOff = scene.timeOff.map(([day, length, hours]) => ({
      from: addDays(start, day),
      to: addDays(start, day + length),
      ...(hours && { hours }),
    }));
    const settings = { ...DEFAULT_SETTINGS, ...scene.settings, timeOff };
    const after = (count) => at(`${start}T00:00`) + count * MINUTE;
    const busy =
      events && busyTimes(events.map(([from, length]) => ({ start: after(from), end: after(from + length) })));
    let open = ledgerOf(scene, settings, after);
    let [stored, briefs, now] = [[], [], after(0)];

    for (const wait of opened) {
      now += wait * MINUTE;
      open = open.filter((_, index) => index % 9 !== 4);
      const putOff = new Set(idsOf(open.filter((_, index) => index % 7 === wait % 7)));
      const sentBriefs = briefs.filter(({ fireAt }) => fireAt <= now);
      const outlook = outlookAt(now, settings, busy, { ...NOTHING_LATELY, putOff, sentBriefs });
      const plan = planNudges(open, stored, outlook);
      [stored, briefs] = [
        [...plan.fired, ...plan.upcoming],
        [...sentBriefs, ...plan.briefs],
      ];
      expectBudgetAndCoverage(plan, now);
      expectAnnounced(plan, outlook);
      expectQuiet(plan, outlook);

      const again = planNudges(open, stored, outlook);
      expect(differences(stored, [...again.fired, ...again.upcoming])).toEqual({ changed: [], droppedIds: [] });
      expect(idsOf(again.notifications)).toEqual(idsOf(plan.notifications));
      expect(new Set(idsOf(stored)).size).toBe(stored.length);
      expect(plan.notifications.flatMap(({ itemIds }) => itemIds).filter((id) => !plan.agenda.items.has(id))).toEqual(
        [],
      );
    }
  };
  fc.assert(fc.property(scenes, keepsTheRules), { ...SEEDED, numRuns: 12 });
});
