import type { SnapshotNotifications } from '@/domain/widgets/buildSnapshot';
import type { AlertContent } from '@/domain/widgets/snapshotFormat';
import { snapshotWording, snoozedText } from '@/i18n/wording/widgets';
import { ITEM_CATEGORY, type Alert } from '@/platform/scheduler/types';
import type { CoreState } from '../core/types';
import { wordsIn } from '../core/words';

const contentOf = ({
  id,
  title,
  body,
  category,
  silent,
  timeSensitive,
  data,
}: Omit<Alert, 'fireAt'>): AlertContent => ({
  id,
  title,
  body,
  categoryId: category ?? '',
  silent,
  timeSensitive,
  dataJson: JSON.stringify(data),
});

/** The snapshot's part on notifications, given the alerts that the plan holds. */
export function notificationsOf(state: CoreState, alerts: readonly Alert[]): SnapshotNotifications | undefined {
  if (!state.device.ringEnabled) return undefined;
  const words = wordsIn(state);
  const wording = snapshotWording(words, state.people, state.device.hideInAlerts);
  return {
    pending: alerts.map((alert) => ({
      content: contentOf(alert),
      fireAt: alert.fireAt,
      itemIds: alert.data.itemIds,
      outlastsSnooze: alert.data.remindAt !== undefined,
    })),
    afterSnooze(item) {
      const { title, party } = wording.item(item);
      return ({ due, time, fireAt }) =>
        contentOf({
          id: `snoozed-${item.id}-${fireAt}`,
          title,
          body: snoozedText(words, party, time),
          silent: false,
          // With a time, it is the item's last call.
          timeSensitive: time !== null,
          category: ITEM_CATEGORY,
          data: { kind: 'single', itemIds: [item.id], fireAt, dueAt: due },
        });
    },
  };
}
