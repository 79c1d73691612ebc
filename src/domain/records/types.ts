import type { Turn } from '../repeats/types';
import type { Instant } from '../time/days';
import type { Due } from '../time/due';

export const LANGUAGES = ['en', 'ar'] as const;
export const DIRECTIONS = ['i_owe', 'owed_to_me'] as const;
export const URGENCIES = ['low', 'normal', 'high'] as const;
export const STATUSES = ['open', 'done', 'cancelled'] as const;
export const SOURCES = ['typed', 'voice', 'share', 'assistant', 'handwriting', 'scan', 'bot'] as const;
export const DRAFT_TONES = ['friendly', 'firm', 'formal'] as const;
export const CHANNELS = ['whatsApp', 'sms', 'mail', 'copy', 'share'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type Urgency = (typeof URGENCIES)[number];
type Status = (typeof STATUSES)[number];
export type Source = (typeof SOURCES)[number];
export type DraftTone = (typeof DRAFT_TONES)[number];
export type Channel = (typeof CHANNELS)[number];

/** Says which of two copies of a record is the later one. */
export interface Version {
  updatedAt: Instant;
  /** The id of the device that made the change. It breaks ties. */
  updatedBy: string;
}

export const isLaterVersion = (a: Version, b: Version): boolean =>
  a.updatedAt === b.updatedAt ? a.updatedBy > b.updatedBy : a.updatedAt > b.updatedAt;

export interface Item extends Version {
  id: string;
  title: string;
  personId: string | null;
  direction: Direction;
  dueAt: Due | null;
  urgency: Urgency;
  status: Status;
  createdAt: Instant;
  /** Set only while the status is done. */
  completedAt: Instant | null;
  /** Set only while the status is cancelled. */
  cancelledAt: Instant | null;
  postponeCount: number;
  source: Source;
  language: Language;
  note: string;
  /** The words that it was captured from, as they were typed. Empty for a promise from before they were kept. */
  typedText: string;
  /** The user's own reminder. */
  remindAt: Instant | null;
  turn: Turn | null;
  /** When the user last chased it, or chose to keep waiting on it. */
  revisitedAt: Instant | null;
}

export interface Person extends Version {
  id: string;
  name: string;
  phone: string | null;
  email: string | null;
  /** These three hold what came from people who were merged into this one. */
  aliases: readonly string[];
  otherPhones: readonly string[];
  otherEmails: readonly string[];
  createdAt: Instant;
}

export interface Postponement extends Version {
  id: string;
  itemId: string;
  fromDueAt: Due | null;
  toDueAt: Due;
  at: Instant;
}

/** A draft that was handed over or copied. */
export interface FollowUp extends Version {
  id: string;
  itemId: string;
  at: Instant;
  tone: DraftTone;
  language: Language;
  channel: Channel;
  /** The due date that it was about. A new one answers it. */
  dueAt: Due | null;
  /** When the user last said that no answer had come. */
  noAnswerAt: Instant | null;
}

/** How an item stood until `at`, when it changed in a way that neither it nor a postponement would show afterwards. */
export interface PastState extends Version {
  id: string;
  itemId: string;
  at: Instant;
  dueAt: Due | null;
  status: Status;
  closedAt: Instant | null;
}
