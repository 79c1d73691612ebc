import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { withXcodeProject, type ConfigPlugin, type XcodeProject } from 'expo/config-plugins';
import { SHARE_EXTENSION_PRIVACY } from './iosPrivacy';

const TARGET = 'expo-sharing-extension';
const PRIVACY_FILE = 'PrivacyInfo.xcprivacy';

// `addResourceFile` finds a target's phase by a name that expo-sharing does not give it.
function addResource(project: XcodeProject, file: string): void {
  const { objects } = project.hash.project;
  const phases: { value: string }[] = project.pbxTargetByName(TARGET).buildPhases;
  const resources = phases.map(({ value }) => objects.PBXResourcesBuildPhase[value]).find(Boolean);
  const [fileRef, buildFile] = [project.generateUuid(), project.generateUuid()];
  objects.PBXFileReference[fileRef] = { isa: 'PBXFileReference', path: file, sourceTree: '"<group>"' };
  objects.PBXBuildFile[buildFile] = { isa: 'PBXBuildFile', fileRef };
  project.pbxGroupByName(TARGET).children.push({ value: fileRef, comment: file });
  resources.files.push({ value: buildFile, comment: `${file} in Resources` });
}

/** expo-sharing's extension would show its target's name in the share sheet, and has no privacy manifest. */
export const withShareExtension: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const folder = join(mod.modRequest.platformProjectRoot, TARGET);
    const infoFile = join(folder, 'Info.plist');
    const info = plist.parse(readFileSync(infoFile, 'utf8'));
    writeFileSync(infoFile, plist.build({ ...info, CFBundleDisplayName: mod.name }));
    writeFileSync(join(folder, PRIVACY_FILE), plist.build(SHARE_EXTENSION_PRIVACY));
    if (!mod.modResults.hasFile(PRIVACY_FILE)) addResource(mod.modResults, PRIVACY_FILE);
    return mod;
  });
