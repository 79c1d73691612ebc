import { defineTask } from 'expo-task-manager';
import { workInBackground } from '@/platform/background/adapter';
import { createMemoryCalendar } from '@/platform/calendar/memory';
import { createMemoryScheduler } from '@/platform/scheduler/memory';
import { captureItem, draftOf } from '@/testing/device';
import { core } from '../core/live';
import { backgroundWork } from './backgroundWork';
import { startNudges } from './live';
import { createNudger } from './nudger';
import { createPlanStore } from './planStore';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), BackgroundTaskResult: {} }));
jest.mock('../startup', () => ({ startFollowers: jest.fn() }));
jest.mock('./live', () => ({ startNudges: jest.fn() }));
jest.mock('../core/live', () => {
  const { createCore } = jest.requireActual('../core/createCore');
  const { createMemoryPlatform } = jest.requireActual('../core/memory');
  return { core: createCore(createMemoryPlatform(() => Date.now())) };
});

test('with no screen, a refresh schedules alerts and Done takes them away', async () => {
  await workInBackground(backgroundWork);
  const tasks = Object.fromEntries(defineTask.mock.calls);
  await captureItem(core, draftOf({ dueAt: new Date(Date.now() + 3_600_000).toISOString() }));
  const scheduler = createMemoryScheduler(core.now);
  startNudges.mockReturnValue(createNudger(core, { scheduler, calendar: createMemoryCalendar() }, createPlanStore()));
  await tasks.refresh();
  const { id, data } = scheduler.pending().find((alert) => alert.data.kind === 'single');

  const request = { identifier: id, content: { dataString: JSON.stringify(data) } };
  await tasks['notification-response']({ data: { actionIdentifier: 'done', notification: { request } } });
  expect([core.state.getState().open, scheduler.pending()]).toEqual([[], []]);
});
