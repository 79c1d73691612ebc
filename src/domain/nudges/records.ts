import type { Instant } from '../time/days';
import type { Due } from '../time/due';

export const NUDGE_KINDS = ['pre_due', 'last_call', 'late_chase'] as const;
export const NUDGE_STATES = ['scheduled', 'fired', 'acted', 'cancelled'] as const;

export type NudgeKind = (typeof NUDGE_KINDS)[number];

export interface Nudge {
  id: string;
  itemId: string;
  fireAt: Instant;
  kind: NudgeKind;
  state: (typeof NUDGE_STATES)[number];
  osNotificationId: string | null;
  /** The due date that it was planned for. */
  dueAt: Due;
  inGap: boolean;
  silent: boolean;
  /** The working hours and time zone that placed it, for a pre-due nudge that no gap placed. */
  hours: string | null;
}

export const byTime = (a: { fireAt: Instant }, b: { fireAt: Instant }): number => a.fireAt - b.fireAt;
