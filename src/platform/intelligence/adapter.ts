import { requireOptionalNativeModule } from 'expo';
import type { OnDeviceModel } from './types';

/** Null on Android, whose model comes only with an SDK that reports usage to its maker. */
export const onDeviceModel = requireOptionalNativeModule<OnDeviceModel>('OnDeviceModel');
