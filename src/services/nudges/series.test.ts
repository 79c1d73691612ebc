import { dayOf, daysFrom } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { at } from '@/testing/clock';
import { shown, startNudgingDevice } from '@/testing/nudging';
import { finishItems } from '../items/changes';
import { changeSettings } from '../settings';

const WED = '2027-01-06';
const DAILY = { unit: 'day', every: 1 };

async function withSeries(pattern, dueAt, { count = null, ...options } = {}) {
  const phone = await startNudgingDevice({ time: `${WED}T07:00`, ...options });
  await phone.after(phone.capture({ dueAt, repeat: { pattern, until: null, count } }));
  const times = (kind) =>
    phone
      .nudges()
      .filter((nudge) => nudge.startsWith(kind))
      .map((nudge) => nudge.slice(-8));
  const finish = () =>
    phone.after(phone.core.write('app', (writer) => finishItems(writer, [phone.state().open[0].id])));
  return Object.assign(phone, { times, finish });
}

test.each([null, 30])(
  'a daily series of %p turns rings once on each of the 14 days, and is chased three times',
  async (count) => {
    const phone = await withSeries(DAILY, WED, { count });
    expect(phone.times('pre_due')).toEqual(daysFrom(WED, 14).map((day) => `${day.slice(8)} 09:00`));
    expect(phone.times('late_chase')).toEqual(['07 09:00', '10 09:00', '11 09:00']);
    const briefs = phone.scheduler.pending().filter(({ data }) => data.kind === 'brief');
    expect(briefs.map(({ data }) => data.itemIds.length)).toEqual([1, ...Array(13).fill(2)]);
  },
);

test('a weekly series is nudged on each eve, and chased after each turn', async () => {
  const phone = await withSeries({ unit: 'week', every: 1, weekdays: [4] }, '2027-01-07');
  expect(phone.times('pre_due')).toEqual(['06 09:00', '13 09:00']);
  expect(phone.times('late_chase').map((time) => time.slice(0, 2))).toEqual(['10', '11', '12', '17', '18', '19']);
});

test.each([null, '09:00', '15:00'])(
  'finishing a turn at %p brings no alert today, and changes none to come',
  async (time) => {
    const phone = await withSeries(DAILY, makeDue(WED, time), { events: [] });
    await phone.openAt(`${WED}T09:20`);
    const [first] = phone.state().open;
    const ofLaterTurns = () =>
      phone.plan
        .getState()
        .nudges.filter(({ kind, itemId }) => kind !== 'late_chase' && itemId !== first.id)
        .map(({ id, fireAt }) => `${id} ${fireAt}`);
    const before = ofLaterTurns();
    await phone.finish();
    expect(ofLaterTurns()).toEqual(before);
    expect(dayOf(phone.scheduler.pending()[0].fireAt)).toBe('2027-01-07');
  },
);

test('Done on a later turn’s alert, with the app shut, opens the turn after it', async () => {
  const phone = await withSeries(DAILY, WED);
  phone.clock.now = at('2027-01-09T09:05');
  await phone.nudger.respond({ ...phone.scheduler.history().at(-1), action: 'done' });
  expect(phone.state().open).toMatchObject([{ dueAt: '2027-01-10' }]);
  expect(shown(phone.singles()[0].fireAt)).toBe('01-10 09:00');
});

test('a later turn’s alert stays on show when the app is opened', async () => {
  const phone = await withSeries(DAILY, WED);
  await phone.openAt('2027-01-08T09:30');
  expect(phone.scheduler.showing().map(({ fireAt }) => shown(fireAt))).toContain('01-08 09:00');
  expect(phone.times('pre_due')[0]).toBe('09 09:00');
});

test('a series of working days is silent through time off', async () => {
  const phone = await withSeries({ unit: 'workingDay' }, WED);
  await phone.after(changeSettings(phone.core, { timeOff: [{ from: '2027-01-10', to: '2027-01-14' }] }));
  const days = new Set(phone.scheduler.pending().map(({ fireAt }) => dayOf(fireAt).slice(8)));
  expect([...days]).toEqual(['06', '07', '17', '18', '19', '20']);
});
