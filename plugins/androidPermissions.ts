import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const system = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const USED = [
  // Alerts on time, also after a restart.
  ...system('POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'),
  // Background refresh and widget taps, through WorkManager.
  ...system('WAKE_LOCK', 'FOREGROUND_SERVICE', 'ACCESS_NETWORK_STATE'),
  // Free gaps. Nothing is written, but expo-calendar will not read without both.
  ...system('READ_CALENDAR', 'WRITE_CALENDAR'),
  ...system('READ_CONTACTS', 'RECORD_AUDIO', 'CAMERA', 'USE_BIOMETRIC', 'USE_FINGERPRINT'),
  // Only for what the user sets up: sync, AI, the bot and webhooks.
  ...system('INTERNET'),
  'com.android.vending.BILLING',
];

/** Before Android 10, expo-image-picker will not open the camera without it. */
const OLD_CAMERA_STORAGE = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

/** What libraries and their own dependencies declare, and no feature uses. */
const BLOCKED = [
  ...system('WRITE_CONTACTS', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'),
  ...system('ACCESS_WIFI_STATE', 'DOWNLOAD_WITHOUT_NOTIFICATION'),
  // Push messages and install attribution.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications' ShortcutBadger.
  ...system('READ_APP_BADGE'),
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Asking for these permissions would otherwise hide the app from devices that lack the hardware. */
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'microphone'];

/** Replaces whatever other plugins asked for, so this file is the whole list. */
export const withAndroidPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...USED.map((name) => ({ $: { 'android:name': name } })),
      { $: OLD_CAMERA_STORAGE },
      ...BLOCKED.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return mod;
  });
