import type { AlertResponse, Scheduler } from '@/platform/scheduler/types';
import type { Core } from '../core/types';
import { openLink } from '../links';
import { applyTap, responseKey } from '../items/alertAndWidgetTaps';

function linkFor({ action, data: { kind, itemIds } }: AlertResponse): string {
  if (kind === 'group') return `nudged?ids=${encodeURIComponent(JSON.stringify(itemIds))}`;
  if (kind !== 'single') return kind === 'test' ? 'alerts' : 'today';
  return `${action === 'followUp' ? 'follow-up' : 'item'}/${encodeURIComponent(itemIds[0] ?? '')}`;
}

/** If the tap cannot be saved, its alert stays on show. */
export async function respond(core: Core, scheduler: Scheduler, response: AlertResponse): Promise<void> {
  const { id, action, data } = response;
  const [itemId] = data.itemIds;
  if (action === 'open' || action === 'followUp') openLink(linkFor(response));
  else if (itemId !== undefined) {
    await applyTap(core, { key: responseKey(id, action), action, itemId, at: core.now(), origin: 'notification' });
  }
  await scheduler.dismiss(id);
  // Timers stop in the background, so the replan cannot wait for one.
  await core.settled();
}
