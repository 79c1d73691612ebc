import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidXml } from './androidXml';

// Only what is included is copied. Secrets and the device id sit in shared preferences, and the device's own settings
// in `databases/`, so neither leaves the phone.
const DATABASE = { include: [{ $: { domain: 'file', path: 'SQLite' } }] };

export const withAndroidBackup: ConfigPlugin = (config) => {
  config = withAndroidXml(config, { file: 'xml/backup_rules.xml', xml: { 'full-backup-content': DATABASE } });
  config = withAndroidXml(config, {
    file: 'xml/data_extraction_rules.xml',
    xml: { 'data-extraction-rules': { 'cloud-backup': DATABASE, 'device-transfer': DATABASE } },
  });
  return withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};
