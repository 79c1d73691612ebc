import type { SyncStore } from './types';

export const createMemorySyncStore = (files = new Map<string, string>()): SyncStore => ({
  list: async () => [...files.keys()],
  read: async (id) => files.get(id) ?? null,
  write: async (id, record) => void files.set(id, record),
  delete: async (id) => void files.delete(id),
});
