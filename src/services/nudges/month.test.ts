import fc from 'fast-check';
import { findNudges } from '@/data/nudges/plan';
import { groupBy } from '@/domain/common/collections';
import { addDays, clockTime, dayOf, daysFrom, MINUTE } from '@/domain/time/days';
import { deadlineOf, dueDay, makeDue } from '@/domain/time/due';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { isWorkingDay } from '@/domain/time/workingTime';
import { at, SEEDED } from '@/testing/clock';
import { startNudgingDevice } from '@/testing/nudging';
import { finishItems } from '../items/changes';

const START = '2027-01-06';
const DAYS = daysFrom(START, 30);
const AWAY = DAYS.slice(12, 22);

const dice = fc.sample(fc.noBias(fc.integer({ min: 0, max: 9999 })), { ...SEEDED, numRuns: 5000 });
const between = (low, high) => low + (dice.pop() % (high - low + 1));
const dueWithin = (day, low, high) =>
  makeDue(addDays(day, between(low, high)), between(1, 4) === 1 ? clockTime(between(9, 19), 30 * between(0, 1)) : null);

/** Half-hour meetings from 08:00 to 18:00, four slots in five taken. */
const meetingsOn = (day) =>
  Array.from({ length: 20 }, (_, slot) => at(`${day}T08:00`) + slot * 30 * MINUTE)
    .filter(() => between(1, 5) > 1)
    .map((start) => ({ start, end: start + 30 * MINUTE }));

test('a busy month with ten days away misses nothing, repeats nothing and does not flood', async () => {
  const phone = await startNudgingDevice({ time: `${START}T07:00`, events: daysFrom(START, 51).flatMap(meetingsOn) });
  const dues = new Map();
  const capture = async (dueAt) => dues.set(await phone.capture({ dueAt }), dueAt);
  const finished = new Map();
  const covered = [];
  let mostPending = 0;

  async function goTo(wallTime) {
    const due = phone.plan.getState().notifications.filter(({ fireAt }) => fireAt <= at(wallTime));
    covered.push(...due.flatMap(({ nudges }) => nudges.map(({ id }) => id)));
    phone.clock.now = at(wallTime);
    await phone.relaunch();
  }

  for (let count = 0; count < 150; count++) await capture(dueWithin(START, -10, 30));
  await phone.core.settled();
  for (const day of DAYS.filter((each) => !AWAY.includes(each))) {
    for (const time of ['07:30', '10:10', '13:20', '18:40']) {
      await goTo(`${day}T${time}`);
      for (let count = 0; count < 2; count++) await capture(dueWithin(day, 1, 14));
      const ids = [0, 1].map(() => phone.state().open[between(0, 40)].id);
      for (const id of ids) finished.set(id, phone.clock.now);
      await phone.after(phone.core.write('app', (writer) => finishItems(writer, ids)));
      mostPending = Math.max(mostPending, phone.scheduler.pending().length);
    }
  }
  await goTo(`${addDays(START, 30)}T00:00`);

  const ringing = phone.scheduler.history().filter(({ silent }) => !silent);
  const unannounced = [...dues].filter(([id, dueAt]) => {
    const cameDue = DAYS.includes(dueDay(dueAt)) && (finished.get(id) ?? Infinity) > deadlineOf(dueAt);
    return cameDue && !ringing.some(({ fireAt, data }) => fireAt <= deadlineOf(dueAt) && data.itemIds.includes(id));
  });
  const perDay = groupBy(ringing, ({ fireAt }) => dayOf(fireAt));
  const counts = DAYS.filter((day) => isWorkingDay(day, DEFAULT_SETTINGS)).map((day) => perDay.get(day).length);
  const median = counts.sort((a, b) => a - b)[counts.length >> 1];

  expect(unannounced).toEqual([]);
  expect(covered.length).toBeGreaterThan(700);
  expect(covered.length - new Set(covered).size).toBe(0);
  expect(median).toBeLessThanOrEqual(8);
  expect(mostPending).toBeLessThanOrEqual(60);
  expect((await phone.core.read(findNudges)).length).toBeLessThan(6 * dues.size);
});
