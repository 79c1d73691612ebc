import { findPostponements } from '@/data/ledger/items';
import { startDevice } from '@/testing/device';
import { writeUndoably } from '../core/undo';
import { cancelItems, deleteItems, finishItems, moveItems, reopenItems, snoozeItems } from './changes';
import { readItems } from './reading';

async function startWithItem(dueAt = '2027-01-07') {
  const device = await startDevice();
  const id = await device.capture({ dueAt });
  const { core } = device;
  return {
    change: (step, ...more) => writeUndoably(core, (writer) => step(writer, [id], ...more)),
    async stored() {
      const [{ updatedAt, ...item } = {}] = await readItems(core, [id]);
      return {
        item,
        moves: (await core.read((db) => findPostponements(db, [id]))).map(({ fromDueAt, toDueAt }) => [
          fromDueAt,
          toDueAt,
        ]),
      };
    },
  };
}

test.each([
  ['2027-01-07', '2027-01-14', 1],
  ['2027-01-07', '2027-01-06', 0],
  ['2027-01-07', null, 0],
  [null, '2027-01-14', 0],
])('a move from %s to %s makes %i postponements', async (from, dueAt, postponeCount) => {
  const { change, stored } = await startWithItem(from);
  await change(moveItems, { to: () => dueAt });
  expect(await stored()).toMatchObject({ item: { dueAt, postponeCount }, moves: postponeCount ? [[from, dueAt]] : [] });
});

test.each([finishItems, cancelItems, snoozeItems, deleteItems])('Undo of %p leaves all as it was', async (step) => {
  const { change, stored } = await startWithItem();
  await change(snoozeItems);
  const before = await stored();
  const undo = await change(step);
  expect(await stored()).not.toEqual(before);
  await undo();
  expect(await stored()).toEqual(before);
});

test.each([finishItems, cancelItems, deleteItems])('after %p, Done and Snooze change nothing', async (step) => {
  const { change } = await startWithItem();
  await change(step);
  expect([await change(finishItems), await change(snoozeItems)]).toEqual([null, null]);
});

test.each([finishItems, cancelItems])('an item closed by %p can be reopened', async (step) => {
  const { change, stored } = await startWithItem();
  const before = await stored();
  await change(step);
  await change(reopenItems);
  expect(await stored()).toEqual(before);
});
