import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { describe, test } from 'node:test';
import plist from '@expo/plist';
import { APP_GROUP } from '@/domain/widgets/snapshotFormat';
import { projectFiles } from '../sources';
import { ARABIC, assertSameSet, generated, matches } from './generated';

type Catalog = {
  strings: Record<string, { localizations: Record<'en' | 'ar', { stringSet?: { values: string[] } }> }>;
};

const readPlist = (file: string): Record<string, unknown> => ({ ...plist.parse(generated(file)) });
const catalog = (file: string): Catalog['strings'] => (JSON.parse(generated(file)) as Catalog).strings;

const project = generated('ios/Promises.xcodeproj/project.pbxproj');
const info = readPlist('ios/Promises/Info.plist');
const swift = projectFiles('targets/*.swift').map(generated).join('\n');
const GROUP = { 'com.apple.security.application-groups': [APP_GROUP] };

describe('the iOS project', () => {
  test('embeds the widgets and the share extension', () => {
    const ids = ['app.promises.tracker', 'app.promises.tracker.widgets', 'app.promises.tracker.share'];
    assertSameSet(matches(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g), ids);
    assertSameSet(matches(project, /([\w-]+)\.appex in Embed/g), ['PromisesWidgets', 'expo-sharing-extension']);
    assert.equal(readPlist('ios/expo-sharing-extension/Info.plist').CFBundleDisplayName, 'Promises');
  });

  test('compiles the shared Swift and the Siri intents into the app, which also works when launched with no scene', () => {
    const shared = projectFiles('targets/widgets/_shared').map((file) => basename(file));
    assertSameSet(matches(project, /_shared\/([\w+.]+)/g), shared);
    assert.match(
      project,
      /productType = "com.apple.product-type.application";\s+fileSystemSynchronizedGroups = \(\s+\w+ \/\* targets\/app/,
    );
    assert.match(
      generated('ios/Promises/AppDelegate.swift'),
      /AlertButtons\.listen\(\)\s+factory\.startIfLaunchedInBackground\(\)/,
    );
  });

  test('gives all three targets the App Group, the app iCloud Drive and time-sensitive alerts, and none push', () => {
    assert.deepEqual(readPlist('ios/Promises/Promises.entitlements'), {
      ...GROUP,
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.promises.tracker'],
      'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.promises.tracker'],
    });
    assert.deepEqual(readPlist('ios/.targets/PromisesWidgets/generated.entitlements'), GROUP);
    assert.deepEqual(readPlist('ios/expo-sharing-extension/expo-sharing-extension.entitlements'), GROUP);
    assertSameSet(matches(swift, /"(group\.[\w.]+)"/g), [APP_GROUP]);
    assert.deepEqual(info.UIBackgroundModes, ['processing']);
  });

  test('asks only for what features use, with our own reason in both languages', () => {
    const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    const asked =
      'Calendars CalendarsFullAccess Reminders RemindersFullAccess Contacts Microphone SpeechRecognition Camera PhotoLibrary FaceID LocalNetwork';
    assertSameSet(
      reasons,
      asked.split(' ').map((name) => `NS${name}UsageDescription`),
    );
    const arabic = generated('ios/Promises/Supporting/ar.lproj/InfoPlist.strings').split('\n');
    for (const key of [...reasons, 'CFBundleDisplayName']) {
      assert.match(String(info[key]), /^Promises/);
      assert.match(arabic.find((line) => line.startsWith(`${key} =`)) ?? '', ARABIC);
    }
    assert.equal(info.LSApplicationQueriesSchemes, undefined);
  });

  test('ships a privacy manifest in the app and the share extension, with no tracking and no data collected', () => {
    assert.equal(matches(project, /(xcprivacy) in Resources \*\/,/g).length, 2);
    for (const target of ['Promises', 'expo-sharing-extension']) {
      const { NSPrivacyAccessedAPITypes: apis, ...rest } = readPlist(`ios/${target}/PrivacyInfo.xcprivacy`);
      assert.deepEqual(rest, {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
      });
      assert.match(JSON.stringify(apis), /UserDefaults"[^}]*1C8F\.1/, 'Shared text passes through the App Group.');
    }
  });

  test("keeps the device's own settings out of the system's backup", () => {
    assert.notEqual(info.RCTAsyncStorageExcludeFromBackup, false);
  });

  test('has a light and a dark sRGB colour for each colour that the widgets name', () => {
    const names = matches(swift, /Color\("(\w+)"\)/g);
    assert.notEqual(names.length, 0);
    for (const name of names) {
      const colorSet = generated(`targets/widgets/Assets.xcassets/${name}.colorset/Contents.json`);
      assert.match(colorSet, /"dark"/);
      assert.deepEqual(matches(colorSet, /"color-space": "(.+)"/g), ['srgb', 'srgb']);
    }
  });

  test("has Arabic for each of Swift's own strings and Siri phrases", () => {
    const strings = catalog('targets/widgets/_shared/Localizable.xcstrings');
    const literals = matches(swift.replace(/^\s*(\/\/|phrases:|Name\().*/gm, ''), /"([A-Z][^"\\]+)"/g);
    assertSameSet(Object.keys(strings), literals);
    for (const entry of Object.values(strings)) assert.match(JSON.stringify(entry), ARABIC);

    const phrases = matches(swift, /"([^"]+)\\\(\.applicationName\)"/g).map((start) => `${start}\${applicationName}`);
    const shortcuts = Object.values(catalog('targets/app/AppShortcuts.xcstrings'));
    const phrasesIn = (language: 'en' | 'ar'): string[] =>
      shortcuts.flatMap(({ localizations }) => localizations[language].stringSet?.values ?? []);
    assertSameSet(phrasesIn('en'), phrases);
    assert.equal(
      phrasesIn('ar').filter((phrase) => ARABIC.test(phrase) && phrase.includes('${applicationName}')).length,
      phrases.length,
    );
  });
});
