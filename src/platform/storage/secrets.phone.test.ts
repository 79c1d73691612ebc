import { setItemAsync } from 'expo-secure-store';
import { secrets } from './secrets';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device', setItemAsync: jest.fn() }));

test("a secret is bound to this device, so the system's backup cannot carry it to another", async () => {
  await secrets.set('device-id', 'a');
  expect(setItemAsync).toHaveBeenCalledWith('device-id', 'a', { keychainAccessible: 'this device' });
});
