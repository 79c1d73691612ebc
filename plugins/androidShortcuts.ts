import { AndroidConfig, withAndroidManifest, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import { ANDROID_NAMESPACE, withAndroidXml } from './androidXml';
import { APP_ID, SCHEME } from './identifiers';
import { SYSTEM_TEXT } from './systemText';

/** Each is labelled by the string of the same name. */
const SHORTCUT_PATHS = {
  shortcut_add: 'capture?source=assistant',
  shortcut_today: 'today',
  shortcut_owed: 'ledger?direction=owed_to_me',
} satisfies Partial<typeof SYSTEM_TEXT.en.android>;

const META_DATA = { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' };

const shortcut = Object.entries(SHORTCUT_PATHS).map(([name, path]) => ({
  $: {
    'android:shortcutId': name,
    'android:icon': '@mipmap/ic_launcher',
    'android:shortcutShortLabel': `@string/${name}`,
  },
  intent: {
    $: {
      'android:action': 'android.intent.action.VIEW',
      'android:data': `${SCHEME}://${path}`,
      'android:targetPackage': APP_ID,
      'android:targetClass': `${APP_ID}.MainActivity`,
    },
  },
}));

export const withAndroidShortcuts: ConfigPlugin = (config) => {
  config = withAndroidXml(config, {
    file: 'xml/shortcuts.xml',
    xml: { shortcuts: { $: ANDROID_NAMESPACE, shortcut } },
  });
  // `locales` writes only the translations, and Android also needs each string in the default language.
  config = withStringsXml(config, (mod) => {
    const strings = Object.entries(SYSTEM_TEXT.en.android).map(([name, text]) => ({ $: { name }, _: text }));
    mod.modResults = AndroidConfig.Strings.setStringItem(strings, mod.modResults);
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), { 'meta-data': [{ $: META_DATA }] });
    return mod;
  });
};
