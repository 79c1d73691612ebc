import { createMemorySyncStore } from '@/platform/syncStore/memory';
import { SyncStoreError } from '@/platform/syncStore/types';
import { startDevice } from '@/testing/device';
import { engineOn } from '@/testing/syncing';
import { createSyncer } from './syncer';

const PLACE = { kind: 'webdav', address: 'https://dav.example/', user: 'sam' } as const;

async function setUp() {
  const device = await startDevice();
  const files = new Map();
  const store = createMemorySyncStore(files);
  const loadEngine = jest.fn(engineOn(store));
  return { device, files, store, loadEngine, syncer: createSyncer(device.core, loadEngine) };
}

test('sync is off until asked for, then sends what was already there, and stops when turned off', async () => {
  const { device, files, loadEngine, syncer } = await setUp();
  await device.capture();
  await device.openAt('2027-01-06T11:00');
  expect(loadEngine).not.toHaveBeenCalled();
  await syncer.connect(PLACE, 'secret');
  await syncer.syncNow();
  expect([files.size, syncer.status.getState().lastSyncAt]).toEqual([2, device.clock.now]);
  await syncer.disconnect();
  await device.capture();
  await device.core.settled();
  expect([files.size, await device.core.secrets.get('sync-password')]).toEqual([2, null]);
});

test('trouble pauses sync, and the next change tries again', async () => {
  const { device, files, store, syncer } = await setUp();
  await syncer.connect(PLACE, 'secret');
  await syncer.syncNow();
  jest.spyOn(store, 'write').mockRejectedValueOnce(new SyncStoreError('full'));
  await device.capture();
  await device.core.settled();
  expect(syncer.status.getState().paused).toBe('full');
  await device.capture();
  await device.core.settled();
  expect([syncer.status.getState().paused, files.size]).toEqual([null, 3]);
});

test('a place that refuses leaves sync off and keeps no password', async () => {
  const { device, store, syncer } = await setUp();
  jest.spyOn(store, 'list').mockRejectedValue(new SyncStoreError('refused'));
  await expect(syncer.connect(PLACE, 'wrong')).rejects.toThrow('refused');
  expect([device.state().device.syncEnabled, await device.core.secrets.get('sync-password')]).toEqual([false, null]);
});

test('a screen that asks for the status as the first sync starts does not stop it', async () => {
  const { device, files, loadEngine, syncer } = await setUp();
  await syncer.connect(PLACE, 'secret');
  await syncer.syncNow();
  await device.restart();
  await device.capture();
  const again = createSyncer(device.core, loadEngine);
  const syncing = again.syncNow();
  await Promise.resolve();
  await Promise.all([syncing, again.load()]);
  expect(files.size).toBe(2);
});
