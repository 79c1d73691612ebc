import { parseArgs } from 'node:util';
import { createMemoryCalendar } from '@/platform/calendar/memory';
import { createMemoryScheduler } from '@/platform/scheduler/memory';
import { importBackup, readBackup } from '@/services/backup/importing';
import { createCore } from '@/services/core/createCore';
import { createMemoryPlatform } from '@/services/core/memory';
import { createNudger } from '@/services/nudges/nudger';
import { createPlanStore } from '@/services/nudges/planStore';
import { readBusyFile } from './busyFile';
import { dayReport } from './dayReport';
import { readFile } from './files';
import { readWallTime } from './wallTime';

const OPTIONS = {
  now: { type: 'string', multiple: true },
  busy: { type: 'string' },
  ring: { type: 'string', default: 'on' },
} as const;

/** Imports a backup into an empty app, opens it at each `--now` in turn, and gives its state after the last. */
export async function inspectDay(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [backupPath] = positionals;
  if (!backupPath || positionals.length > 1) throw new Error(`day takes one backup file, not ${positionals.length}`);
  if (values.ring !== 'on' && values.ring !== 'off') throw new Error(`--ring must be on or off, not "${values.ring}"`);
  const times = (values.now ?? []).map((time) => readWallTime(time, '--now'));
  if (times[0] === undefined) throw new Error('day needs --now, with a time such as 2027-01-06T10:00');
  const events = values.busy === undefined ? undefined : readFile(values.busy, readBusyFile);
  const backup = readFile(backupPath, readBackup);

  let now = times[0];
  const core = createCore(createMemoryPlatform(() => now));
  await core.setDevice({ ringEnabled: values.ring === 'on' });
  await importBackup(core, backup, 'merge');

  const scheduler = createMemoryScheduler(core.now);
  const plan = createPlanStore();
  createNudger(core, { scheduler, calendar: createMemoryCalendar(events) }, plan);
  for (now of times) {
    await core.wake('launch');
    await core.settled();
  }
  return dayReport(core, plan.getState(), scheduler.pending());
}

export async function run(args: string[]): Promise<void> {
  process.stdout.write(`${JSON.stringify(await inspectDay(args))}\n`);
}
