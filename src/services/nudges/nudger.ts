import { editsOf } from '@/domain/records/kinds';
import type { Item } from '@/domain/records/types';
import type { Permission } from '@/platform/permission';
import type { AlertResponse } from '@/platform/scheduler/types';
import type { Core, News } from '../core/types';
import { wordsIn } from '../core/words';
import { alertLabels, testAlert } from './alerts';
import { canRing, type PlanStore } from './planStore';
import { keepPlanning, type NudgePlatform } from './replanning';
import { takeResponse } from './responses';

export interface Nudger {
  respond(response: AlertResponse): Promise<void>;
  /** Asks, or opens the system's page when it will not ask. */
  allowNotifications(): Promise<void>;
  allowExactAlarms(): Promise<void>;
  /** Asks, or tries again after a read that failed. */
  allowCalendar(): Promise<void>;
  /** Resolves to whether the system allowed it. */
  sendTestAlert(): Promise<boolean>;
}

const isNudged = (item: Item | null | undefined): boolean => Boolean(item?.dueAt ?? item?.remindAt);

const asksForANudge = (news: News): boolean =>
  news.type === 'records' &&
  news.origin === 'app' &&
  editsOf('item', news.edits).some(
    ({ before, after }) => isNudged(after) && !isNudged(before) && after?.source !== 'bot',
  );

/** Starts nudging for one device. */
export function createNudger(core: Core, platform: NudgePlatform, plan: PlanStore): Nudger {
  const { scheduler, calendar } = platform;
  const permission = async (): Promise<Permission> => (await scheduler.access()).permission;

  async function askIfUnasked(): Promise<void> {
    if ((await permission()) !== 'unasked') return;
    await scheduler.prepare(alertLabels(wordsIn(core.state.getState())));
    await scheduler.requestPermission();
    await core.wake('resume');
  }

  keepPlanning(core, platform, plan);

  let asked = false;
  core.follow(
    (news) => !asked && core.state.getState().device.ringEnabled && asksForANudge(news),
    async () => {
      if (asked) return;
      asked = true;
      await askIfUnasked();
    },
  );

  return {
    async respond(response) {
      await takeResponse(core, scheduler, response);
      // Timers stop in the background, so the replan cannot wait for one.
      await core.settled();
    },

    async allowNotifications() {
      const before = await permission();
      await askIfUnasked();
      if (before === (await permission()) && !canRing(await scheduler.access()))
        await scheduler.openSettings?.('notifications');
    },

    allowExactAlarms: async () => scheduler.openSettings?.('exactAlarms'),

    async allowCalendar() {
      if (plan.getState().access?.calendar !== 'failed') await calendar.requestPermission();
      await core.wake('resume');
    },

    async sendTestAlert() {
      await askIfUnasked();
      const allowed = canRing(await scheduler.access());
      if (allowed) await scheduler.schedule(testAlert(wordsIn(core.state.getState()), core.now()));
      return allowed;
    },
  };
}
