import { editsOf } from '@/domain/records/kinds';
import type { Permission } from '@/platform/permission';
import type { AlertResponse } from '@/platform/scheduler/types';
import type { Core, News } from '../core/types';
import { wordsIn } from '../core/words';
import { alertLabels, testAlert } from './alerts';
import type { PlanStore } from './planStore';
import { keepPlanning, type NudgePlatform } from './replanning';
import { respond } from './responses';

export interface Nudger {
  respond(response: AlertResponse): Promise<void>;
  /** Asks, or opens the system's page when it will not ask. */
  allowNotifications(): Promise<void>;
  allowExactAlarms(): Promise<void>;
  allowCalendar(): Promise<void>;
  /** Resolves to whether the system allowed it. */
  sendTestAlert(): Promise<boolean>;
}

const capturesDatedItem = (news: News): boolean =>
  news.type === 'records' &&
  news.origin === 'app' &&
  editsOf('item', news.edits).some(({ before, after }) => after?.dueAt && !before?.dueAt && after.source !== 'bot');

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
    (news) => !asked && core.state.getState().device.ringEnabled && capturesDatedItem(news),
    async () => {
      if (asked) return;
      asked = true;
      await askIfUnasked();
    },
  );

  return {
    respond: (response) => respond(core, scheduler, response),

    async allowNotifications() {
      const before = await permission();
      await askIfUnasked();
      if (before !== 'granted' && before === (await permission())) await scheduler.openSettings?.('notifications');
    },

    allowExactAlarms: async () => scheduler.openSettings?.('exactAlarms'),

    async allowCalendar() {
      await calendar.requestPermission();
      await core.wake('resume');
    },

    async sendTestAlert() {
      await askIfUnasked();
      const allowed = (await permission()) === 'granted';
      if (allowed) await scheduler.schedule(testAlert(wordsIn(core.state.getState()), core.now()));
      return allowed;
    },
  };
}
