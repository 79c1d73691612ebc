import type { Instant } from '@/domain/time/days';
import type { Due } from '@/domain/time/due';
import type { NotificationKind } from '@/domain/nudges/notifications';
import type { Permission } from '../permission';

/** The category of an alert that has buttons. The Swift delegate uses the same identifiers. */
export const ITEM_CATEGORY = 'promise';
export const ALERT_ACTIONS = ['done', 'snooze', 'followUp'] as const;

type AlertAction = (typeof ALERT_ACTIONS)[number];

/** Travels with an alert, and comes back with the user's response. */
export interface AlertData {
  kind: NotificationKind | 'test';
  itemIds: string[];
  fireAt: Instant;
  /** The due date that a single alert speaks of. */
  dueAt?: Due;
  /** In its place, on the single alert of the user's own reminder, which outlasts a Snooze. */
  remindAt?: Instant;
}

/** A notification, worded and ready for the system. */
export interface Alert {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
  silent: boolean;
  /** Breaks through Focus and the Scheduled Summary on iOS. */
  timeSensitive: boolean;
  category: typeof ITEM_CATEGORY | null;
  data: AlertData;
}

export type HeldAlert = Pick<Alert, 'id' | 'data'>;

export interface AlertResponse extends HeldAlert {
  /** `open` is a tap on the alert itself. */
  action: AlertAction | 'open';
}

export interface AlertLabels {
  actions: Record<AlertAction, string>;
  channels: Record<'ringing' | 'silent', string>;
}

export interface AlertAccess {
  permission: Permission;
  /** False while Android may deliver alerts up to an hour late. */
  exact: boolean;
  /** Android's channel for ringing alerts is switched off, though the app itself may notify. */
  muted: boolean;
}

export interface Scheduler {
  /** Names the buttons and channels. It comes before anything is scheduled or asked. */
  prepare(labels: AlertLabels): Promise<void>;
  access(): Promise<AlertAccess>;
  requestPermission(): Promise<void>;
  /** Absent where there is no system page to open. */
  openSettings?(page: 'notifications' | 'exactAlarms'): Promise<void>;
  /** Replaces any alert with the same id. One whose time has come shows at once. */
  schedule(alert: Alert): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<HeldAlert[]>;
  listDelivered(): Promise<HeldAlert[]>;
  dismiss(id: string): Promise<void>;
  /** Also tells of the response that launched the app. */
  onResponse(listener: (response: AlertResponse) => void): void;
}
