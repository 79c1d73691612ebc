import { usesTwelveHours } from '@/platform/clock/adapter';
import { deviceLocale } from '@/platform/device';
import { newId } from '@/platform/random';
import { preferences } from '@/platform/storage/preferences';
import { secrets } from '@/platform/storage/secrets';
import { databaseFile } from '../recovery/live';
import { createCore } from './createCore';
import type { Core } from './types';

export const core: Core = createCore({
  openSqlite: databaseFile.open,
  preferences,
  secrets,
  newId,
  now: () => Date.now(),
  locale: deviceLocale,
  twelveHours: usesTwelveHours,
  reportFailure: (error) => console.error(error),
});
