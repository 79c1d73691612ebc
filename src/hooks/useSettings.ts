import type { DeviceSettings, Settings } from '@/domain/records/settings';
import { core } from '@/services/core/live';
import { changeSettings } from '@/services/settings';
import { attempt } from './useAttempt';
import { useCore } from './useCore';

type Editable<T> = [current: T, change: (changed: Partial<T>) => Promise<boolean>];

export const useSettings = (): Editable<Settings> => [
  useCore(({ settings }) => settings),
  (changed) => attempt(() => changeSettings(core, changed)),
];

export const useDeviceSettings = (): Editable<DeviceSettings> => [
  useCore(({ device }) => device),
  (changed) => attempt(() => core.setDevice(changed)),
];
