import { showNotice } from '@/components/feedback/notices';
import { core } from '@/services/core/live';
import { wordsIn } from '@/services/core/words';
import { lock } from '@/services/pro/live';

/** For work outside the locked screens that can hand over, change or use what the lock guards. */
export async function asOwner(work: () => Promise<unknown>): Promise<void> {
  if (await lock.open()) await work();
  else showNotice({ message: wordsIn(core.state.getState()).t('pro.lock.refused') });
}
