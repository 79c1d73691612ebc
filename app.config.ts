// Lets this file and the plugins import the project's TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withAndroidAlerts } from './plugins/androidAlerts';
import { withAndroidBackup } from './plugins/androidBackup';
import { withAndroidPermissions } from './plugins/androidPermissions';
import { withAndroidPrivacy } from './plugins/androidPrivacy';
import { withAndroidShortcuts } from './plugins/androidShortcuts';
import { androidWidgets } from './plugins/androidWidgets';
import { APP_ID, ICLOUD_CONTAINER, SCHEME } from './plugins/identifiers';
import { withIosApp } from './plugins/iosApp';
import { APP_PRIVACY } from './plugins/iosPrivacy';
import { withShareExtension } from './plugins/iosShareExtension';
import { withSrgbWidgetColors } from './plugins/iosWidgetColors';
import { SYSTEM_TEXT } from './plugins/systemText';
import { APP_GROUP } from './src/domain/widgets/snapshotFormat';
import { DARK, LIGHT } from './src/theme/colors';

const { CFBundleDisplayName: name, ...permissionReasons } = SYSTEM_TEXT.en.ios;

// The iOS widgets' plugin warns of a missing Apple team, which a browser does not need.
const forWeb = process.argv.includes('--web') || process.argv.includes('web');

const config: ExpoConfig = {
  name,
  slug: 'promises',
  scheme: SCHEME,
  version: '2.0.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: SYSTEM_TEXT,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '2',
    appleTeamId: process.env.APPLE_TEAM_ID,
    // Buttons in widgets need iOS 17.
    deploymentTarget: '17.0',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissionReasons, CFBundleAllowMixedLocalizations: true },
    entitlements: {
      'com.apple.security.application-groups': [APP_GROUP],
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER],
      'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER],
    },
    privacyManifests: APP_PRIVACY,
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: LIGHT.accent,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: {
    reactCompiler: true,
    // Siri finds only intents that are compiled into the app's own target.
    inlineModules: { watchedDirectories: ['targets/app'] },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: LIGHT.page,
        dark: { backgroundColor: DARK.page },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: Object.keys(SYSTEM_TEXT) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT.accent }],
    'expo-background-task',
    'expo-speech-recognition',
    [
      'expo-sharing',
      {
        ios: { enabled: true, appGroupId: APP_GROUP, extensionBundleIdentifier: `${APP_ID}.share` },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    '@config-plugins/react-native-pdf',
    ...(forWeb ? [] : ['@bacons/apple-targets']),
    ['react-native-android-widget', androidWidgets],
  ],
};

// Mods run in reverse order, so these have the last word on what the libraries' plugins add.
const OWN_PLUGINS = [
  withIosApp,
  withShareExtension,
  withSrgbWidgetColors,
  withAndroidPermissions,
  withAndroidPrivacy,
  withAndroidAlerts,
  withAndroidBackup,
  withAndroidShortcuts,
];

export default OWN_PLUGINS.reduce((changed, plugin) => plugin(changed), config);
