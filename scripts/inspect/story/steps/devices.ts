import { z } from 'zod';
import { SETTING_NAMES, settingValue } from '@/domain/backup/recordSchemas';
import type { Settings } from '@/domain/records/settings';
import { MINUTE } from '@/domain/time/days';
import { createMemorySyncStore } from '@/platform/syncStore/memory';
import { importBackup, readBackup } from '@/services/backup/importing';
import { exportBackup } from '@/services/backup/makingBackup';
import { bringBackSafetyCopy, listSafetyCopies } from '@/services/backup/replacing';
import { changeSettings } from '@/services/settings';
import { reconcile } from '@/services/sync/reconciling';
import type { Device, Stage } from '../stage';
import { step } from '../step';

const MOST_ROUNDS = 20;

export async function syncDevice({ folder }: Stage, { core }: Device): Promise<void> {
  await core.wake();
  await reconcile(core, createMemorySyncStore(folder), { whole: true });
  await core.settled();
}

async function syncAll(stage: Stage): Promise<void> {
  const listing = (): string => [...stage.folder.keys()].sort().join();
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const before = listing();
    for (const device of stage.devices.values()) await syncDevice(stage, device);
    if (listing() === before) return;
  }
  throw new Error('the devices never came to rest');
}

const settings = z.object(Object.fromEntries(SETTING_NAMES.map((name) => [name, settingValue(name).optional()])));

const importing = { backup: z.string(), mode: z.enum(['merge', 'replace']), bringBack: z.boolean().optional() };

export const deviceSteps = {
  open: step({}, ({ core }) => core.wake('resume')),
  clock: step({ minutesAhead: z.number() }, ({ core, device }, { minutesAhead }) => {
    device.clock.error = minutesAhead * MINUTE;
    return core.wake('resume');
  }),
  sync: step({}, ({ stage, device, anyDevice }) => (anyDevice ? syncAll(stage) : syncDevice(stage, device))),
  settings: step({ set: settings }, ({ core }, { set }) => {
    const { workStart, workEnd } = { ...core.state.getState().settings, ...(set as Partial<Settings>) };
    if (workStart >= workEnd) throw new Error('work must end after it starts');
    return changeSettings(core, set);
  }),
  export: step({ as: z.string() }, async ({ stage, core }, given) => {
    stage.backups.set(given.as, new TextDecoder().decode(await exportBackup(core)));
  }),
  import: step(importing, ({ stage, core }, { backup, mode, bringBack }) => {
    const text = stage.backups.get(backup);
    if (text === undefined) throw new Error(`no backup was exported as "${backup}"`);
    return importBackup(core, readBackup(text), mode, { bringBack });
  }),
  safetyCopy: step({}, async ({ core }) => {
    const [latest] = await listSafetyCopies(core);
    if (!latest) throw new Error('there is no safety copy');
    return bringBackSafetyCopy(core, latest.id);
  }),
};
