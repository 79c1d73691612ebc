import type { OnDeviceModel } from './types';

export const onDeviceModel: OnDeviceModel | null = null;
