import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickFile, ShareFile } from './types';

const NOT_IN_FILE_NAMES = /[\p{Cc}/\\:*?"<>|%#]/gu;

export const pickFile: PickFile = async (mimeTypes) => {
  // The system already hands over a readable file. A second copy would be made before its size is known.
  const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: asset.size ?? file.size, text: () => file.text(), bytes: () => file.bytes() };
};

export const shareFile: ShareFile = async (name, mimeType, content) => {
  // The other app may read the file after the sheet closes, so it stays until the next one is shared.
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name.replace(NOT_IN_FILE_NAMES, '-'));
  file.write(content);
  await shareAsync(file.uri, { mimeType });
};
