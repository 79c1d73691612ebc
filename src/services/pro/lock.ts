import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE } from '@/domain/time/days';
import type { OwnerCheck } from '@/platform/lock/types';
import type { Core } from '../core/types';
import { wordsIn } from '../core/words';

/** Long enough to pick a file or share a note without being asked again. */
const GRACE_MS = MINUTE;

export interface Lock {
  state: StoreApi<{ passed: boolean }>;
  /** Asks the phone who is holding it, if the lock is on and shut. Gives whether the way is clear. */
  open(): Promise<boolean>;
  /** Switching it either way takes the owner. */
  setEnabled(enabled: boolean): Promise<'changed' | 'refused' | 'notSetUp'>;
  returnedAfter(awayMs: number): void;
}

export function createLock(core: Core, check: OwnerCheck): Lock {
  const state = createStore(() => ({ passed: false }));

  async function ask(): Promise<boolean> {
    // Removing the phone's passcode takes that passcode, and must not shut the owner out of their notes.
    const passed =
      !(await check.isSetUp()) || (await check.passes(wordsIn(core.state.getState()).t('pro.lock.prompt')));
    if (passed) state.setState({ passed });
    return passed;
  }

  return {
    state,
    open: async () => !core.state.getState().device.proLockEnabled || state.getState().passed || ask(),
    async setEnabled(proLockEnabled) {
      if (proLockEnabled && !(await check.isSetUp())) return 'notSetUp';
      if (!(await ask())) return 'refused';
      await core.setDevice({ proLockEnabled });
      // Whoever turns it on may be about to hand the phone over.
      state.setState({ passed: false });
      return 'changed';
    },
    returnedAfter(awayMs) {
      // A negative time means that the clock was put back.
      if (awayMs > GRACE_MS || awayMs < 0) state.setState({ passed: false });
    },
  };
}
