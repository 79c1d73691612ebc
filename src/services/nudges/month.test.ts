import fc from 'fast-check';
import { findNudges } from '@/data/nudges/plan';
import { groupBy } from '@/domain/common/collections';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { comingTurns } from '@/domain/repeats/series';
import { addDays, clockTime, dayOf, daysFrom, MINUTE, weekdayOf } from '@/domain/time/days';
import { deadlineOf, dueDay, makeDue } from '@/domain/time/due';
import { isWorkingDay, previousWorkingDay } from '@/domain/time/workingTime';
import { at, SEEDED } from '@/testing/clock';
import { startNudgingDevice } from '@/testing/nudging';
import { finishItems } from '../items/changes';
import { changeSettings } from '../settings';

const START = '2027-01-06';
const DAYS = daysFrom(START, 30);
/** The app stays shut on these, which take in the week off. */
const SHUT = DAYS.slice(10, 20);
const WEEK_OFF = { from: '2027-01-17', to: '2027-01-23' };
const WEEK = { ...DEFAULT_SETTINGS, timeOff: [WEEK_OFF] };

const dice = fc.sample(fc.noBias(fc.integer({ min: 0, max: 9999 })), { ...SEEDED, numRuns: 5000 });
const between = (low, high) => low + (dice.pop() % (high - low + 1));
const dueWithin = (day, low, high) =>
  makeDue(addDays(day, between(low, high)), between(1, 4) === 1 ? clockTime(between(9, 19), 30 * between(0, 1)) : null);

/** Half-hour meetings from 08:00 to 18:00, four slots in five taken. */
const meetingsOn = (day) =>
  Array.from({ length: 20 }, (_, slot) => at(`${day}T08:00`) + slot * 30 * MINUTE)
    .filter(() => between(1, 5) > 1)
    .map((start) => ({ start, end: start + 30 * MINUTE }));

/** A pattern that has a turn on `day`. */
const patternsOn = (day) => [
  { unit: 'day', every: 1 },
  { unit: 'workingDay' },
  { unit: 'week', every: 1, weekdays: [weekdayOf(day)] },
  { unit: 'week', every: 2, weekdays: [weekdayOf(day)] },
  { unit: 'month', every: 1, day: Number(day.slice(8)) },
];

async function liveAMonth() {
  const phone = await startNudgingDevice({ time: `${START}T07:00`, events: daysFrom(START, 51).flatMap(meetingsOn) });
  const month = {
    dues: new Map(),
    reminders: new Map(),
    finished: new Map(),
    covered: [],
    mostPending: 0,
    openTurns: new Set(),
  };
  async function capture(draft) {
    const id = await phone.capture(draft);
    const item = phone.state().open.find((each) => each.id === id);
    for (const each of [item, ...comingTurns(item, START, DAYS.at(-1), WEEK)]) month.dues.set(each.id, each.dueAt);
    if (draft.remindAt) month.reminders.set(id, draft.remindAt);
  }
  async function goTo(wallTime) {
    const due = phone.plan.getState().notifications.filter(({ fireAt }) => fireAt <= at(wallTime));
    month.covered.push(...due.flatMap(({ nudges }) => nudges.map(({ id }) => id)));
    phone.clock.now = at(wallTime);
    await phone.relaunch();
  }

  await changeSettings(phone.core, { timeOff: [WEEK_OFF] });
  for (let count = 0; count < 150; count++) await capture({ dueAt: dueWithin(START, -10, 30) });
  for (let count = 0; count < 20; count++) {
    const dueAt = dueWithin(START, 0, 1);
    await capture({ dueAt, repeat: { pattern: patternsOn(dueDay(dueAt))[count % 5], until: null, count: null } });
  }
  await phone.core.settled();
  for (const day of DAYS.filter((each) => !SHUT.includes(each))) {
    for (const time of ['07:30', '10:10', '13:20', '18:40']) {
      await goTo(`${day}T${time}`);
      const remindAt =
        between(1, 3) === 1 ? at(`${addDays(day, between(1, 3))}T${clockTime(between(6, 22), between(0, 59))}`) : null;
      await capture({ dueAt: dueWithin(day, 1, 14) });
      await capture({ dueAt: dueWithin(day, 1, 14), remindAt });
      const { open } = phone.state();
      const turns = open.filter(({ turn, dueAt }) => turn && dueDay(dueAt) <= day && between(0, 1));
      const plain = open.filter(({ turn }) => !turn);
      const ids = [...turns, plain[between(0, 40)], plain[between(0, 40)]].map(({ id }) => id);
      for (const id of ids) month.finished.set(id, phone.clock.now);
      await phone.after(phone.core.write('app', (writer) => finishItems(writer, ids)));
      month.mostPending = Math.max(month.mostPending, phone.scheduler.pending().length);
      const series = phone.state().open.flatMap(({ turn }) => turn?.seriesId ?? []);
      month.openTurns.add(`${series.length} of ${new Set(series).size} series`);
    }
  }
  await goTo(`${addDays(START, 30)}T00:00`);
  const ringing = phone.scheduler.history().filter(({ silent }) => !silent);
  return { ...month, ringing, stored: await phone.core.read(findNudges) };
}

describe('a busy month with 20 series, own reminders, a week off and the app shut for ten days', () => {
  let month;
  beforeAll(async () => void (month = await liveAMonth()), 60_000);
  const wasOpenAt = (id, instant) => (month.finished.get(id) ?? Infinity) > instant;

  test('every promise and turn is announced between its eve and its deadline', () => {
    const cameDue = [...month.dues].filter(
      ([id, dueAt]) => DAYS.includes(dueDay(dueAt)) && wasOpenAt(id, deadlineOf(dueAt)),
    );
    const unannounced = cameDue.filter(([id, dueAt]) => {
      const [from, until] = [at(`${previousWorkingDay(dueDay(dueAt), WEEK)}T00:00`), deadlineOf(dueAt)];
      return !month.ringing.some(({ fireAt, data }) => from <= fireAt && fireAt <= until && data.itemIds.includes(id));
    });
    expect(cameDue.length).toBeGreaterThan(250);
    expect(unannounced).toEqual([]);
  });

  test('no nudge comes twice, and no series loses or doubles its turn', () => {
    expect(month.covered.length).toBeGreaterThan(700);
    expect(month.covered.length - new Set(month.covered).size).toBe(0);
    expect([...month.openTurns]).toEqual(['20 of 20 series']);
  });

  test('each own reminder rings once, alone and on time', () => {
    const expected = [...month.reminders].filter(
      ([id, remindAt]) => DAYS.includes(dayOf(remindAt)) && wasOpenAt(id, remindAt),
    );
    const rung = month.ringing.filter(({ data }) => data.remindAt).map(({ data, fireAt }) => [data.itemIds[0], fireAt]);
    expect(expected.length).toBeGreaterThan(10);
    expect(rung.sort()).toEqual(expected.sort());
  });

  test('it does not flood', () => {
    const perDay = groupBy(
      month.ringing.filter(({ timeSensitive }) => !timeSensitive),
      ({ fireAt }) => dayOf(fireAt),
    );
    const counts = DAYS.filter((day) => isWorkingDay(day, WEEK)).map((day) => perDay.get(day)?.length ?? 0);
    expect(counts.sort((a, b) => a - b)[counts.length >> 1]).toBeLessThanOrEqual(5);
    expect(month.mostPending).toBeLessThanOrEqual(60);
    expect(month.stored.length).toBeLessThan(6 * month.dues.size);
  });
});
