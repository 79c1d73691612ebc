import { scheduled } from '@/testing/nativeModules';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { core } from '@/services/core/live';
import { at } from '@/testing/clock';

const PATIENTLY = { timeout: 60_000 };

// Outside the test, whose time limit would otherwise include compiling the app.
jest.useFakeTimers({ now: at('2027-01-06T10:00'), advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
const failures = jest.spyOn(console, 'error');
const registered = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');

test('the whole app goes from Welcome to a scheduled alert', async () => {
  const Root = registered.mock.calls.find(([name]) => name === 'main')[1]();

  render(<Root />);
  const sentence = await screen.findByPlaceholderText(/./, {}, PATIENTLY);
  fireEvent.changeText(sentence, "I'll send Sam the file tomorrow at 3pm");
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('tab', { name: 'Ledger', selected: true }, PATIENTLY);

  const lastCall = () => [...scheduled.values()].find(({ trigger }) => trigger.timestamp === at('2027-01-07T14:45'));
  await waitFor(() => expect(lastCall()).toBeDefined(), PATIENTLY);
  expect(JSON.stringify(lastCall().content)).toContain('Send Sam the file');
  expect(lastCall().trigger.channelId).toBe('ringing');
  await act(core.settled);
  expect(failures.mock.calls).toEqual([]);
});
