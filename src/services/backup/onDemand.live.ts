// The one `import()` target of backup and sync. With two, the web build would load what they share at start.
import { cloudFolder } from '@/platform/syncStore/adapter';
import { createFolderStore } from '@/platform/syncStore/folderStore';
import { send } from '@/platform/syncStore/sending';
import { SyncStoreError } from '@/platform/syncStore/types';
import { createWebDavStore } from '@/platform/syncStore/webDavStore';
import type { SyncEngine } from '../sync/syncer';

export { pushOutbox } from '../sync/pushing';
export { reconcile } from '../sync/reconciling';
export { importBackup, readBackup, readSafetyCopy, safetyCopyTime } from './importing';
export { exportBackup } from './makingBackup';

export const openStore: SyncEngine['openStore'] = (place, password) => {
  if (place.kind === 'webdav') return createWebDavStore(send, { ...place, password });
  if (!cloudFolder) throw new SyncStoreError('notFound');
  return createFolderStore(cloudFolder.files, place.address);
};
