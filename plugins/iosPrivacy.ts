import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;

/** Apple's codes for why a target calls the APIs that could also fingerprint a phone. */
const OWN_DEFAULTS = 'CA92.1';
const APP_GROUP_DEFAULTS = '1C8F.1';
const OWN_FILES = 'C617.1';
const PICKED_FILES = '3B52.1';
const ROOM_TO_WRITE = 'E174.1';
const TIMERS = '35F9.1';

const manifestOf = (reasons: Record<string, string[]>): PrivacyManifest => ({
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(reasons).map(([category, codes]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: codes,
  })),
});

/** SQLite and expo-sharing bring no manifest of their own, so their calls are declared here too. */
export const APP_PRIVACY = manifestOf({
  UserDefaults: [OWN_DEFAULTS, APP_GROUP_DEFAULTS],
  FileTimestamp: [OWN_FILES, PICKED_FILES],
  DiskSpace: [ROOM_TO_WRITE],
  SystemBootTime: [TIMERS],
});

export const SHARE_EXTENSION_PRIVACY = manifestOf({ UserDefaults: [APP_GROUP_DEFAULTS], FileTimestamp: [OWN_FILES] });
