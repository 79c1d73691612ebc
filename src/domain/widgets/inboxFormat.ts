import type { Instant } from '../time/days';

// What native code did while no JavaScript ran: one action to a file, written atomically and never changed. The app
// applies the files, rewrites the snapshot, and only then removes them. Readers order actions by `at`, then by `id`.

/** In the App Group's folder. Whoever writes first creates it. */
export const INBOX_FOLDER = 'inbox';
/** Any unique name with this ending. Other files are not read. */
export const INBOX_FILE_ENDING = '.json';
export const INBOX_VERSION = 1;

interface Stamp {
  version: typeof INBOX_VERSION;
  /**
   * An action is applied once per id. A widget or voice action takes a new UUID. A notification's button takes
   * `<notification id>:<kind>`, the key that the app itself gives that tap, since both may hear of it.
   */
  id: string;
  /** When the user acted, in whole milliseconds since 1970. */
  at: Instant;
}

export interface ItemAction extends Stamp {
  /** `undo` takes back the item's last `done`. Write it only while the item shows as ticked. */
  kind: 'done' | 'undo' | 'snooze';
  itemId: string;
  origin: 'widget' | 'notification';
}

/** Said to the voice assistant. It waits in the app until the user confirms it. */
interface CaptureAction extends Stamp {
  kind: 'capture';
  text: string;
}

export type InboxAction = ItemAction | CaptureAction;
