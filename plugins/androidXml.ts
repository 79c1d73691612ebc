import { join } from 'node:path';
import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

interface XmlResource {
  /** Its path under `res/`, such as `xml/shortcuts.xml`. */
  file: string;
  xml: XML.XMLObject;
}

export const ANDROID_NAMESPACE = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };

export const withAndroidXml: ConfigPlugin<XmlResource> = (config, { file, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({ path: join(mod.modRequest.platformProjectRoot, 'app/src/main/res', file), xml });
      return mod;
    },
  ]);
