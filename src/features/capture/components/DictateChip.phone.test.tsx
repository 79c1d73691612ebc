import { act, fireEvent, render, screen } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { useNotices } from '@/components/feedback/notices';
import { speech } from '@/platform/speech/adapter';
import { DictateChip } from './DictateChip';

jest.mock('@/platform/speech/adapter', () => ({
  speech: jest.requireActual('@/platform/speech/memory').createMemorySpeech(),
}));
jest.mock('@/platform/shares/adapter', () => ({ incomingShares: null }));
jest.mock('@/services/core/live', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button, { nativeEvent: {} }));
};

test('it asks before audio leaves the device, passes on the words, and stops when Capture closes', async () => {
  Object.assign(speech, { where: 'server', permitted: true });
  const onText = jest.fn();
  render(<DictateChip onText={onText} />);
  await press('Dictate');
  expect(speech.listener).toBeNull();
  await press('Allow and dictate');
  expect(screen.getByRole('button', { name: 'Stop listening' })).toBeTruthy();
  speech.listener.onText('I will call Sam');
  expect(onText).toHaveBeenCalledWith('I will call Sam', '');
  screen.unmount();
  expect(speech.listener).toBeNull();
});

test('a refused microphone gets a message', async () => {
  Object.assign(speech, { where: 'device', permitted: false });
  render(<DictateChip onText={jest.fn()} />);
  await press('Dictate');
  expect(useNotices.getState().current.message).toMatch(/needs the microphone/);
});
