import {
  CodeGenerator,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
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

/** Background refresh is a processing task. expo-task-manager's plugin also asks for the older fetch mode. */
const withoutFetchMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

/** An alert's button or a background refresh launches the app with no scene, and so with no JavaScript. */
const withBackgroundLaunches: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      tag: 'background-launches',
      comment: '    //',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      newSrc: '    AlertButtons.listen()\n    factory.startIfLaunchedInBackground()',
    }).contents;
    return mod;
  });

const withKnownLanguages: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    for (const language of Object.keys(SYSTEM_TEXT)) mod.modResults.addKnownRegion(language);
    return mod;
  });

export const withIosApp: ConfigPlugin = (config) =>
  withKnownLanguages(withBackgroundLaunches(withoutFetchMode(withoutPush(config))));
