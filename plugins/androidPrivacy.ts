import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type Component = { $: Record<string, string> & { 'android:name': string } };

/** expo-notifications brings Firebase for push messages, which the app never uses. With these gone, it never starts. */
const FIREBASE = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.components.ComponentDiscoveryService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

// Lint looks for each class, and the app's own module cannot see these.
const removed = (name: string): Component => ({
  $: { 'android:name': name, 'tools:node': 'remove', 'tools:ignore': 'MissingClass,Instantiatable' },
});

export const withAndroidPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const components = application as object as Partial<Record<string, Component[]>>;
    for (const [kind, names] of Object.entries(FIREBASE)) {
      const others = components[kind]?.filter(({ $ }) => !names.includes($['android:name'])) ?? [];
      components[kind] = [...others, ...names.map(removed)];
    }
    // Scan reads in a web view, which would otherwise report its use to Google.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    return mod;
  });
