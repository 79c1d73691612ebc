import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { removeComponents } from './androidComponents';

/** `modules/alert-receiver` takes its place. Left in, it would hear of a boot too, and drop the alerts that were missed. */
const LIBRARY_RECEIVER = 'expo.modules.notifications.service.NotificationsService';

export const withAndroidAlerts: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    removeComponents(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults), 'receiver', [LIBRARY_RECEIVER]);
    return mod;
  });
