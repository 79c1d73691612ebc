import { requireOptionalNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { permissionIn } from '../permission';
import { actsInBackground, readRequest, readResponse } from './reading';
import { ALERT_ACTIONS, ITEM_CATEGORY, type AlertLabels, type Scheduler } from './types';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;
const onAndroid = Platform.OS === 'android';

interface ExactAlarms {
  areAllowed(): boolean;
  openSettings(): Promise<void>;
}

/** Null on iOS, where every alert is exact. */
const exactAlarms = requireOptionalNativeModule<ExactAlarms>('ExactAlarms');

async function createChannels({ ringing, silent }: AlertLabels['channels']): Promise<void> {
  await Notifications.setNotificationChannelAsync('ringing', {
    name: ringing,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync('silent', { name: silent, importance: AndroidImportance.LOW });
}

// Without a handler, alerts that come while the app is open are dropped.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const rings = Boolean(request.content.sound);
    return { shouldShowBanner: rings, shouldPlaySound: rings, shouldShowList: true, shouldSetBadge: false };
  },
});

export const scheduler: Scheduler = {
  async prepare({ actions, channels }) {
    if (onAndroid) await createChannels(channels);
    await Notifications.setNotificationCategoryAsync(
      ITEM_CATEGORY,
      ALERT_ACTIONS.map((action) => ({
        identifier: action,
        buttonTitle: actions[action],
        options: { opensAppToForeground: !actsInBackground({ action }) },
      })),
    );
  },

  access: async () => ({
    permission: permissionIn(await Notifications.getPermissionsAsync()),
    exact: exactAlarms?.areAllowed() ?? true,
    muted:
      onAndroid && (await Notifications.getNotificationChannelAsync('ringing'))?.importance === AndroidImportance.NONE,
  }),

  requestPermission: async () => void (await Notifications.requestPermissionsAsync()),

  async openSettings(page) {
    if (page === 'exactAlarms') await exactAlarms?.openSettings();
    else await Linking.openSettings();
  },

  async schedule({ id, fireAt, title, body, silent, timeSensitive, category, data }) {
    // iOS counts down in whole seconds, and refuses a countdown of none.
    const date = Math.max(fireAt, Date.now() + 2000);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { ...data },
        sound: !silent,
        interruptionLevel: silent ? 'passive' : timeSensitive ? 'timeSensitive' : 'active',
        ...(category && { categoryIdentifier: category }),
      },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: silent ? 'silent' : 'ringing' },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(readRequest),
  listDelivered: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => readRequest(request)),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  onResponse(listener) {
    const last = Notifications.getLastNotificationResponse();
    const earlier = last && readResponse(last);
    Notifications.clearLastNotificationResponse();
    // On iOS an earlier Done or Snooze waits in the inbox, which also knows when it was tapped.
    if (earlier && (onAndroid || !actsInBackground(earlier))) listener(earlier);
    Notifications.addNotificationResponseReceivedListener((response) => {
      Notifications.clearLastNotificationResponse();
      listener(readResponse(response));
    });
  },
};
