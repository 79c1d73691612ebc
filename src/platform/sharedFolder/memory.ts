import type { SharedFolder } from './types';

export interface MemorySharedFolder extends SharedFolder {
  /** Each file's text, by name. */
  inbox: Map<string, string>;
  snapshotJson: string | null;
}

export function createMemorySharedFolder(): MemorySharedFolder {
  const folder: MemorySharedFolder = {
    inbox: new Map(),
    snapshotJson: null,
    readInbox: () => Array.from(folder.inbox, ([name, text]) => ({ name, text })),
    removeFromInbox: (name) => void folder.inbox.delete(name),
    writeSnapshot: async (json) => void (folder.snapshotJson = json),
  };
  return folder;
}
