import { selectRecords } from '@/data/records/storage';
import { KINDS_IN_ORDER } from '@/domain/records/kindTable';
import { createMemorySyncStore } from '@/platform/syncStore/memory';
import type { SyncStore } from '@/platform/syncStore/types';
import type { Core } from '@/services/core/types';
import { exportBackup } from '@/services/backup/makingBackup';
import { reconcile } from '@/services/sync/reconciling';
import { startDevice } from './device';

export const exportedText = async (core: Core) => new TextDecoder().decode(await exportBackup(core));

export const stored = async (core: Core, kind) =>
  (await core.read((db) => selectRecords(db, kind))).sort((a, b) => (a.id < b.id ? -1 : 1));

export const everything = async (core: Core) =>
  Object.fromEntries(await Promise.all(KINDS_IN_ORDER.map(async (kind) => [kind, await stored(core, kind)])));

export const engineOn = (store: SyncStore) => async () => ({ openStore: () => store, reconcile });

/** Devices that share one folder, and sync only when told to. */
export async function startHousehold(names = ['phone', 'tablet'], files = new Map<string, string>()) {
  const store = createMemorySyncStore(files);
  const devices = await Promise.all(
    names.map(async (name) => {
      const device = await startDevice({ name });
      await device.core.setDevice({ syncEnabled: true });
      return Object.assign(device, {
        /** Compares everything, and gives the files that could not be read. */
        sync: async (through = store) => (await reconcile(device.core, through, { whole: true })).unreadable,
        look: (through = store) => reconcile(device.core, through),
        all: (kind) => stored(device.core, kind),
        change: (work) => device.core.write('app', work),
      });
    }),
  );
  async function syncAll() {
    for (let round = 0; round < 3; round++) for (const device of devices) await device.sync();
  }
  return { files, store, devices, syncAll };
}
