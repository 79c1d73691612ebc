import type { Day, Instant } from '../time/days';
import type { Direction, Language } from '../records/types';
import type { RingName, Rings } from '../today/rings';

// All that native code shows or does while the app is closed. Only the app writes it; `view.ts`, `answers.ts` and
// `alerts.ts` are the reference readers. Instants are whole milliseconds since 1970. No key is ever left out.

export const APP_GROUP = 'group.app.promises.tracker';
/** In the App Group's folder. It is replaced in one step, so a reader never sees half of it. */
export const SNAPSHOT_FILE = 'snapshot.json';
/** A reader treats any other version as no snapshot at all. */
export const SNAPSHOT_VERSION = 2;

/** What one widget shows. A single ledger is shown as if the other one were empty. */
export const SCOPES = ['both', 'i_owe', 'owed_to_me'] as const;
export type Scope = (typeof SCOPES)[number];

export const perScope = <T>(valueOf: (scope: Scope) => T): Record<Scope, T> => ({
  both: valueOf('both'),
  i_owe: valueOf('i_owe'),
  owed_to_me: valueOf('owed_to_me'),
});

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
  /** By id: each item that may get a row or has a notification of its own. Actions on any other id are ignored. */
  items: Record<string, SnapshotItem>;
  /**
   * Item ids. A day's rows are one of its `late` items (the first urgent one, else the first), those of `ahead` that
   * are due on it, the other late ones, then the rest of `ahead`.
   */
  order: { late: string[]; ahead: string[] };
  series: Series[];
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
  /** The single word that goes under a large figure. */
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
  /** In the brief's place, when none of its sentences holds. */
  openForBrief: string;
}

export interface SnapshotDay {
  /** A local calendar date in the Gregorian calendar, `2027-01-06`. */
  date: Day;
  /** As they stand with an empty inbox. */
  scopes: Record<Scope, Figures>;
  /** By due day: "2 days late", "Sunday", or empty. Unless the row is late, its item's `time` follows. */
  dueTexts: Record<Day, string>;
  brief: DayBrief;
}

export interface Figures {
  openCount: number;
  todayCount: number;
  lateCount: number;
  rings: Rings;
}

/** The first sentence of Today's brief, for a large widget that shows both ledgers. */
export interface DayBrief {
  /** In order of time. In the last that has begun, take the first start whose item is still open and not snoozed. */
  spans: { from: Instant; starts: { itemId: string; text: string }[] }[];
  /** With nothing late or due: `finished` if a ring counts anything as done, else `clear`. */
  clear: string;
  finished: string;
}

/** On any day it shows its first turn that is still open, the day's own turn, and any that was snoozed. */
interface Series {
  /** Acting on a turn then drops the turns before it, and ticking one drops those due before the day of the tick. */
  passesOverDays: boolean;
  turnIds: string[];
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
  /** "15:00", or empty. */
  time: string;
  urgent: boolean;
  /** What goes beside the repeat mark: "Weekly" or "2 of 6". Empty for an item that does not repeat. */
  turn: string;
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
  /** It breaks through Focus and the Scheduled Summary. */
  timeSensitive: boolean;
  /** A JSON object, for the notification's `userInfo`. */
  dataJson: string;
}

export interface SnapshotAlert {
  content: AlertContent;
  fireAt: Instant;
  /** It is cancelled once all of these are done, dropped or snoozed, and comes back on Undo. With none, it stays. */
  itemIds: string[];
  /** The user's own reminder, which a Snooze leaves as it is. */
  outlastsSnooze: boolean;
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
