import { useNotices } from '@/components/feedback/notices';
import { attempt, attemptUndoably } from './useAttempt';

jest.mock('@/services/core/live', () => {
  const { DEFAULT_SETTINGS } = jest.requireActual('@/domain/records/settings');
  return { core: { state: { getState: () => ({ settings: DEFAULT_SETTINGS, locale: 'en-GB' }) } } };
});
jest.spyOn(console, 'warn').mockImplementation();

const undo = async () => undefined;
const shown = () => useNotices.getState().current.message;

test('a slow success does not hide a failure that came meanwhile, but the next one does', async () => {
  let finish;
  const slow = attemptUndoably(() => new Promise((resolve) => (finish = resolve)), 'Noted');
  await attempt(() => Promise.reject(new Error()), 'No mail app');
  finish(undo);
  await slow;
  expect(shown()).toBe('No mail app');

  await attemptUndoably(async () => undo, 'Done');
  expect(shown()).toBe('Done');
});
