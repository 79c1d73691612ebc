import * as BackgroundTask from 'expo-background-task';
import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { actsInBackground, readResponse } from '../scheduler/reading';
import type { AlertResponse } from '../scheduler/types';

const REFRESH_TASK = 'refresh';
const RESPONSE_TASK = 'notification-response';
const REFRESH_MINUTES = 60;

export interface BackgroundWork {
  refresh(): Promise<void>;
  /** Android only. On iOS, Swift takes these taps. */
  respond(response: AlertResponse): Promise<void>;
}

/** The system looks for its tasks as soon as the bundle has loaded, so this runs in the entry module. */
export async function workInBackground({ refresh, respond }: BackgroundWork): Promise<void> {
  defineTask(REFRESH_TASK, async () => {
    await refresh();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  defineTask<NotificationTaskPayload>(RESPONSE_TASK, async ({ data }) => {
    const response = 'actionIdentifier' in data && readResponse(data);
    if (response && actsInBackground(response)) await respond(response);
  });
  if (Platform.OS === 'android') await registerTaskAsync(RESPONSE_TASK);
  await BackgroundTask.registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_MINUTES });
}
