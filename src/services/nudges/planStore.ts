import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Interval } from '@/domain/nudges/gaps';
import type { PlannedNotification } from '@/domain/nudges/notifications';
import type { Nudge } from '@/domain/nudges/records';
import type { Alert, AlertAccess, Permission } from '@/platform/scheduler/types';

export interface Plan {
  /** Still to fire, by time. */
  nudges: readonly Nudge[];
  /** By time. Empty while this device does not ring. */
  notifications: readonly PlannedNotification[];
  /** The same notifications, worded. */
  alerts: readonly Alert[];
  /** Null without calendar access. */
  busy: readonly Interval[] | null;
  /** Null until the first plan is made. */
  access: (AlertAccess & { calendar: Permission }) | null;
  /** The last plan could not be stored or scheduled in full. */
  failed: boolean;
}

export type PlanStore = StoreApi<Plan>;

export const createPlanStore = (): PlanStore =>
  createStore<Plan>(() => ({ nudges: [], notifications: [], alerts: [], busy: null, access: null, failed: false }));
