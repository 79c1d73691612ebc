import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { INBOX_FILE_ENDING, INBOX_FOLDER } from '@/domain/widgets/inboxFormat';
import { APP_GROUP } from '@/domain/widgets/snapshotFormat';
import type { InboxFile, SharedFolder } from './types';

function inbox(): Directory {
  const container = Paths.appleSharedContainers[APP_GROUP];
  if (!container) throw new Error(`This build is not entitled to the App Group ${APP_GROUP}.`);
  return new Directory(container, INBOX_FOLDER);
}

/** A file that cannot be read now waits for the next time, and blocks no other. */
function read(file: File): InboxFile[] {
  try {
    return [{ name: file.name, text: file.textSync() }];
  } catch {
    return [];
  }
}

export const sharedFolder: SharedFolder | null = {
  readInbox() {
    const folder = inbox();
    const entries = folder.exists ? folder.list() : [];
    return entries.flatMap((entry) =>
      entry instanceof File && entry.name.endsWith(INBOX_FILE_ENDING) ? read(entry) : [],
    );
  },
  removeFromInbox: (name) => new File(inbox(), name).delete(),
  writeSnapshot: (json) => requireNativeModule<Pick<SharedFolder, 'writeSnapshot'>>('WidgetBridge').writeSnapshot(json),
};
