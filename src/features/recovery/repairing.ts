import { showNotice } from '@/components/feedback/notices';
import { attempt } from '@/hooks/useAttempt';
import { restartApp } from '@/platform/display/adapter';
import { core } from '@/services/core/live';
import { wordsIn } from '@/services/core/words';
import { databaseFile } from '@/services/recovery/live';

export const repairAndRestart = (): void => void attempt(() => databaseFile.askForRepair().then(restartApp));

export function offerRepair(): void {
  const { t } = wordsIn(core.state.getState());
  const action = { label: t('recovery.repair'), onPress: repairAndRestart };
  showNotice({ message: t('recovery.damageMet'), action, failure: true });
}
