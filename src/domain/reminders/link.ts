import { appLink, itemPath } from '../web/appLinks';

/**
 * Ties a reminder to its item, as a link in its notes. The system's own ids differ from device to device, so `copy`
 * lets all devices agree on which one to keep when two of them made a reminder for the same item.
 */
export interface ReminderLink {
  itemId: string;
  copy: string;
}

export const linkText = ({ itemId, copy }: ReminderLink): string => `${appLink(itemPath(itemId))}?copy=${copy}`;

/** Null for a reminder that the user made. */
export function linkIn(notes: string): ReminderLink | null {
  const [, id, copy] = [...notes.matchAll(/promises:\/\/item\/([^\s?]+)\?copy=([\w-]+)/g)].at(-1) ?? [];
  if (!id || !copy) return null;
  try {
    return { itemId: decodeURIComponent(id), copy };
  } catch {
    return null;
  }
}
