import type { Day, Instant } from '../time/days';
import type { Direction, Language } from '../records/types';
import type { RingName, Rings } from '../today/rings';

// All that native code shows or does while the app is closed. Only the app writes it; `view.ts`, `answers.ts` and
// `alerts.ts` are the reference readers. Instants are whole milliseconds since 1970. No key is ever left out.

export const APP_GROUP = 'group.app.promises.tracker';
/** In the App Group's folder. It is replaced in one step, so a reader never sees half of it. */
export const SNAPSHOT_FILE = 'snapshot.json';
/** A reader treats any other version as no snapshot at all. */
export const SNAPSHOT_VERSION = 1;

/** What one widget shows. A single ledger is shown as if the other one were empty. */
export const SCOPES = ['both', 'i_owe', 'owed_to_me'] as const;
export type Scope = (typeof SCOPES)[number];

export interface Snapshot {
  version: number;
  language: Language;
  rightToLeft: boolean;
  /** The ten digits, from zero, in the user's script. */
  digits: string;
  /** How long a ticked row stays in place with Undo. */
  undoMilliseconds: number;
  labels: Labels;
  links: { today: string; capture: string };
  /** Today and the next 13 days. On any other day, show `labels.outOfDate`. */
  days: SnapshotDay[];
  /** By id: each open item that has a row or a notification of its own. Actions on any other id are ignored. */
  items: Record<string, SnapshotItem>;
  /** The pending notifications, but for those that no action could cancel. Leave any other one alone. */
  alerts: SnapshotAlert[];
  /** By item id, for each item whose notification may offer Snooze. */
  snoozes: Record<string, SnoozePlan>;
  voice: Voice;
  /** Inbox actions that this snapshot already reflects. Ignore them if their files are still there. */
  appliedActionIds: string[];
}

/**
 * The plural forms of one text, in rising order of `from`. For a count under 200, take the last form whose `from` is
 * at most the count; for a larger one, do so for 100 + count % 100. Then write the count in place of `{count}`.
 */
export type CountText = { from: number; text: string }[];

export interface Labels {
  /** "2 today", the heading. */
  todayCount: CountText;
  /** "2 due today", on the Lock Screen and for screen readers. */
  dueTodayCount: CountText;
  /** "1 late". */
  lateCount: CountText;
  /** The single words that go under a large figure. */
  today: string;
  late: string;
  /** For screen readers. Write the numbers in place of `{done}` and `{total}`. */
  rings: Record<RingName, string>;
  /** A single ledger's name, or the app's for both. */
  scopes: Record<Scope, string>;
  /** Nothing is late or due today. */
  allClear: string;
  /** Goes before the due text of the first row: "Next: ". */
  nextPrefix: string;
  /** There is no open item. */
  empty: string;
  /** Every spare row was ticked, and open items remain. */
  openForMore: string;
  outOfDate: string;
  /** Between the parts of a line. Beside Arabic-Indic digits it is no dot, which would read as a zero. */
  separator: string;
  /** For screen readers, followed by ": " and the title. */
  done: string;
  undo: string;
  add: string;
}

export interface SnapshotDay {
  /** A local calendar date in the Gregorian calendar, `2027-01-06`. */
  date: Day;
  scopes: Record<Scope, Page>;
}

/** Rows are shown in this order: the first of `late`, all of `today`, the rest of `late`, then `later`. */
export interface Page<Row = SnapshotRow> {
  openCount: number;
  todayCount: number;
  lateCount: number;
  rings: Rings;
  late: Row[];
  today: Row[];
  /** Upcoming items, then undated ones. */
  later: Row[];
}

export interface SnapshotRow {
  id: string;
  /** "2 days late", "15:00", "Sunday", or empty. */
  due: string;
}

export interface SnapshotItem {
  /** With titles and names hidden, these two hold neutral words. The title already carries its own text direction. */
  title: string;
  /** "To Dana" or "From Ahmed". */
  party: string;
  /** How the voice assistant, on an unlocked phone, names it. */
  spoken: string;
  direction: Direction;
  dueDay: Day | null;
  link: string;
}

/** Enough to schedule a notification again. */
export interface AlertContent {
  /** The system's identifier of the request. */
  id: string;
  title: string;
  body: string;
  /** Names its buttons. Empty for none. */
  categoryId: string;
  silent: boolean;
  /** A JSON object, for the notification's `userInfo`. */
  dataJson: string;
}

export interface SnapshotAlert {
  content: AlertContent;
  fireAt: Instant;
  /** It is cancelled once all of these are done or snoozed, and comes back on Undo. With none, it always stays. */
  itemIds: string[];
}

export interface SnoozeChoice {
  lastTapDay: Day;
  dueDay: Day;
  fireAt: Instant;
  /** Each has an identifier of its own, so that snoozing the replacement counts as a new tap. */
  content: AlertContent;
}

interface SnoozePlan {
  /** Take the first whose `lastTapDay` is not before the day of the tap. With none, there is no replacement. */
  choices: SnoozeChoice[];
}

/** An answer is `intro`, then up to `mostSpoken` items and any `more`, joined by `separator`. */
interface VoiceAnswer {
  none: string;
  intro: CountText;
}

export interface Voice {
  /** Late and today's items of the I owe ledger. */
  oweToday: VoiceAnswer;
  /** All open items of the Owed to me ledger. */
  whoOwesMe: VoiceAnswer;
  more: CountText;
  separator: string;
  mostSpoken: number;
  /** Said once a capture is in the inbox. */
  captured: string;
  /** Said in place of that for text of more than `mostCapturedLength` UTF-16 units. */
  tooLong: string;
  mostCapturedLength: number;
}
