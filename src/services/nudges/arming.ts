import { idsOf } from '@/domain/common/collections';
import { HOUR, type Instant } from '@/domain/time/days';
import type { Item } from '@/domain/records/types';
import type { Alert, HeldAlert, Scheduler } from '@/platform/scheduler/types';

/** How late Android may deliver an alert when exact alarms are off. */
const LONGEST_DELAY = HOUR;

interface Wanted {
  alerts: readonly Alert[];
  open: readonly Item[];
  now: Instant;
  ringing: boolean;
}

export interface Arming {
  /** Makes the system hold exactly `alerts`, touching only what differs, and clears delivered ones that are outdated. */
  bringInLine(wanted: Wanted): Promise<void>;
  /** Schedules everything again next time. Android's list can name alarms that it has lost. */
  distrust(): void;
}

/** Lets every task finish before it reports the first failure. */
export async function finishAll(tasks: Promise<unknown>[]): Promise<void> {
  const failure = (await Promise.allSettled(tasks)).find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

const sameIds = (a: readonly string[], b: readonly string[]): boolean =>
  a.length === b.length && a.every((id, index) => id === b[index]);

const isSame = (a: Alert, b: Alert): boolean =>
  a.fireAt === b.fireAt &&
  a.title === b.title &&
  a.body === b.body &&
  a.data.dueAt === b.data.dueAt &&
  sameIds(a.data.itemIds, b.data.itemIds);

function isOutdated({ data: { kind, itemIds, dueAt } }: HeldAlert, open: readonly Item[]): boolean {
  if (kind === 'test') return false;
  const listed = new Set(itemIds);
  return !open.some((item) => listed.has(item.id) && (!dueAt || dueAt === item.dueAt));
}

export function createArming(scheduler: Scheduler): Arming {
  const armed = new Map<string, Alert>();

  async function arm({ alerts, open, now, ringing }: Wanted): Promise<void> {
    const held = await scheduler.listScheduled();
    const heldIds = new Set(idsOf(held));
    const wantedIds = new Set(idsOf(alerts));
    for (const id of armed.keys()) if (!heldIds.has(id) || !wantedIds.has(id)) armed.delete(id);

    // The plan counts such an alert as fired, so cancelling it would lose it.
    const isOnItsWay = (alert: HeldAlert): boolean =>
      ringing && alert.data.fireAt <= now && alert.data.fireAt > now - LONGEST_DELAY && !isOutdated(alert, open);
    const unwanted = held.filter((alert) => !wantedIds.has(alert.id) && !isOnItsWay(alert));
    const differing = alerts.filter((alert) => {
      const before = armed.get(alert.id);
      return !before || !isSame(before, alert);
    });

    // Cancelling comes first, so that iOS's limit is never passed on the way.
    await finishAll(unwanted.map(({ id }) => scheduler.cancel(id))).finally(() =>
      finishAll(differing.map((alert) => scheduler.schedule(alert).then(() => armed.set(alert.id, alert)))),
    );
  }

  async function clearOutdated({ open }: Wanted): Promise<void> {
    const outdated = (await scheduler.listDelivered()).filter((alert) => isOutdated(alert, open));
    await finishAll(outdated.map(({ id }) => scheduler.dismiss(id)));
  }

  return {
    bringInLine: (wanted) => finishAll([arm(wanted), clearOutdated(wanted)]),
    distrust: () => armed.clear(),
  };
}
