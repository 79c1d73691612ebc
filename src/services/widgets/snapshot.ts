import { buildSnapshot, type SnapshotSource } from '@/domain/widgets/buildSnapshot';
import type { Snapshot } from '@/domain/widgets/snapshotFormat';
import { snapshotWording } from '@/i18n/wording/widgets';
import type { CoreState } from '../core/types';
import { wordsIn } from '../core/words';

export const snapshotOf = (state: CoreState, extras: Partial<SnapshotSource> = {}): Snapshot =>
  buildSnapshot(
    { now: state.now, week: state.settings, open: state.open, done: state.done, ...extras },
    snapshotWording(wordsIn(state), state.people, state.device.hideInWidgets),
  );
