import { byId } from '@/domain/common/collections';
import type { Instant } from '@/domain/time/days';
import type { Interval } from '@/domain/nudges/gaps';
import type { PlannedNotification } from '@/domain/nudges/notifications';
import { alertText } from '@/i18n/wording/nudges';
import type { Words } from '@/i18n/words';
import { ITEM_CATEGORY, type Alert, type AlertLabels } from '@/platform/scheduler/types';
import type { CoreState } from '../core/types';
import { wordsIn } from '../core/words';

export function alertsFor(
  notifications: readonly PlannedNotification[],
  state: CoreState,
  free: readonly Interval[],
): Alert[] {
  const { open, people, device } = state;
  const facts = { words: wordsIn(state), open, items: byId(open), people, free, hidden: device.hideInAlerts };

  return notifications.map((notification) => {
    const { id, fireAt, kind, itemIds, silent, nudges } = notification;
    const single = kind === 'single';
    return {
      id,
      fireAt,
      silent,
      ...alertText(notification, facts),
      category: single ? ITEM_CATEGORY : null,
      data: { kind, itemIds, fireAt, ...(single && { dueAt: nudges[0]?.dueAt }) },
    };
  });
}

export const testAlert = ({ t }: Words, now: Instant): Alert => ({
  id: 'test',
  fireAt: now,
  silent: false,
  title: t('nudges.alert.testTitle'),
  body: t('nudges.alert.testBody'),
  category: null,
  data: { kind: 'test', itemIds: [], fireAt: now },
});

export const alertLabels = ({ t }: Words): AlertLabels => ({
  actions: { done: t('item.done'), snooze: t('item.snooze'), followUp: t('item.followUp') },
  channels: { ringing: t('nudges.channels.ringing'), silent: t('nudges.channels.silent') },
});
