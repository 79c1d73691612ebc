import { idsOf } from '@/domain/common/collections';
import { LIMITS } from '@/domain/records/limits';
import { INBOX_VERSION, type InboxAction } from '@/domain/widgets/inboxFormat';
import { inActionOrder } from '@/domain/widgets/outcomes';
import type { SharedFolder } from '@/platform/sharedFolder/types';
import type { Core } from '../core/types';
import { addPendingCapture } from '../capture/pendingCaptures';
import { applyTap } from '../items/alertAndWidgetTaps';

export interface AppliedInbox {
  /** Safe to remove once the snapshot is rewritten. Damaged files are among them. */
  fileNames: string[];
  actionIds: string[];
  changedItems: boolean;
}

// Checked by hand: a schema library loads lazily, and the inbox has to be read at once.
function isAction(action: InboxAction): boolean {
  if (action.version !== INBOX_VERSION || typeof action.id !== 'string' || !Number.isSafeInteger(action.at))
    return false;
  if (action.kind === 'capture')
    return typeof action.text === 'string' && action.text.length <= LIMITS.capturedTextLength;
  return (
    ['done', 'undo', 'snooze'].includes(action.kind) &&
    ['widget', 'notification'].includes(action.origin) &&
    typeof action.itemId === 'string'
  );
}

/** Null for a damaged file. */
export function parseInboxFile(text: string): InboxAction | null {
  try {
    const action = JSON.parse(text) as InboxAction;
    return isAction(action) ? action : null;
  } catch {
    return null;
  }
}

/** Resolves to whether an item changed. */
async function apply(core: Core, action: InboxAction): Promise<boolean> {
  const { id, at } = action;
  if (action.kind !== 'capture') {
    return applyTap(core, { key: id, action: action.kind, itemId: action.itemId, at, origin: action.origin });
  }
  await core.write('app', (writer) => addPendingCapture(writer, { id, text: action.text, source: 'assistant', at }));
  return false;
}

/** Queues every action before it returns, in the order they happened. Applying a file again changes nothing. */
export async function applyInbox(core: Core, folder: SharedFolder): Promise<AppliedInbox> {
  const files = folder.readInbox();
  const actions = inActionOrder(files.flatMap(({ text }) => parseInboxFile(text) ?? []));
  const changes = await Promise.all(actions.map((action) => apply(core, action)));
  return {
    fileNames: files.map(({ name }) => name),
    actionIds: idsOf(actions),
    changedItems: changes.includes(true),
  };
}
