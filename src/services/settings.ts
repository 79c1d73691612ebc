import type { Writer } from '@/data/records/writer';
import type { Unversioned } from '@/domain/records/kinds';
import type { Settings } from '@/domain/records/settings';
import { WEEKDAYS } from '@/domain/time/workingTime';
import type { Core } from './core/types';

export async function putSettings(writer: Writer, changed: Partial<Settings>): Promise<void> {
  await writer.put(
    'setting',
    Object.entries(changed).map(([id, value]) => ({ id, value }) as Unversioned<'setting'>),
  );
}

export const changeSettings = (core: Core, changed: Partial<Settings>): Promise<void> =>
  core.write('app', (writer) => putSettings(writer, changed));

/** Starts from the days as they are when its turn comes, so that quick taps all count. Gives false for the last working day. */
export const toggleWorkingDay = (core: Core, weekday: number): Promise<boolean> =>
  core.write('app', async (writer) => {
    const before = core.state.getState().settings.workingDays;
    const workingDays = WEEKDAYS.filter((day) => before.includes(day) !== (day === weekday));
    if (workingDays.length) await putSettings(writer, { workingDays });
    return workingDays.length > 0;
  });
