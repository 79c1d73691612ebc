import { idsOf } from '../common/collections';
import { daysFrom, instantAt } from '../time/days';
import { dueBetween, dueBy } from '../time/dueRanges';
import { isWorkingDay } from '../time/workingTime';
import type { Agenda } from './agenda';
import type { PlannedNotification } from './notifications';
import { PLAN_DAYS, type Outlook } from './outlook';
import type { StoredBrief } from './records';

/** The briefs still to come: on a working day with anything late or due, and on a day off with something due. */
export function briefsAhead(agenda: Agenda, { today, settings, timesOf }: Outlook): StoredBrief[] {
  return daysFrom(today, PLAN_DAYS).flatMap((day) => {
    if (!timesOf(day).hasBriefAhead) return [];
    const dueIds = idsOf(dueBetween(agenda.on(day), day, day));
    const hasNews = dueIds.length > 0 || (isWorkingDay(day, settings) && dueBy(agenda.open, day).length > 0);
    return hasNews ? { day, fireAt: instantAt(day, settings.morningBriefAt), dueIds } : [];
  });
}

export const briefNotification = ({ day, fireAt }: StoredBrief, agenda: Agenda): PlannedNotification => ({
  id: `brief-${day}`,
  fireAt,
  kind: 'brief',
  itemIds: idsOf(dueBy(agenda.on(day), day)),
  silent: false,
  nudges: [],
});
