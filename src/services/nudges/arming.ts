import { idsOf } from '@/domain/common/collections';
import { HOUR, type Instant } from '@/domain/time/days';
import type { Item } from '@/domain/records/types';
import type { Alert, HeldAlert, Scheduler } from '@/platform/scheduler/types';

/** Android holds an inexact alarm back for an hour, or for many while it saves battery. Later than this it is lost. */
const LONGEST_DELAY = 12 * HOUR;

interface Wanted {
  alerts: readonly Alert[];
  /** The open items and their coming turns. */
  items: ReadonlyMap<string, Item>;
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
  a.timeSensitive === b.timeSensitive &&
  a.title === b.title &&
  a.body === b.body &&
  a.data.dueAt === b.data.dueAt &&
  sameIds(a.data.itemIds, b.data.itemIds);

function isOutdated({ data: { kind, itemIds, dueAt } }: HeldAlert, items: Wanted['items']): boolean {
  if (kind === 'test') return false;
  return !itemIds.some((id) => items.has(id) && (!dueAt || dueAt === items.get(id)?.dueAt));
}

export function createArming(scheduler: Scheduler): Arming {
  const armed = new Map<string, Alert>();

  async function arm({ alerts, items, now, ringing }: Wanted): Promise<void> {
    const held = await scheduler.listScheduled();
    const heldIds = new Set(idsOf(held));
    const wantedIds = new Set(idsOf(alerts));
    for (const id of armed.keys()) if (!heldIds.has(id) || !wantedIds.has(id)) armed.delete(id);

    // The plan counts such an alert as fired, so cancelling it would lose it.
    const isOnItsWay = (alert: HeldAlert): boolean =>
      ringing && alert.data.fireAt <= now && alert.data.fireAt > now - LONGEST_DELAY && !isOutdated(alert, items);
    const unwanted = held.filter((alert) => !wantedIds.has(alert.id) && !isOnItsWay(alert));
    const differing = alerts.filter((alert) => {
      const before = armed.get(alert.id);
      return !before || !isSame(before, alert);
    });

    const schedule = (some: readonly Alert[]): Promise<void> =>
      finishAll(some.map((alert) => scheduler.schedule(alert).then(() => armed.set(alert.id, alert))));

    // Cancelling comes first, so that iOS's limit is never passed on the way. What is new comes next, since Android
    // may freeze the app before it has gone over all the rest.
    await finishAll(unwanted.map(({ id }) => scheduler.cancel(id)))
      .finally(() => schedule(differing.filter(({ id }) => !heldIds.has(id))))
      .finally(() => schedule(differing.filter(({ id }) => heldIds.has(id))));
  }

  async function clearOutdated({ items }: Wanted): Promise<void> {
    const outdated = (await scheduler.listDelivered()).filter((alert) => isOutdated(alert, items));
    await finishAll(outdated.map(({ id }) => scheduler.dismiss(id)));
  }

  return {
    bringInLine: (wanted) => finishAll([arm(wanted), clearOutdated(wanted)]),
    distrust: () => armed.clear(),
  };
}
