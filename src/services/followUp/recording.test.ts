import { startDevice } from '@/testing/device';
import { writeUndoably } from '../core/undo';
import { deleteItems, finishItems, reopenItems } from '../items/changes';
import { recordFollowUp } from './recording';

const manner = { tone: 'firm', language: 'en', channel: 'whatsApp' };

async function chasedDevice() {
  const device = await startDevice();
  const id = await device.capture({ direction: 'owed_to_me', dueAt: '2027-01-04' });
  const undo = await recordFollowUp(device.core, [id], manner);
  return { device, id, undo, latest: () => device.state().followUps.get(id) };
}

test('a follow-up survives a restart, and Undo of a later one brings it back', async () => {
  const { device, id, latest } = await chasedDevice();
  const first = latest();
  expect(first).toMatchObject({ ...manner, at: device.clock.now, dueAt: '2027-01-04' });
  await device.restart();
  await device.openAt('2027-01-07T10:00');
  const undo = await recordFollowUp(device.core, [id], { ...manner, channel: 'mail' });
  expect(latest().channel).toBe('mail');
  await undo();
  expect(latest()).toEqual(first);
});

test('copying and then sending is one follow-up', async () => {
  const { device, id, undo, latest } = await chasedDevice();
  await recordFollowUp(device.core, [id], { ...manner, channel: 'copy' });
  await undo();
  expect(latest()).toBeUndefined();
});

test('a reopened item has its follow-up again', async () => {
  const { device, id, latest } = await chasedDevice();
  await device.core.write('app', (writer) => finishItems(writer, [id]));
  await device.restart();
  await device.core.write('app', (writer) => reopenItems(writer, [id]));
  expect(latest()).toMatchObject(manner);
});

test('deleting an item takes its follow-ups, and Undo brings them back', async () => {
  const { device, id, latest } = await chasedDevice();
  const undo = await writeUndoably(device.core, (writer) => deleteItems(writer, [id]));
  expect(await device.core.read((db) => db.values('SELECT id FROM follow_ups'))).toEqual([]);
  await undo();
  expect(latest()).toMatchObject(manner);
});
