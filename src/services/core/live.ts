import { deviceLocale } from '@/platform/device';
import { newId } from '@/platform/random';
import { openSqlite } from '@/platform/sqlite/adapter';
import { preferences } from '@/platform/storage/preferences';
import { secrets } from '@/platform/storage/secrets';
import { createCore } from './createCore';
import type { Core } from './types';

export const core: Core = createCore({
  openSqlite: () => openSqlite('promises.db'),
  preferences,
  secrets,
  newId,
  now: () => Date.now(),
  locale: deviceLocale,
  reportFailure: (error) => console.error(error),
});
