import type { NotificationRequest, NotificationResponse } from 'expo-notifications';
import { ALERT_ACTIONS, type AlertData, type AlertResponse, type HeldAlert } from './types';

/** Android adds a summary of its own over a pile of alerts. It carries no data of ours. */
const NOT_OURS: AlertData = { kind: 'test', itemIds: [], fireAt: 0 };

export function readRequest({ identifier, content }: NotificationRequest): HeldAlert {
  // A headless task is handed the data as Android stores it, still in JSON.
  const data = content.data ?? JSON.parse((content as { dataString?: string }).dataString ?? '{}');
  return { id: identifier, data: { ...NOT_OURS, ...data } };
}

export const readResponse = ({ actionIdentifier, notification }: NotificationResponse): AlertResponse => ({
  ...readRequest(notification.request),
  action: ALERT_ACTIONS.find((action) => action === actionIdentifier) ?? 'open',
});

/** Done and Snooze act without opening the app. */
export const actsInBackground = ({ action }: Pick<AlertResponse, 'action'>): boolean =>
  action === 'done' || action === 'snooze';
