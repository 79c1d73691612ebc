import { isInFront } from '@/platform/device';
import { core } from '../core/live';
import { createSyncer, type Syncer } from './syncer';

/** Often enough for an open app to take in a change within a minute. */
const LOOK_EVERY_MS = 25_000;

let syncer: Syncer | undefined;

export const liveSyncer = (): Syncer => (syncer ??= createSyncer(core, () => import('./engine')));

export const startSync = (): void => void liveSyncer();

export const keepLookingForChanges = (): void =>
  void setInterval(() => void (isInFront() && liveSyncer().look()), LOOK_EVERY_MS);
