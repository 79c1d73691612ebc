import { clockTimeOf, dayOf, endOfDay, instantAt, isoTextOf, type ClockTime, type Day, type Instant } from './days';

/** Either a calendar date, which is that day in every zone, or an ISO instant in UTC. */
export type Due = string;

export const hasTime = (due: Due): boolean => due.length > 'YYYY-MM-DD'.length;

export const makeDue = (day: Day, time: ClockTime | null): Due => (time ? isoTextOf(instantAt(day, time)) : day);

export const dueDay = (due: Due): Day => (hasTime(due) ? dayOf(Date.parse(due)) : due);

export const dueTime = (due: Due): ClockTime | null => (hasTime(due) ? clockTimeOf(Date.parse(due)) : null);

/** The due time, or else the end of the due day. */
export const deadlineOf = (due: Due): Instant => (hasTime(due) ? Date.parse(due) : endOfDay(due));

/** The same clock time, if any, on another day. */
export const onDay = (due: Due | null, day: Day): Due => makeDue(day, due && dueTime(due));
