import type { Day, Instant } from '../time/days';
import type { Due } from '../time/due';

export const NUDGE_KINDS = ['pre_due', 'last_call', 'late_chase', 'reminder'] as const;
export const NUDGE_STATES = ['scheduled', 'fired', 'acted', 'cancelled'] as const;

export type NudgeKind = (typeof NUDGE_KINDS)[number];

export interface Nudge {
  id: string;
  itemId: string;
  fireAt: Instant;
  kind: NudgeKind;
  state: (typeof NUDGE_STATES)[number];
  /** The notification that covers it. Null while alerts are refused. */
  osNotificationId: string | null;
  /** The due date that it was planned for. Only the user's own reminder can have none. */
  dueAt: Due | null;
  inGap: boolean;
  silent: boolean;
  /** The working hours and time zone that placed it, for a pre-due nudge that no gap placed. */
  hours: string | null;
}

/** A morning brief that was planned. It is kept so that a day gets only one, wherever its time is moved. */
export interface StoredBrief {
  day: Day;
  fireAt: Instant;
  /** The items that it lists as due on its day. */
  dueIds: string[];
}

export const byTime = (a: { fireAt: Instant }, b: { fireAt: Instant }): number => a.fireAt - b.fireAt;

/** One whose time passed while alerts were refused has not. */
export const hasFired = ({ state, fireAt, osNotificationId }: Nudge, now: Instant): boolean =>
  state !== 'scheduled' || (fireAt <= now && osNotificationId !== null);

export const isReminder = ({ kind }: Nudge): boolean => kind === 'reminder';

/** Such a nudge is for one moment, so the phone may not hold it back. */
export const isTimeSensitive = ({ kind }: Nudge): boolean => kind === 'last_call' || kind === 'reminder';

export const withoutNotification = (nudge: Nudge): Nudge => ({ ...nudge, osNotificationId: null });
