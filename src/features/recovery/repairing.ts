import { attempt } from '@/hooks/useAttempt';
import { restartApp } from '@/platform/display/adapter';
import { databaseFile } from '@/services/recovery/live';

export const repairAndRestart = (): void => void attempt(() => databaseFile.askForRepair().then(restartApp));
