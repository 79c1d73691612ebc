import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '@/domain/records/settings';
import type { CorePlatform, CoreState } from './types';

const SETTINGS_KEY = 'device-settings';
// Kept with the secrets, so that restoring the phone's backup onto another phone cannot clone it.
const ID_KEY = 'device-id';

export async function loadThisDevice(platform: CorePlatform): Promise<Pick<CoreState, 'device' | 'deviceId'>> {
  const [settings, storedId] = await Promise.all([
    platform.preferences.get(SETTINGS_KEY),
    platform.secrets.get(ID_KEY),
  ]);
  const deviceId = storedId ?? platform.newId();
  if (!storedId) await platform.secrets.set(ID_KEY, deviceId);
  return {
    deviceId,
    device: { ...DEFAULT_DEVICE_SETTINGS, ...(JSON.parse(settings ?? '{}') as Partial<DeviceSettings>) },
  };
}

export const saveDeviceSettings = ({ preferences }: CorePlatform, device: DeviceSettings): Promise<void> =>
  preferences.set(SETTINGS_KEY, JSON.stringify(device));
