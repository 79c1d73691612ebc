import { findPostponements } from '@/data/ledger/items';
import { at } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { finishItems, reopenItems } from './changes';
import { readItems } from './reading';
import { applyTap } from './alertAndWidgetTaps';

async function withItem() {
  const device = await startDevice();
  const itemId = await device.capture({ dueAt: '2027-01-07' });
  return {
    ...device,
    itemId,
    item: async () => (await readItems(device.core, [itemId]))[0],
    tap: (key, action, time = '2027-01-06T10:00') =>
      applyTap(device.core, { key, action, itemId, at: at(time), origin: 'widget' }),
  };
}

test('the same Snooze three times moves the date once', async () => {
  const { core, itemId, item, tap } = await withItem();
  expect(await Promise.all([1, 2, 3].map(() => tap('a', 'snooze')))).toEqual([true, false, false]);
  expect(await item()).toMatchObject({ dueAt: '2027-01-08', postponeCount: 1 });
  expect(await core.read((db) => findPostponements(db, [itemId]))).toHaveLength(1);
});

test('Done is dated at the tap, and a repeat does not finish a reopened item', async () => {
  const { core, clock, itemId, item, tap } = await withItem();
  clock.now = at('2027-01-10T10:00');
  await tap('a', 'done', '2027-01-07T15:00');
  expect(await item()).toMatchObject({ status: 'done', completedAt: at('2027-01-07T15:00') });
  await core.write('app', (writer) => reopenItems(writer, [itemId]));
  await tap('a', 'done', '2027-01-07T15:00');
  expect((await item()).status).toBe('open');
});

test('Undo reopens what a tap finished, and nothing else', async () => {
  const { core, clock, itemId, item, tap } = await withItem();
  await tap('a', 'done');
  expect(await tap('b', 'undo')).toBe(true);
  clock.now += 1000;
  await core.write('app', (writer) => finishItems(writer, [itemId]));
  expect([await tap('c', 'undo'), await tap('d', 'snooze'), await tap('e', 'done')]).toEqual([false, false, false]);
  expect(await item()).toMatchObject({ status: 'done', dueAt: '2027-01-07' });
});
