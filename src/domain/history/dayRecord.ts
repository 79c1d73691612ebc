import { endOfDay, startOfDay, type Day } from '../time/days';
import { dueDay, type Due } from '../time/due';
import type { Item } from '../records/types';
import type { Ring } from '../today/rings';
import { standingAt, type Change, type Trail } from './trail';

/** A promise's part in a day, with the date that it had at the day's end. */
export interface Entry extends Pick<Trail, 'id' | 'item'> {
  dueAt: Due | null;
}

/** A day as it ended. For today it is the day so far, and `missed` is still open. */
export interface DayRecord {
  day: Day;
  kept: Entry[];
  missed: Entry[];
  /** Late or due that day, and put off during it. */
  moved: Entry[];
}

const isDueBy = (dueAt: Due | null, day: Day): boolean => dueAt !== null && dueDay(dueAt) <= day;

/** `trails` reach back to the start of the day. */
export function dayRecordOf(trails: readonly Trail[], day: Day): DayRecord {
  const [start, end] = [startOfDay(day), endOfDay(day)];
  const record: DayRecord = { day, kept: [], missed: [], moved: [] };
  const leftTheDay = ({ at, dueAt }: Change): boolean => at >= start && at <= end && isDueBy(dueAt, day);
  for (const trail of trails) {
    const standing = standingAt(trail, end);
    if (!standing || standing.status === 'cancelled') continue;
    const { dueAt, status } = standing;
    const entry = { id: trail.id, item: trail.item, dueAt };
    if (dueAt && dueDay(dueAt) === day) record[status === 'done' ? 'kept' : 'missed'].push(entry);
    else if (status === 'open' && trail.changes.some(leftTheDay) && !isDueBy(dueAt, day)) record.moved.push(entry);
  }
  return record;
}

export const ringOfDay = ({ kept, missed }: DayRecord): Ring => ({
  done: kept.length,
  total: kept.length + missed.length,
});

/** The open items that today's `changes` took off today, and that have not come back. */
export function movedOff(open: readonly Item[], changes: readonly Change[], today: Day): Item[] {
  const ids = new Set(changes.filter(({ dueAt }) => isDueBy(dueAt, today)).map(({ itemId }) => itemId));
  return ids.size ? open.filter(({ id, dueAt }) => ids.has(id) && !isDueBy(dueAt, today)) : [];
}
