import { createStore, type StoreApi } from 'zustand/vanilla';
import { localValue } from '@/data/database/localValues';
import type { Reminders } from '@/platform/reminders/types';
import { changesDevice, changesRecords } from '../core/news';
import { takingTurns } from '../core/turns';
import type { Core, News } from '../core/types';
import { mirrorMemory, mirrorReminders } from './mirror';

interface RemindersStatus {
  on: boolean;
  trouble: 'noAccess' | 'failed' | null;
}

export interface RemindersSync {
  status: StoreApi<RemindersStatus>;
  /** Asks for access first, and stays off without it. Turning it off leaves the list as it is. */
  turn(on: boolean): Promise<void>;
  /** Never rejects: trouble shows in `status`, and the next change or resume tries again. */
  run(): Promise<void>;
}

const isOn = localValue('reminders-on', false);

export const concernsReminders = (news: News): boolean =>
  news.type === 'wake' || changesRecords(news, 'item', 'person') || changesDevice(news, 'proUnlocked');

export function createRemindersSync(core: Core, reminders: Reminders): RemindersSync {
  const status = createStore<RemindersStatus>(() => ({ on: false, trouble: null }));
  const inTurn = takingTurns();

  async function runOnce(): Promise<RemindersStatus['trouble']> {
    const on = await core.read(isOn.read);
    status.setState({ on });
    if (!on || !core.state.getState().device.proUnlocked) return null;
    if (!(await reminders.hasAccess())) return 'noAccess';
    await mirrorReminders(core, reminders);
    return null;
  }

  const run = (): Promise<void> =>
    inTurn(runOnce).then(
      (trouble) => status.setState({ trouble }),
      () => status.setState({ trouble: 'failed' }),
    );

  return {
    status,
    run,
    async turn(on) {
      if (on && !(await reminders.requestAccess())) return status.setState({ trouble: 'noAccess' });
      await core.write('app', async ({ db }) => {
        await isOn.write(db, on);
        // Turning it on again brings back the reminders that the user deleted.
        if (on) await mirrorMemory.write(db, { ...(await mirrorMemory.read(db)), agreed: [] });
      });
      await run();
    },
  };
}
