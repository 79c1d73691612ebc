import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Interval } from '@/domain/nudges/gaps';
import type { PlannedNotification } from '@/domain/nudges/notifications';
import { NOTHING_LATELY, type Lately } from '@/domain/nudges/outlook';
import type { Nudge } from '@/domain/nudges/records';
import type { Alert, AlertAccess } from '@/platform/scheduler/types';
import type { CalendarReading } from './calendarReading';

export interface Plan extends Pick<Lately, 'putOff' | 'sentBriefs'> {
  /** Still to fire, by time. */
  nudges: readonly Nudge[];
  /** Those that will not fire again. */
  fired: readonly Nudge[];
  /** By time. Empty while this device does not ring. */
  notifications: readonly PlannedNotification[];
  /** The same notifications, worded. */
  alerts: readonly Alert[];
  /** Null without calendar access. */
  busy: readonly Interval[] | null;
  /** Null until the first plan is made. */
  access: (AlertAccess & { calendar: CalendarReading['state']; hasSettings: boolean }) | null;
  /** The last plan could not be stored or scheduled in full. */
  failed: boolean;
}

export type PlanStore = StoreApi<Plan>;

export const createPlanStore = (): PlanStore =>
  createStore<Plan>(() => ({
    nudges: [],
    fired: [],
    putOff: NOTHING_LATELY.putOff,
    sentBriefs: [],
    notifications: [],
    alerts: [],
    busy: null,
    access: null,
    failed: false,
  }));

export const canRing = ({ permission, muted }: AlertAccess): boolean => permission === 'granted' && !muted;

type Refusal = 'off' | 'blocked' | 'muted' | 'unavailable';

/** Why the system would show no alert. Until there is one to show, a permission that can be asked for is no obstacle. */
export function refusalIn({ alerts, access }: Plan): Refusal | null {
  if (!access) return null;
  const { permission, muted, hasSettings } = access;
  if (permission === 'granted') return muted ? 'muted' : null;
  if (permission === 'unasked') return alerts.length ? 'off' : null;
  return permission === 'unavailable' ? permission : hasSettings ? 'off' : 'blocked';
}

/** What keeps planned alerts from arriving on time, if it can be cured. */
export function troubleWith(plan: Plan): Exclude<Refusal, 'unavailable'> | 'inexact' | 'failed' | null {
  if (plan.failed) return 'failed';
  const refusal = refusalIn(plan);
  if (plan.alerts.length === 0 || refusal === 'unavailable') return null;
  return refusal ?? (plan.access?.exact === false ? 'inexact' : null);
}
