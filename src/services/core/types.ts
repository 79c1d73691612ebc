import type { StoreApi } from 'zustand/vanilla';
import type { Db } from '@/data/database/open';
import type { Writer } from '@/data/records/writer';
import type { Day, Instant } from '@/domain/time/days';
import type { Edit } from '@/domain/records/kinds';
import type { FollowUp, Item, Person } from '@/domain/records/types';
import type { DeviceSettings, Settings } from '@/domain/records/settings';
import type { SqlConnection } from '@/platform/sqlite/types';
import type { TextStore } from '@/platform/storage/types';

/** The part of the database that stays in memory. The rest of history is queried. */
export interface WorkingSet {
  /** In ledger order. */
  open: readonly Item[];
  /** At least every done item that was completed or due in the last seven days, or is due later. */
  done: readonly Item[];
  /** By item id, the latest follow-up of at least every open item. */
  followUps: ReadonlyMap<string, FollowUp>;
  people: ReadonlyMap<string, Person>;
  settings: Settings;
}

export interface CoreState extends WorkingSet {
  /** Moves on once a minute, for screens. Services ask `core.now()`. */
  now: Instant;
  today: Day;
  device: DeviceSettings;
  deviceId: string;
  locale: string;
  twelveHours: boolean;
}

export type Origin = 'app' | 'undo' | 'notification' | 'widget' | 'reminders' | 'sync' | 'import';

type WakeReason = 'launch' | 'resume' | 'background' | 'clock';

export type News =
  | { type: 'records'; origin: Origin; edits: readonly Edit[] }
  /** A write that changed no record, only what stays on this device. */
  | { type: 'local' }
  | { type: 'device'; changed: Partial<DeviceSettings> }
  /** `clock` is a change of day or time zone. */
  | { type: 'wake'; reason: WakeReason }
  /** The nudge plan was rebuilt. */
  | { type: 'plan' };

export type Undo = () => Promise<void>;

export interface Core {
  state: StoreApi<CoreState>;
  secrets: TextStore;
  now(): Instant;
  newId(): string;
  /** Opens the database and fills `state`, once. Reads and writes wait for it by themselves. */
  start(): Promise<void>;
  /** Reads and writes take turns, so never await one inside another. */
  read<T>(query: (db: Db) => Promise<T>): Promise<T>;
  /** One transaction. Once it is saved, `state` changes and the write is announced. */
  write<T>(origin: Origin, work: (writer: Writer) => Promise<T>): Promise<T>;
  setDevice(changed: Partial<DeviceSettings>): Promise<void>;
  /** Catches `state` up with the clock. It announces `reason`, or else only a change of day or zone. */
  wake(reason?: WakeReason): Promise<void>;
  announce(news: News): void;
  /** Hears each piece of news at once. Returns a way to stop. */
  listen(listener: (news: News) => void): () => void;
  /** Runs `job` shortly after wanted news, one run at a time, with all the news since its last run. */
  follow(wants: (news: News) => boolean, job: (news: News[]) => Promise<void>): void;
  /** Runs the jobs that are waiting, and resolves when none is left. Headless work awaits it before it ends. */
  settled(): Promise<void>;
}

export interface CorePlatform {
  openSqlite(): Promise<SqlConnection>;
  preferences: TextStore;
  secrets: TextStore;
  now(): Instant;
  newId(): string;
  locale(): string;
  twelveHours(): boolean;
  /** Told when a follower's job throws. */
  reportFailure(error: unknown): void;
}
