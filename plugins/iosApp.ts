import {
  CodeGenerator,
  withAppDelegate,
  withEntitlementsPlist,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { SYSTEM_TEXT } from './systemText';

/** Every alert is local, but expo-notifications' plugin always adds the push entitlement. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** A tap on an alert's button launches the app with no scene and no JavaScript, so Swift must already be listening. */
const withAlertButtons: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      tag: 'alert-buttons',
      comment: '    //',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      newSrc: '    AlertButtons.listen()',
    }).contents;
    return mod;
  });

const withKnownLanguages: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    for (const language of Object.keys(SYSTEM_TEXT)) mod.modResults.addKnownRegion(language);
    return mod;
  });

/** expo-sharing would show its target's name in the share sheet. */
const withShareSheetName: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const configurations: { buildSettings?: Record<string, string> }[] = Object.values(
      mod.modResults.pbxXCBuildConfigurationSection(),
    );
    for (const { buildSettings } of configurations)
      if (buildSettings?.INFOPLIST_KEY_CFBundleDisplayName) buildSettings.INFOPLIST_KEY_CFBundleDisplayName = mod.name;
    return mod;
  });

export const withIosApp: ConfigPlugin = (config) =>
  withShareSheetName(withKnownLanguages(withAlertButtons(withoutPush(config))));
