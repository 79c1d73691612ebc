import { findNudges, removeNudges, storeNudges } from '@/data/nudges/plan';
import { dayOf } from '@/domain/time/days';
import { busyTimes, calendarRange, type Interval } from '@/domain/nudges/gaps';
import { outlookAt } from '@/domain/nudges/outlook';
import { differences, planNudges } from '@/domain/nudges/plan';
import type { Nudge } from '@/domain/nudges/records';
import type { Words } from '@/i18n/words';
import type { Calendar } from '@/platform/calendar/types';
import type { Permission } from '@/platform/permission';
import type { Scheduler } from '@/platform/scheduler/types';
import { changesDevice, changesRecords } from '../core/news';
import type { Core, News } from '../core/types';
import { wordsIn } from '../core/words';
import { alertLabels, alertsFor } from './alerts';
import { createArming, finishAll } from './arming';
import type { PlanStore } from './planStore';

export interface NudgePlatform {
  scheduler: Scheduler;
  calendar: Calendar;
}

const changesThePlan = (news: News): boolean =>
  news.type === 'wake' ||
  changesRecords(news, 'item', 'person', 'setting') ||
  changesDevice(news, 'ringEnabled', 'hideInAlerts');

/** Imports and taps write nudges too. */
const outdatesStored = (news: News): boolean =>
  news.type === 'records' && (news.origin === 'import' || news.origin === 'notification');

async function readCalendar(calendar: Calendar, range: Interval): Promise<[Permission, Interval[] | null]> {
  const permission = await calendar.permission().catch((): Permission => 'unavailable');
  // A calendar that cannot be read is no reason to go without nudges: they fall back to working hours.
  return [permission, permission === 'granted' ? await calendar.read(range).then(busyTimes, () => null) : null];
}

/** Keeps the stored nudges, the system's alerts and `plan` in step with the ledger, one run at a time. */
export function keepPlanning(core: Core, { scheduler, calendar }: NudgePlatform, plan: PlanStore): void {
  const arming = createArming(scheduler);
  /** A copy of the table, which is slow to read after every change. */
  let known: Nudge[] | undefined;
  let labelledIn: Words | undefined;

  async function store(stored: Nudge[], planned: Nudge[]): Promise<void> {
    const { changed, droppedIds } = differences(stored, planned);
    if (changed.length + droppedIds.length > 0) {
      await core.write('app', async ({ db }) => {
        await removeNudges(db, droppedIds);
        await storeNudges(db, changed);
      });
    }
    known = planned;
  }

  async function label(words: Words): Promise<void> {
    if (words !== labelledIn) await scheduler.prepare(alertLabels(words));
    labelledIn = words;
  }

  async function replan(news: News[]): Promise<void> {
    if (news.some(outdatesStored)) known = undefined;
    const [stored, access, [calendarPermission, busy]] = await Promise.all([
      known ?? core.read(findNudges),
      scheduler.access(),
      readCalendar(calendar, calendarRange(dayOf(core.now()))),
    ]);
    const launched = news.some((each) => each.type === 'wake' && each.reason === 'launch');
    if (launched || access.exact !== plan.getState().access?.exact) arming.distrust();

    const state = core.state.getState();
    const outlook = outlookAt(core.now(), state.settings, busy);
    const { upcoming, fired, notifications: planned } = planNudges(state.open, stored, outlook);
    const notifications = state.device.ringEnabled ? planned : [];
    const alerts = alertsFor(notifications, state, outlook.free);
    plan.setState({
      nudges: upcoming,
      fired,
      notifications,
      alerts,
      busy,
      access: { ...access, calendar: calendarPermission, hasSettings: 'openSettings' in scheduler },
    });

    const ringing = state.device.ringEnabled && access.permission === 'granted';
    const wanted = { alerts: ringing ? alerts : [], open: state.open, now: outlook.now, ringing };
    await finishAll([
      store(stored, fired.concat(upcoming)),
      label(wordsIn(state)).then(() => arming.bringInLine(wanted)),
    ]);
  }

  core.follow(changesThePlan, async (news) => {
    let failed = true;
    try {
      await replan(news);
      failed = false;
    } finally {
      plan.setState({ failed });
      core.announce({ type: 'plan' });
    }
  });
}
