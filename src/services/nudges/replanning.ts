import { findPutOff } from '@/data/nudges/plan';
import { outlookAt } from '@/domain/nudges/outlook';
import { planNudges } from '@/domain/nudges/plan';
import { withoutNotification } from '@/domain/nudges/records';
import { addDays, dayOf } from '@/domain/time/days';
import type { Words } from '@/i18n/words';
import type { Calendar } from '@/platform/calendar/types';
import type { Scheduler } from '@/platform/scheduler/types';
import { changesDevice, changesRecords } from '../core/news';
import type { Core, News } from '../core/types';
import { wordsIn } from '../core/words';
import { alertLabels, alertsFor } from './alerts';
import { createArming, finishAll } from './arming';
import { calendarReader } from './calendarReading';
import { canRing, type PlanStore } from './planStore';
import { planTables } from './storedPlan';

export interface NudgePlatform {
  scheduler: Scheduler;
  calendar: Calendar;
}

const isWake = (news: News): boolean => news.type === 'wake';

const changesThePlan = (news: News): boolean =>
  isWake(news) ||
  changesRecords(news, 'item', 'person', 'setting', 'postponement', 'followUp') ||
  changesDevice(news, 'ringEnabled', 'hideInAlerts');

/** Imports and taps write nudges too. */
const outdatesStored = (news: News): boolean =>
  news.type === 'records' && (news.origin === 'import' || news.origin === 'notification');

/** Keeps the stored nudges, the system's alerts and `plan` in step with the ledger, one run at a time. */
export function keepPlanning(core: Core, { scheduler, calendar }: NudgePlatform, plan: PlanStore): void {
  const arming = createArming(scheduler);
  const tables = planTables(core);
  const readCalendar = calendarReader(calendar);
  let labelledIn: Words | undefined;

  async function label(words: Words): Promise<void> {
    if (words !== labelledIn) await scheduler.prepare(alertLabels(words));
    labelledIn = words;
  }

  async function replan(news: News[]): Promise<void> {
    if (news.some(outdatesStored)) tables.distrust();
    const [stored, access, { state: calendarState, busy }] = await Promise.all([
      tables.read(),
      scheduler.access(),
      readCalendar(dayOf(core.now()), news.some(isWake)),
    ]);
    const launched = news.some((each) => each.type === 'wake' && each.reason === 'launch');
    if (launched || access.exact !== plan.getState().access?.exact) arming.distrust();

    // Read together, so that no write comes between the items and their postponements.
    const [state, putOff] = await core.read(
      async (db) => [core.state.getState(), await findPutOff(db, dayOf(core.now()))] as const,
    );
    const now = core.now();
    // A device that is set not to ring leaves that to another, so there time alone counts.
    const refused = state.device.ringEnabled && !canRing(access);
    const yesterday = addDays(dayOf(now), -1);
    const sentBriefs = refused ? [] : stored.briefs.filter(({ day, fireAt }) => fireAt <= now && day >= yesterday);
    const outlook = outlookAt(now, state.settings, busy, { putOff, followUps: state.followUps, sentBriefs });
    const planned = planNudges(state.open, refused ? stored.nudges.map(withoutNotification) : stored.nudges, outlook);
    const { agenda, upcoming, fired, briefs } = planned;
    const notifications = state.device.ringEnabled ? planned.notifications : [];
    const alerts = alertsFor(notifications, agenda, state, outlook.free);
    plan.setState({
      nudges: upcoming,
      fired,
      putOff,
      sentBriefs,
      notifications,
      alerts,
      busy,
      access: { ...access, calendar: calendarState, hasSettings: 'openSettings' in scheduler },
    });

    const ringing = state.device.ringEnabled && access.permission === 'granted';
    const wanted = { alerts: ringing ? alerts : [], items: agenda.items, now, ringing };
    await finishAll([
      tables.save(stored, {
        nudges: fired.concat(refused ? upcoming.map(withoutNotification) : upcoming),
        briefs: refused ? [] : sentBriefs.concat(briefs),
      }),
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
