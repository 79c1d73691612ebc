import { httpToOwnServer } from '@/platform/http/adapter';
import { cloudFolder } from '@/platform/syncStore/adapter';
import { createFolderStore } from '@/platform/syncStore/folderStore';
import { SyncStoreError } from '@/platform/syncStore/types';
import { createWebDavStore } from '@/platform/syncStore/webDavStore';
import type { SyncEngine } from './syncer';

export { reconcile } from './reconciling';

export const openStore: SyncEngine['openStore'] = (place, password) => {
  if (place.kind === 'webdav') return createWebDavStore(httpToOwnServer, { ...place, password });
  if (!cloudFolder) throw new SyncStoreError('notFound');
  return createFolderStore(cloudFolder.files, place.address);
};
