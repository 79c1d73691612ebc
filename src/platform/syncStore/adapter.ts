import { requireOptionalNativeModule } from 'expo';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { CloudFolder, FolderFiles } from './types';

const ICLOUD_SUBFOLDER = 'Sync';

const files = requireOptionalNativeModule<FolderFiles>('CloudFolder');

// The picker keeps Android's permission across restarts, and reports a cancel as an error.
const pickFolder = (): Promise<string | null> =>
  Directory.pickDirectoryAsync().then(
    ({ uri }) => uri,
    () => null,
  );

export const cloudFolder: CloudFolder | null =
  files &&
  (Platform.OS === 'ios'
    ? { kind: 'icloud', files, choose: async () => ICLOUD_SUBFOLDER }
    : { kind: 'picked', files, choose: pickFolder });
