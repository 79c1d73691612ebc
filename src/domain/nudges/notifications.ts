import type { Instant } from '../days';
import type { Nudge } from './records';

export type NotificationKind = 'single' | 'group' | 'brief' | 'reopen';

export interface PlannedNotification {
  /** The system's identifier for it, the same from one plan to the next. */
  id: string;
  fireAt: Instant;
  kind: NotificationKind;
  itemIds: string[];
  silent: boolean;
  /** The nudges that it covers. */
  nudges: Nudge[];
}
