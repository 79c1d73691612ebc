import type { AlertResponse, Scheduler } from '@/platform/scheduler/types';
import type { Core } from '../core/types';
import { wordsIn } from '../core/words';
import { openLink } from '../links';
import { applyTap, responseKey } from '../items/alertAndWidgetTaps';
import { unsavedAlert } from './alerts';

function linkFor({ action, data: { kind, itemIds } }: AlertResponse): string {
  if (kind === 'group') return `nudged?ids=${encodeURIComponent(JSON.stringify(itemIds))}`;
  if (kind !== 'single') return kind === 'test' ? 'alerts' : 'today';
  return `${action === 'followUp' ? 'follow-up' : 'item'}/${encodeURIComponent(itemIds[0] ?? '')}`;
}

/** Saves a Done or Snooze, or opens what the alert leads to. A tap that cannot be saved says so in a new alert. */
export async function takeResponse(core: Core, scheduler: Scheduler, response: AlertResponse): Promise<void> {
  const { id, action, data } = response;
  const [itemId] = data.itemIds;
  if (action === 'open' || action === 'followUp') openLink(linkFor(response));
  else if (itemId !== undefined) {
    try {
      await applyTap(core, { key: responseKey(id, action), action, itemId, at: core.now(), origin: 'notification' });
    } catch (error) {
      await scheduler.schedule(unsavedAlert(wordsIn(core.state.getState()), response, action, core.now()));
      throw error;
    }
  }
  await scheduler.dismiss(id);
}
