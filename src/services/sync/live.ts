import { core } from '../core/live';
import { createSyncer, type Syncer } from './syncer';

let syncer: Syncer | undefined;

export const liveSyncer = (): Syncer => (syncer ??= createSyncer(core, () => import('./engine')));

export const startSync = (): void => void liveSyncer();
