import * as Notifications from 'expo-notifications';
import { scheduler } from './adapter';
import { readResponse } from './reading';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const data = { kind: 'single', itemIds: ['a'], fireAt: Date.now() + 60_000 };
const responseWith = (actionIdentifier, content = { data }) => ({
  actionIdentifier,
  notification: { request: { identifier: 'alert', content } },
});

test('a silent alert has no sound, and takes the silent channel', async () => {
  const alert = { id: 'alert', fireAt: data.fireAt, title: 'T', body: 'B', silent: true, category: 'promise', data };
  await scheduler.schedule(alert);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert',
    content: { title: 'T', body: 'B', data, sound: false, interruptionLevel: 'passive', categoryIdentifier: 'promise' },
    trigger: { type: 'date', date: data.fireAt, channelId: 'silent' },
  });
});

test('a time-sensitive alert breaks through Focus', async () => {
  await scheduler.schedule({ id: 'alert', fireAt: data.fireAt, silent: false, timeSensitive: true, data });
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.interruptionLevel).toBe('timeSensitive');
});

test('only Follow up opens the app', async () => {
  await scheduler.prepare({ actions: { done: 'D', snooze: 'S', followUp: 'F' }, channels: {} });
  const [[, buttons]] = Notifications.setNotificationCategoryAsync.mock.calls;
  expect(buttons.filter(({ options }) => options.opensAppToForeground)).toMatchObject([{ buttonTitle: 'F' }]);
});

test('at launch on iOS, an earlier tap opens its item but an earlier Done is left to the inbox', () => {
  const listener = jest.fn();
  for (const action of ['done', 'expo.modules.notifications.actions.DEFAULT']) {
    Notifications.getLastNotificationResponse.mockReturnValue(responseWith(action));
    scheduler.onResponse(listener);
  }
  expect(listener.mock.calls).toEqual([[{ id: 'alert', action: 'open', data }]]);
});

test('the data of a headless response is read from its JSON', () => {
  const response = responseWith('snooze', { dataString: JSON.stringify(data) });
  expect(readResponse(response)).toEqual({ id: 'alert', action: 'snooze', data });
});
