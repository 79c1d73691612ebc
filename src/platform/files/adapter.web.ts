import { getDocumentAsync } from 'expo-document-picker';
import { textOf } from './textOf';
import type { PickFile, ShareFile } from './types';

const DOWNLOAD_START_MS = 60_000;

export const pickFile: PickFile = async (mimeTypes) => {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    text: () => file.arrayBuffer().then(textOf),
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
};

export const shareFile: ShareFile = async (name, mimeType, content) => {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};
