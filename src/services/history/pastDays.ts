import { countDoneBetween, findDoneAround, findMovesSince } from '@/data/ledger/pastDays';
import { addDays, type Day } from '@/domain/time/days';
import type { Move } from '@/domain/today/dayView';
import { reviewOf, type WeekReview } from '@/domain/history/review';
import type { Core } from '../core/types';

export const readMovesSince = (core: Core, day: Day): Promise<Move[]> => core.read((db) => findMovesSince(db, day));

/** How many items were done in each of the weeks that start on `firstDays`. */
export const readClosedCounts = (core: Core, firstDays: readonly Day[]): Promise<number[]> =>
  core.read((db) => Promise.all(firstDays.map((first) => countDoneBetween(db, first, addDays(first, 6)))));

export const readWeekReview = (core: Core, firstDay: Day): Promise<WeekReview> =>
  core.read(async (db) => {
    const { open, today } = core.state.getState();
    return reviewOf(open, await findDoneAround(db, firstDay, addDays(firstDay, 6)), firstDay, today);
  });
