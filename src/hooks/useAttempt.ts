import { useRef, useState } from 'react';
import { showNotice, useNotices } from '@/components/feedback/notices';
import { storageTroubleIn } from '@/platform/sqlite/errors';
import { core } from '@/services/core/live';
import type { Undo } from '@/services/core/types';
import { wordsIn } from '@/services/core/words';
import { BUSY_AFTER_MS } from '@/theme/metrics';

/** Runs a change, and tells the user if it fails. Resolves to whether it worked. */
export async function attempt(change: () => Promise<unknown>, failureMessage?: string): Promise<boolean> {
  try {
    await change();
    return true;
  } catch (error) {
    console.warn(error);
    const { t } = wordsIn(core.state.getState());
    const trouble = storageTroubleIn(error);
    const message = trouble === 'full' ? t('recovery.full') : (failureMessage ?? t('common.saveFailed'));
    // Damage has a notice of its own already, which offers a repair.
    if (trouble !== 'damaged') showNotice({ message, failure: true });
    return false;
  }
}

/** The same, and then offers Undo beside `message`, which may be worded once the change is made. */
export const attemptUndoably = (
  change: () => Promise<Undo | null>,
  message: string | (() => string),
): Promise<boolean> =>
  attempt(async () => {
    const before = useNotices.getState().current;
    const undo = await change();
    const { current } = useNotices.getState();
    // Something else failed while this was being saved, and the user has yet to read that.
    if (current?.failure && current !== before) return;
    const label = wordsIn(core.state.getState()).t('common.undo');
    if (undo)
      showNotice({
        message: typeof message === 'string' ? message : message(),
        action: { label, onPress: () => void attempt(undo) },
      });
  });

/** `attempt` for a button: a second tap is ignored while the first is still running. */
export function useAttempt(): { busy: boolean; run: typeof attempt } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run: typeof attempt = async (change, failureMessage) => {
    if (running.current) return false;
    running.current = true;
    const slow = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    const worked = await attempt(change, failureMessage);
    clearTimeout(slow);
    running.current = false;
    setBusy(false);
    return worked;
  };
  return { busy, run };
}
