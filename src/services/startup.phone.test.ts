import { onResume } from '@/platform/device';
import { core } from './core/live';
import { startPro } from './pro/live';
import { startFollowers, startFollowing } from './startup';

jest.mock('@/platform/device', () => ({ onResume: jest.fn() }));
jest.mock('./core/live', () => ({ core: { now: () => 0, wake: jest.fn() } }));
jest.mock('./integrations/live', () => ({ startIntegrations() {} }));
jest.mock('./nudges/live', () => ({ startNudges: () => ({}) }));
jest.mock('./capture/live', () => ({ startReceivingShares() {} }));
jest.mock('./pro/live', () => ({ startPro: jest.fn() }));
jest.mock('./reminders/live', () => ({ startReminders() {} }));
jest.mock('./sync/live', () => ({ startSync() {}, keepLookingForChanges() {} }));
jest.mock('./widgets/live', () => ({ startWidgets() {} }));
jest.mock('./history/summaries', () => ({ keepHistorySummarised: jest.fn() }));
jest.useFakeTimers();

test('opening the app again after background work is a launch, but starts nothing twice', async () => {
  startFollowers();
  await startFollowing();
  await startFollowing();
  expect(core.wake.mock.calls).toEqual([['launch'], ['launch']]);
  expect([startPro.mock.calls.length, onResume.mock.calls.length, jest.getTimerCount()]).toEqual([1, 1, 1]);
});
