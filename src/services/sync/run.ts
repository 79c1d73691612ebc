import type { SyncStore } from '@/platform/syncStore/types';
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
  /** Starts a stage of so many records, and gives a way to count each off. */
  begin(stage: Progress['stage'], total: number): () => void;
}
