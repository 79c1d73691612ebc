import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { WIDGET_NAMES } from '@/platform/widgets/types';
import { ARABIC, assertSameSet, generated, generatedPath, matches } from './generated';

const MAIN = 'android/app/src/main';
const manifest = generated(`${MAIN}/AndroidManifest.xml`);
const resource = (file: string): string => generated(`${MAIN}/res/${file}.xml`);
const permissionsIn = (xml: string): string[] => matches(xml, /<uses-permission\s[^>]*?android:name="([\w.]+)"/g);

/** The manifests of the native libraries that autolinking adds, which Gradle merges into the app's. */
function libraryManifests(): string[] {
  const autolinking = (command: string): string =>
    execFileSync('npx', ['expo-modules-autolinking', command, '-p', 'android', '--json'], { encoding: 'utf8' });
  return matches(autolinking('resolve') + autolinking('react-native-config'), /"sourceDir":("[^"]+")/g)
    .map((folder) => join(JSON.parse(folder) as string, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));
}

const libraries = libraryManifests();

describe('the Android project', () => {
  test('asks only for what features use, whatever its libraries declare', () => {
    assert.ok(libraries.length > 10);
    const removed = matches(manifest, /<uses-permission android:name="([\w.]+)" tools:node="remove"/g);
    const asked = [manifest, ...libraries].flatMap(permissionsIn).filter((name) => !removed.includes(name));
    assertSameSet(
      asked.map((name) => name.replace('android.permission.', '')),
      [
        ...['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WAKE_LOCK'],
        ...['FOREGROUND_SERVICE', 'ACCESS_NETWORK_STATE', 'INTERNET', 'READ_CALENDAR', 'WRITE_CALENDAR'],
        ...['READ_CONTACTS', 'RECORD_AUDIO', 'CAMERA', 'WRITE_EXTERNAL_STORAGE', 'USE_BIOMETRIC', 'USE_FINGERPRINT'],
        'com.android.vending.BILLING',
      ],
    );
    assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
  });

  test('never starts Firebase', () => {
    assert.doesNotMatch(generated('android/app/build.gradle'), /google-services/);
    const removed = matches(manifest, /android:name="[\w.]+\.(\w+)" tools:node="remove"/g);
    const declared = libraries.flatMap((xml) => matches(xml, /android:name="[\w.]*\.(\w*Firebase\w+)"/g));
    for (const name of ['FirebaseInitProvider', ...declared]) assert.ok(removed.includes(name), name);
  });

  test('lets other apps into nothing of a library but the widget pictures, which need a key', () => {
    const open = libraries.flatMap((xml) => matches(xml, /android:name="([\w.]+)"[^>]*android:exported="true"/g));
    assert.deepEqual(open, ['.RNWidgetImageProvider']);
    const source = 'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';
    assert.match(generated(`${source}/RNWidgetImageProvider.java`), /accessKey\(getContext\(\)\)\.equals/);
  });

  test("lets the system's backup carry the database and nothing else", () => {
    assert.match(manifest, /allowBackup="true"/);
    assert.match(manifest, /fullBackupContent="@xml\/backup_rules"/);
    assert.match(manifest, /dataExtractionRules="@xml\/data_extraction_rules"/);
    const included = matches(resource('xml/backup_rules') + resource('xml/data_extraction_rules'), /<include (.*)\/>/g);
    assert.deepEqual(included, Array(3).fill('domain="file" path="SQLite"'));
  });

  test("has its own receiver of alerts, for all that the library's took", () => {
    assert.match(manifest, /service\.NotificationsService" tools:node="remove"/);
    const actionsOf = (name: string): string[] =>
      matches(
        matches(libraries.join(), new RegExp(`name="${name}"([^]*?)</receiver>`, 'g')).join(),
        /<action android:name="(.+?)"/g,
      );
    assert.ok(actionsOf('.AlertReceiver').includes('android.intent.action.BOOT_COMPLETED'));
    assertSameSet(actionsOf('.AlertReceiver'), actionsOf('.service.NotificationsService'));
  });

  test('has a receiver for each widget', () => {
    const receivers = matches(manifest, /<receiver android:name="\.widget\.(\w+)"/g);
    assert.deepEqual(receivers, Object.values(WIDGET_NAMES));
    for (const name of receivers) {
      assert.ok(existsSync(generatedPath(`${MAIN}/java/app/promises/tracker/widget/${name}.java`)));
      assert.match(
        resource('values-b+ar/strings'),
        new RegExp(`widget_${name.toLowerCase()}_description">.*${ARABIC.source}`),
      );
      assert.match(resource(`xml/widgetprovider_${name.toLowerCase()}`), /updatePeriodMillis="1800000"/);
    }
  });

  test('defines each string once, and marks none that it translates as untranslatable', () => {
    for (const name of matches(resource('values/strings'), /name="(\w+)" translatable="false"/g))
      assert.ok(!resource('values-b+ar/strings').includes(`"${name}"`), name);
    for (const folder of ['values', 'values-b+ar']) {
      const names = matches(resource(`${folder}/strings`), /<string name="(\w+)"/g);
      assert.deepEqual(names, [...new Set(names)]);
    }
  });

  test('offers three shortcuts, named in both languages', () => {
    assert.match(manifest, /android\.app\.shortcuts" android:resource="@xml\/shortcuts"/);
    const shortcuts = resource('xml/shortcuts');
    assert.deepEqual(matches(shortcuts, /android:data="promises:\/\/(.*?)"/g), [
      'capture?source=assistant',
      'today',
      'ledger?direction=owed_to_me',
    ]);
    for (const name of ['app_name', ...matches(shortcuts, /@string\/(\w+)/g)]) {
      const string = new RegExp(`name="${name}">(.+)<`, 'g');
      assert.equal(matches(resource('values/strings'), string).length, 1);
      assert.match(matches(resource('values-b+ar/strings'), string).join(), ARABIC);
    }
  });

  test('receives shared text and its own links', () => {
    assert.match(manifest, /action\.SEND"\/>\s+<data android:mimeType="text\/plain"/);
    assertSameSet(matches(manifest, /android:scheme="(\w+)"/g), ['promises', 'https']);
  });
});
