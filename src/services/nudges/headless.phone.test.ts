import { defineTask } from 'expo-task-manager';
import { createMemoryCalendar } from '@/platform/calendar/memory';
import { createMemoryScheduler } from '@/platform/scheduler/memory';
import { draftOf } from '@/testing/device';
import { core } from '../core/live';
import { captureItem } from '../items/saving';
import './headless';
import { startFollowers } from '../startup';
import { createNudger } from './nudger';
import { createPlanStore } from './planStore';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), BackgroundTaskResult: {} }));
jest.mock('expo-notifications', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('../startup', () => ({ startFollowers: jest.fn() }));
jest.mock('../core/live', () => {
  const { createCore } = jest.requireActual('../core/createCore');
  const { createMemoryPlatform } = jest.requireActual('../core/memory');
  return { core: createCore(createMemoryPlatform(() => Date.now())) };
});

const tasks = Object.fromEntries(defineTask.mock.calls);

test('with no screen, a refresh schedules alerts and Done takes them away', async () => {
  await captureItem(core, draftOf({ dueAt: new Date(Date.now() + 3_600_000).toISOString() }));
  const scheduler = createMemoryScheduler(core.now);
  startFollowers.mockResolvedValue(
    createNudger(core, { scheduler, calendar: createMemoryCalendar() }, createPlanStore()),
  );
  await tasks.refresh();
  const { id, data } = scheduler.pending().find((alert) => alert.data.kind === 'single');

  const request = { identifier: id, content: { dataString: JSON.stringify(data) } };
  await tasks['notification-response']({ data: { actionIdentifier: 'done', notification: { request } } });
  expect([core.state.getState().open, scheduler.pending()]).toEqual([[], []]);
});
