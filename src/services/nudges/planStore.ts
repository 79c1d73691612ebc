import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Interval } from '@/domain/nudges/gaps';
import type { PlannedNotification } from '@/domain/nudges/notifications';
import type { Nudge } from '@/domain/nudges/records';
import type { Permission } from '@/platform/permission';
import type { Alert, AlertAccess } from '@/platform/scheduler/types';

export interface Plan {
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
  access: (AlertAccess & { calendar: Permission; hasSettings: boolean }) | null;
  /** The last plan could not be stored or scheduled in full. */
  failed: boolean;
}

export type PlanStore = StoreApi<Plan>;

export const createPlanStore = (): PlanStore =>
  createStore<Plan>(() => ({
    nudges: [],
    fired: [],
    notifications: [],
    alerts: [],
    busy: null,
    access: null,
    failed: false,
  }));

/** What keeps planned alerts from arriving on time, if anything. */
export function troubleWith({ alerts, access, failed }: Plan): 'off' | 'blocked' | 'inexact' | 'failed' | null {
  if (failed) return 'failed';
  if (!access || alerts.length === 0 || access.permission === 'unavailable') return null;
  if (access.permission === 'granted') return access.exact ? null : 'inexact';
  return access.permission === 'refused' && !access.hasSettings ? 'blocked' : 'off';
}
