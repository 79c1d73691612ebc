import { launchCameraAsync } from 'expo-image-picker';
import { pickPicture } from './pickPicture';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ base64: 'AAAA' }] }),
}));

test('a refused camera is told and never opened, and a picture can still be chosen', async () => {
  expect(await pickPicture('camera')).toEqual({ outcome: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(await pickPicture('library')).toEqual({ outcome: 'picked', base64: 'AAAA' });
});
