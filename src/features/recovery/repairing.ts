import { showNotice } from '@/components/feedback/notices';
import { hasUnsavedWork } from '@/components/forms/unsavedWork';
import { attempt } from '@/hooks/useAttempt';
import { restartApp } from '@/platform/display/adapter';
import { core } from '@/services/core/live';
import { wordsIn } from '@/services/core/words';
import { databaseFile } from '@/services/recovery/live';

export const repairAndRestart = (): void => void attempt(() => databaseFile.askForRepair().then(restartApp));

/** A notice and not a sheet, so that the text underneath can still be copied. */
function repairOrAskFirst(): void {
  if (!hasUnsavedWork()) return repairAndRestart();
  const { t } = wordsIn(core.state.getState());
  const action = { label: t('recovery.discardAndRepair'), onPress: repairAndRestart };
  showNotice({ message: t('recovery.unsavedWork'), action, failure: true });
}

export function offerRepair(): void {
  const { t } = wordsIn(core.state.getState());
  const action = { label: t('recovery.repair'), onPress: repairOrAskFirst };
  showNotice({ message: t('recovery.damageMet'), action, failure: true });
}
