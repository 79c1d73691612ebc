import { UNDO_MILLISECONDS } from '@/domain/widgets/buildSnapshot';
import { at } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { anItem } from '@/testing/records';
import { DAILY } from '@/testing/repeats';
import { repeating } from '@/testing/widgets';
import { changeSettings } from '../settings';
import { createDrawnWidgets } from './drawnWidgets';

async function phoneShowing(...ids) {
  const phone = await startDevice();
  const sync = (...items) => phone.core.write('sync', (writer) => writer.accept('item', items));
  await sync(...ids.map((id) => anItem({ id, dueAt: '2027-01-06' })));
  const widgets = createDrawnWidgets(phone.core);
  const view = async () => (await widgets.content()).view('both');
  const rows = async () => (await view()).rows.map(({ id, ticked }) => (ticked ? `${id} ticked` : id));
  return { phone, widgets, sync, view, rows };
}

test('a double tap finishes one item, whose row stays briefly', async () => {
  const { phone, widgets, view, rows } = await phoneShowing('A', 'B', 'C');
  const firstTap = widgets.press('done', 'A');
  phone.clock.now += 150;
  await Promise.all([firstTap, widgets.press('done', 'A')]);
  expect(phone.state().done).toMatchObject([{ id: 'A', completedAt: at('2027-01-06T10:00') }]);
  expect(await rows()).toEqual(['A ticked', 'B', 'C']);
  const held = await view();
  expect(held).toMatchObject({ todayCount: 2, rings: { iOwe: { done: 1, total: 3 } } });

  phone.clock.now += UNDO_MILLISECONDS;
  expect(await view()).toEqual({ ...held, rows: held.rows.slice(1) });
});

test('a tap finds its item by id after sync moved the rows', async () => {
  const { widgets, sync, rows } = await phoneShowing('A', 'B', 'C');
  await sync(anItem({ id: 'D', dueAt: '2027-01-05' }));
  await widgets.press('done', 'B');
  expect(await rows()).toEqual(['D', 'A', 'B ticked', 'C']);
});

test("ticking a series' turn for today holds its late row in place too, then shows the next turn", async () => {
  const { phone, widgets, sync, rows } = await phoneShowing('B');
  await sync(repeating(anItem({ id: 'A', dueAt: '2027-01-04' }), DAILY));
  await widgets.press('done', 'A-on-2027-01-06');
  expect(await rows()).toEqual(['A', 'A-on-2027-01-06 ticked', 'B']);
  phone.clock.now += UNDO_MILLISECONDS;
  expect(await rows()).toEqual(['B', 'A-on-2027-01-07']);
});

test('Undo reopens the item, even after the app was killed', async () => {
  const { phone, widgets } = await phoneShowing('A');
  await widgets.press('done', 'A');
  await phone.restart();
  await createDrawnWidgets(phone.core).press('undo', 'A');
  expect(phone.state().open).toMatchObject([{ id: 'A', completedAt: null }]);
});

test('it turns Arabic, and counts an item that sync brings', async () => {
  const { phone, widgets, sync, view } = await phoneShowing('A');
  await changeSettings(phone.core, { uiLanguage: 'ar' });
  await sync(anItem({ dueAt: '2027-01-06' }));
  expect((await widgets.content()).snapshot).toMatchObject({ language: 'ar', rightToLeft: true });
  expect((await view()).todayCount).toBe(2);
});

test('the first update after midnight shows the new day, and says which', async () => {
  const { phone, widgets, view } = await phoneShowing('A');
  phone.clock.now = at('2027-01-07T00:20');
  expect(await view()).toMatchObject({ todayCount: 0, lateCount: 1 });
  expect((await widgets.content()).dateText).toBe('Thu 7 Jan');
});

test('a press that cannot be saved says so, and leaves the row open', async () => {
  const { phone, widgets, rows } = await phoneShowing('A');
  jest.spyOn(phone.core, 'write').mockRejectedValueOnce(new Error('disk full'));
  await widgets.press('done', 'A');
  expect((await widgets.content()).failure).toMatch(/could not be saved/);
  phone.clock.now += UNDO_MILLISECONDS;
  expect((await widgets.content()).failure).toBeUndefined();
  expect(await rows()).toEqual(['A']);
});

test('each widget keeps its own ledger until it is removed', async () => {
  const { widgets } = await phoneShowing();
  await Promise.all([widgets.setScope(1, 'i_owe'), widgets.setScope(2, 'owed_to_me')]);
  await widgets.setScope(1, undefined);
  expect((await widgets.content()).scopes).toEqual({ 2: 'owed_to_me' });
});
