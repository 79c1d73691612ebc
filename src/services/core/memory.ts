import { openMemorySqlite, type MemoryConnection } from '@/platform/sqlite/memory';
import { createMemoryTextStore } from '@/platform/storage/memory';
import type { CorePlatform } from './types';

interface MemoryPlatform extends CorePlatform {
  openSqlite(): Promise<MemoryConnection>;
}

/** Local stand-ins for all that the core needs, for tests and the inspect command. A restart keeps the data. */
export function createMemoryPlatform(now: () => number, name = 'device'): MemoryPlatform {
  const connection = openMemorySqlite();
  let lastId = 0;
  return {
    openSqlite: () => connection,
    preferences: createMemoryTextStore(),
    secrets: createMemoryTextStore(),
    now,
    newId: () => `${name}-${++lastId}`,
    locale: () => 'en-GB',
    twelveHours: () => false,
    reportFailure(error) {
      throw error;
    },
  };
}
