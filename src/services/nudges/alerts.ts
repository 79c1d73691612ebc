import type { Agenda } from '@/domain/nudges/agenda';
import { isReminder, isTimeSensitive } from '@/domain/nudges/records';
import type { Instant } from '@/domain/time/days';
import type { Interval } from '@/domain/nudges/gaps';
import type { PlannedNotification } from '@/domain/nudges/notifications';
import { alertText } from '@/i18n/wording/alerts';
import type { Words } from '@/i18n/words';
import {
  ITEM_CATEGORY,
  type Alert,
  type AlertData,
  type AlertLabels,
  type HeldAlert,
} from '@/platform/scheduler/types';
import type { CoreState } from '../core/types';
import { wordsIn } from '../core/words';

/** What a single alert speaks of. It is outdated once that has changed. */
function subjectOf({ nudges }: PlannedNotification): Pick<AlertData, 'dueAt' | 'remindAt'> {
  const reminder = nudges.find(isReminder);
  return reminder ? { remindAt: reminder.fireAt } : { dueAt: nudges[0]?.dueAt ?? undefined };
}

export function alertsFor(
  notifications: readonly PlannedNotification[],
  agenda: Agenda,
  state: CoreState,
  free: readonly Interval[],
): Alert[] {
  const { people, settings, device } = state;
  const facts = { words: wordsIn(state), agenda, people, week: settings, free, hidden: device.hideInAlerts };

  return notifications.map((notification) => {
    const { id, fireAt, kind, itemIds, silent, nudges } = notification;
    const single = kind === 'single';
    return {
      id,
      fireAt,
      silent,
      timeSensitive: nudges.some(isTimeSensitive),
      ...alertText(notification, facts),
      category: single ? ITEM_CATEGORY : null,
      data: { kind, itemIds, fireAt, ...(single && subjectOf(notification)) },
    };
  });
}

export const testAlert = ({ t }: Words, now: Instant): Alert => ({
  id: 'test',
  fireAt: now,
  silent: false,
  timeSensitive: false,
  title: t('nudges.alert.testTitle'),
  body: t('nudges.alert.testBody'),
  category: null,
  data: { kind: 'test', itemIds: [], fireAt: now },
});

/** Takes the place of an alert whose button could not be saved, with the same buttons for another try. */
export const unsavedAlert = (
  { t }: Words,
  { id, data }: HeldAlert,
  action: 'done' | 'snooze',
  now: Instant,
): Alert => ({
  id,
  fireAt: now,
  silent: false,
  timeSensitive: false,
  title: t(`nudges.alert.unsaved.${action}`),
  body: t('nudges.alert.unsavedBody'),
  category: ITEM_CATEGORY,
  data: { ...data, fireAt: now },
});

export const alertLabels = ({ t }: Words): AlertLabels => ({
  actions: { done: t('item.done'), snooze: t('item.snooze'), followUp: t('item.followUp') },
  channels: { ringing: t('nudges.channels.ringing'), silent: t('nudges.channels.silent') },
});
