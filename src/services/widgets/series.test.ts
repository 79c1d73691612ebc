import fc from 'fast-check';
import { idsOf } from '@/domain/common/collections';
import { addDays, HOUR } from '@/domain/time/days';
import { alertsAfter } from '@/domain/widgets/alerts';
import { UNDO_MILLISECONDS } from '@/domain/widgets/buildSnapshot';
import { viewOf } from '@/domain/widgets/view';
import { createMemorySharedFolder } from '@/platform/sharedFolder/memory';
import { at, SEEDED } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { anItem } from '@/testing/records';
import { DAILY, repeatOf } from '@/testing/repeats';
import { anAction, anAlert, REPEATS, repeating, stateWith } from '@/testing/widgets';
import { applyInbox } from './inbox';
import { notificationsOf } from './notifications';
import { snapshotOf } from './snapshot';

const SIX_DAYS = { ...DAILY, count: 6 };
const turn = (day: string) => `A-on-2027-${day}`;
const noon = (day: string) => at(`2027-${day}T12:00`);
const tick = (id: string, day: string) => anAction('done', id, noon(day) - HOUR);

function seriesFromToday(repeat = DAILY, alerted: string[] = []) {
  const state = stateWith([repeating(anItem({ id: 'A', dueAt: '2027-01-06' }), repeat)]);
  const alerts = alerted.map((id) => anAlert(id, [id], noon('01-19')));
  const snapshot = snapshotOf(state, { notifications: notificationsOf(state, alerts) });
  const view = (day: string, ...actions) => viewOf(snapshot, noon(day), actions)!;
  return {
    snapshot,
    view,
    rows: (day: string, ...actions) => view(day, ...actions).rows.map(({ id, due }) => [id, due]),
  };
}

test('a neglected daily series is late once, and due on each day', () => {
  const { view, rows } = seriesFromToday();
  expect(rows('01-06')).toEqual([['A', '']]);
  expect(rows('01-19')).toEqual([
    ['A', '13 days late'],
    [turn('01-19'), ''],
  ]);
  expect(view('01-19')).toMatchObject({ lateCount: 1, todayCount: 1, rings: { dueToday: { done: 0, total: 1 } } });
});

test('a tick brings the next turn, passing over the days already gone', () => {
  const { view, rows } = seriesFromToday();
  expect(rows('01-06', tick('A', '01-06'))).toEqual([[turn('01-07'), 'Tomorrow']]);
  expect(rows('01-11', tick('A', '01-09'))).toEqual([
    [turn('01-09'), '2 days late'],
    [turn('01-11'), ''],
  ]);
  expect(view('01-19', tick(turn('01-19'), '01-19'))).toMatchObject({
    lateCount: 0,
    todayCount: 0,
    rings: { iOwe: { done: 1, total: 1 } },
    rows: [{ id: turn('01-20') }],
  });
});

test('a counted series passes over nothing, and says which turn each is', () => {
  const { view } = seriesFromToday(SIX_DAYS);
  const turns = (...actions) => view('01-09', ...actions).rows.map((row) => row.turn);
  expect(turns()).toEqual(['1 of 6', '4 of 6']);
  expect(turns(tick(turn('01-09'), '01-09'))).toEqual(['1 of 6']);
  expect(turns(tick('A', '01-09'))).toEqual(['2 of 6', '4 of 6']);
});

test('rent that is paid is next due beyond the snapshot', () => {
  const { rows } = seriesFromToday(repeatOf({ unit: 'month', every: 1, day: 6 }));
  expect(rows('01-07', tick('A', '01-06'))).toEqual([[turn('02-06'), '6 Feb']]);
});

test('no row moves while a tick offers Undo', () => {
  const { snapshot, view } = seriesFromToday();
  const done = anAction('done', turn('01-09'), noon('01-09'));
  expect(view('01-09', done)).toMatchObject({ lateCount: 0, rows: [{ id: 'A' }, { id: turn('01-09'), ticked: true }] });
  expect(idsOf(viewOf(snapshot, done.at + UNDO_MILLISECONDS, [done])!.rows)).toEqual([turn('01-10')]);
});

test.each([
  ['daily', DAILY, [turn('01-09')]],
  ['counted', SIX_DAYS, ['A', turn('01-07'), turn('01-09')]],
])('ticking a later turn of a %s series leaves the right alerts, and Undo restores all', (_, repeat, left) => {
  const all = ['A', turn('01-07'), turn('01-08'), turn('01-09')];
  const { snapshot } = seriesFromToday(repeat, all);
  const done = tick(turn('01-08'), '01-08');
  const alerted = (...actions) => alertsAfter(snapshot, done.at, actions).flatMap(({ itemIds }) => itemIds);
  expect(alerted(done)).toEqual(left);
  expect(alerted(done, anAction('undo', done.itemId, done.at + 1))).toEqual(all);
});

test('the snapshot less the inbox is what the app shows once it has applied the inbox', async () => {
  const series = fc.record({ repeat: fc.constantFrom(...REPEATS), dueIn: fc.integer({ min: -4, max: 3 }) });
  const tap = fc.record({
    row: fc.nat(5),
    hoursLater: fc.constantFrom(1, 1, 24, 72),
    kind: fc.constantFrom('done', 'done', 'snooze', 'undo'),
  });
  const plays = async (drafts, taps, daysLater) => {
    const phone = await startDevice();
    const items = drafts.map(({ repeat, dueIn }, index) =>
      repeating(anItem({ id: `S${index}`, dueAt: addDays('2027-01-06', dueIn) }), repeat),
    );
    await phone.core.write('app', (writer) => writer.add('item', items));
    const everyTurn = Object.keys(snapshotOf(phone.state()).items).map((id) => anAlert(id, [id], noon('01-19')));
    const snapshot = snapshotOf(phone.state(), { notifications: notificationsOf(phone.state(), everyTurn) });

    const actions = [];
    for (const { row, hoursLater, kind } of taps) {
      const now = (phone.clock.now = Math.min(
        phone.clock.now + hoursLater * HOUR,
        noon('01-16') + (actions.length * HOUR) / 60,
      ));
      const { rows, date } = viewOf(snapshot, now, actions)!;
      const id = rows.filter(({ dueDay }) => dueDay! <= date)[row % 3]?.id;
      if (id) actions.push(anAction(kind === 'undo' ? 'done' : kind, id, now));
      if (id && kind === 'undo') actions.push(anAction('undo', id, now + 1));
    }

    const folder = createMemorySharedFolder();
    actions.forEach((action) => folder.inbox.set(`${action.id}.json`, JSON.stringify(action)));
    phone.clock.now += HOUR + daysLater * 24 * HOUR;
    await phone.core.wake('launch');
    await applyInbox(phone.core, folder);
    const shown = (view) => ({ ...view, brief: null, rows: view.rows.map(({ id, due }) => `${id} ${due}`).sort() });
    expect(shown(viewOf(snapshot, phone.clock.now, actions))).toEqual(
      shown(viewOf(snapshotOf(phone.state()), phone.clock.now)),
    );
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(series, { minLength: 1, maxLength: 3 }),
      fc.array(tap, { maxLength: 8, size: 'max' }),
      fc.nat(2),
      plays,
    ),
    { ...SEEDED, numRuns: 40 },
  );
}, 20_000);
