import { BULLETIN } from '@/domain/sync/places';
import { SyncStoreError, type SyncStore } from '@/platform/syncStore/types';
import type { Core } from '../core/types';

export interface Progress {
  stage: 'receiving' | 'sending';
  done: number;
  total: number;
}

/** What the steps of one sync share. */
export interface Run {
  core: Core;
  store: SyncStore;
  /** Throws a transfer's failure again, unless the store still answers, so that it was that one file's trouble. */
  blameFile(error: unknown): Promise<void>;
  /** Starts a stage of so many records, and gives a way to count each off. */
  begin(stage: Progress['stage'], total: number): () => void;
}

export function startRun(core: Core, store: SyncStore, onProgress?: (progress: Progress) => void): Run {
  // Transfers that fail together share one question, as each refused password counts against the address.
  let probe: Promise<unknown> | undefined;
  return {
    core,
    store,
    async blameFile(error) {
      if (error instanceof SyncStoreError && error.trouble === 'busy') throw error;
      await (probe ??= store.read(BULLETIN).then(() => (probe = undefined)));
    },
    begin(stage, total) {
      let done = 0;
      return () => onProgress?.({ stage, done: ++done, total });
    },
  };
}
