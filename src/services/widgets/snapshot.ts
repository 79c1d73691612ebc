import { instantAt, type Day } from '@/domain/days';
import { buildSnapshot, type SnapshotSource } from '@/domain/widgets/buildSnapshot';
import type { Snapshot } from '@/domain/widgets/snapshotFormat';
import { viewOf } from '@/domain/widgets/view';
import { snapshotWording } from '@/i18n/wording/widgets';
import type { CoreState } from '../core/types';
import { wordsIn } from '../core/words';

const NEXT_COUNT = 3;

export const snapshotOf = (state: CoreState, extras: Partial<SnapshotSource> = {}): Snapshot =>
  buildSnapshot(
    { today: state.today, open: state.open, done: state.done, ...extras },
    snapshotWording(wordsIn(state), state.people, state.device.hideInWidgets),
  );

export interface WidgetDay {
  date: Day;
  todayCount: number;
  lateCount: number;
  next: string[];
}

/** What the medium widget will show on each day of the snapshot, if nothing is ticked. */
export function widgetDays(state: CoreState): WidgetDay[] {
  const snapshot = snapshotOf(state);
  return snapshot.days
    .flatMap(({ date }) => viewOf(snapshot, instantAt(date, '12:00')) ?? [])
    .map(({ date, todayCount, lateCount, rows }) => ({
      date,
      todayCount,
      lateCount,
      next: rows.slice(0, NEXT_COUNT).map(({ id }) => id),
    }));
}
