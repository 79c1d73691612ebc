import type { Snapshot } from '@/domain/widgets/snapshotFormat';
import type { SharedFolder } from '@/platform/sharedFolder/types';
import { changesDevice } from '../core/news';
import type { Core, News } from '../core/types';
import type { PlanStore } from '../nudges/planStore';
import { applyInbox } from './inbox';
import { notificationsOf } from './notifications';
import { snapshotOf } from './snapshot';

/** Swift refuses a whole file for half a surrogate pair, which is the only thing that JSON writes as `\ud…`. */
export const snapshotJson = (snapshot: Snapshot): string =>
  JSON.stringify(snapshot).replace(/\\\\|\\ud[89a-f]../g, (escape) => (escape === '\\\\' ? escape : '\ufffd'));

/** Changes to items, people and settings arrive as a new plan, so that rows and alerts always agree. */
const changesSnapshot = (news: News): boolean => news.type === 'plan' || changesDevice(news, 'hideInWidgets');

/** The order of the three steps means that stopping between any two loses nothing and repeats nothing. */
async function publish(core: Core, plan: PlanStore, folder: SharedFolder): Promise<void> {
  const { fileNames, actionIds, changedItems } = await applyInbox(core, folder);
  if (changedItems) return;
  const state = core.state.getState();
  const notifications = notificationsOf(state, plan.getState().alerts);
  await folder.writeSnapshot(snapshotJson(snapshotOf(state, { notifications, appliedActionIds: actionIds })));
  fileNames.forEach(folder.removeFromInbox);
}

/** Keeps the snapshot current, and takes in what native code did meanwhile. */
export function shareWithNativeCode(core: Core, plan: PlanStore, folder: SharedFolder): void {
  // At once, ahead of the replan, which would otherwise re-arm the alerts of ticked items. After a failure the files
  // stay, and `publish` tries them again and reports it.
  core.listen(({ type }) => void (type === 'wake' && applyInbox(core, folder).catch(() => undefined)));
  core.follow(changesSnapshot, () => publish(core, plan, folder));
}
