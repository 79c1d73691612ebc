import { addDays, dayOf, HOUR, instantAt, type Instant } from '../time/days';
import { hoursOn, type WorkingWeek } from '../time/workingTime';
import { startOfMinute } from './outlook';

// The same times that capture gives these words.
const MORNING = '09:00';
const EVENING = '18:00';
const NIGHT = '20:00';
const NOON = '12:00';

export interface ReminderTime {
  name: 'inAnHour' | 'thisEvening' | 'tomorrowMorning';
  at: Instant;
}

/** The reminders that are one tap away. "This evening" is offered only while it is more than an hour off. */
export function usualReminders(now: Instant, week: WorkingWeek): ReminderTime[] {
  const [today, inAnHour] = [dayOf(now), startOfMinute(now) + HOUR];
  const tomorrow = addDays(today, 1);
  const evening = [EVENING, NIGHT].map((time) => instantAt(today, time)).find((at) => at > inAnHour);
  const { workStart } = hoursOn(tomorrow, week);
  return [
    { name: 'inAnHour', at: inAnHour },
    ...(evening ? [{ name: 'thisEvening', at: evening } as const] : []),
    { name: 'tomorrowMorning', at: instantAt(tomorrow, workStart < NOON ? workStart : MORNING) },
  ];
}
