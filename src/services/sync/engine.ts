import { cloudFolder } from '@/platform/syncStore/adapter';
import { createFolderStore } from '@/platform/syncStore/folderStore';
import { send } from '@/platform/syncStore/sending';
import { SyncStoreError } from '@/platform/syncStore/types';
import { createWebDavStore } from '@/platform/syncStore/webDavStore';
import type { SyncEngine } from './syncer';

export { pushOutbox } from './pushing';
export { reconcile } from './reconciling';

export const openStore: SyncEngine['openStore'] = (place, password) => {
  if (place.kind === 'webdav') return createWebDavStore(send, { ...place, password });
  if (!cloudFolder) throw new SyncStoreError('notFound');
  return createFolderStore(cloudFolder.files, place.address);
};
