import { findPostponements } from '@/data/ledger/items';
import { groupLedgers } from '@/domain/ledger/sections';
import { moveTo } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { anItem } from '@/testing/records';
import { createCore } from '../core/createCore';
import { writeUndoably } from '../core/undo';
import { finishItems, snoozeItems } from './changes';
import { readHistoryPage } from './reading';

test('snoozing a late item moves it to tomorrow, and Undo leaves no postponement', async () => {
  const { core, capture, state } = await startDevice();
  const id = await capture({ dueAt: '2027-01-03' });
  const undo = await writeUndoably(core, (writer) => snoozeItems(writer, [id]));
  expect(state().open).toMatchObject([{ dueAt: '2027-01-07', postponeCount: 1 }]);
  expect(await core.read((db) => findPostponements(db, [id]))).toHaveLength(1);
  await undo();
  expect(state().open).toMatchObject([{ dueAt: '2027-01-03', postponeCount: 0 }]);
  expect(await core.read((db) => findPostponements(db, [id]))).toEqual([]);
});

test('a snooze in Cairo lands on the day that has no midnight', async () => {
  moveTo('Africa/Cairo');
  const { core, capture, state } = await startDevice({ time: '2027-04-29T10:00' });
  const id = await capture({ dueAt: '2027-04-29' });
  await core.write('app', (writer) => snoozeItems(writer, [id]));
  expect(state().open[0].dueAt).toBe('2027-04-30');
});

test('a date with no time keeps its day in another zone, and turns late at local midnight', async () => {
  const { capture, state, openAt } = await startDevice();
  await capture({ dueAt: '2027-01-07' });
  const ledger = () => groupLedgers(state().open, state().today, state().settings).i_owe;
  moveTo('Europe/London');
  await openAt('2027-01-07T23:30');
  expect(ledger().today).toHaveLength(1);
  await openAt('2027-01-08T00:00');
  expect(ledger().late).toHaveLength(1);
});

test('5,000 items with long notes all load after a restart', async () => {
  const device = await startDevice();
  const items = Array.from({ length: 5000 }, () => anItem({ note: 'n'.repeat(500) }));
  await device.core.write('import', (writer) => writer.accept('item', items));
  await device.restart();
  expect(device.state().open).toHaveLength(5000);
});

test('a failed read is never taken for an empty ledger', async () => {
  const { platform } = await startDevice();
  const core = createCore({ ...platform, openSqlite: () => Promise.reject(new Error('damaged')) });
  await expect(core.start()).rejects.toThrow('damaged');
  await expect(core.write('app', (writer) => writer.add('item', [anItem()]))).rejects.toThrow('damaged');
});

test('a write that fails half way changes nothing', async () => {
  const device = await startDevice();
  const id = await device.capture();
  const failing = device.core.write('app', async (writer) => {
    await finishItems(writer, [id]);
    throw new Error('full');
  });
  await expect(failing).rejects.toThrow('full');
  await device.restart();
  expect(device.state().open).toHaveLength(1);
});

test('history search ignores Arabic spelling variants, across title and person', async () => {
  const { core, capture } = await startDevice();
  const ids = [await capture({ title: 'إرسال الفاتورة', person: { id: null, name: 'أحمد' } }), await capture()];
  await core.write('app', (writer) => finishItems(writer, ids));
  expect(await readHistoryPage(core, { search: 'احمد فاتوره' })).toMatchObject([{ id: ids[0] }]);
});
