import type { FollowUp, Item } from '../records/types';
import { addDays, daysFrom, type Day } from '../time/days';
import { dueDay, makeDue, onDay, type Due } from '../time/due';
import type { DueMoment } from '../capture/when/resolve';
import { isWorkingDay, type WorkingWeek } from '../time/workingTime';

/** A new date answers a chase, and so does closing the item. */
export const awaitsAnswer = (item: Item, latest: FollowUp | undefined): boolean =>
  item.status === 'open' && item.direction === 'owed_to_me' && latest?.dueAt === item.dueAt;

/** The dates that a chased person is likely to give: today, tomorrow, or a working day that a weekday's name tells. */
export const likelyDues = (dueAt: Due | null, today: Day, week: WorkingWeek): Due[] =>
  daysFrom(today, 7)
    .filter((day) => (day <= addDays(today, 1) || isWorkingDay(day, week)) && day !== (dueAt && dueDay(dueAt)))
    .map((day) => (day === today ? day : onDay(dueAt, day)));

/** A time alone is today's. A day alone keeps the clock time that the promise had. */
export const dueAnswered = (dueAt: Due | null, { day, time }: DueMoment, today: Day): Due =>
  time ? makeDue(day ?? today, time) : onDay(dueAt, day ?? today);
