import { localValue } from '@/data/database/localValues';
import type { SyncPlace } from '@/domain/sync/places';
import type { Instant } from '@/domain/time/days';
import { SyncStoreError, type StoreTrouble } from '@/platform/syncStore/types';
import type { Progress } from './run';

export type Pause = StoreTrouble | 'failed';

/** What outlasts a restart. */
export interface Connection {
  place: SyncPlace | null;
  lastSyncAt: Instant | null;
  /** The password is not tried again until it is changed, as some servers block an address for it. */
  refused?: boolean;
  /** The server asked to be left alone until then. */
  quietUntil?: Instant;
}

export interface SyncStatus extends Connection {
  /** False until the connection has been read. */
  loaded: boolean;
  /** A sync that the user asked for, or one with much to do, is under way. */
  running: boolean;
  progress: Progress | null;
  paused: Pause | null;
  unreadable: number;
  /** The titles of what the server refused for its size. */
  tooLarge: string[];
}

export const savedConnection = localValue<Connection>('sync', { place: null, lastSyncAt: null });

export const troubleIn = (error: unknown): Pause => (error instanceof SyncStoreError ? error.trouble : 'failed');

/** The others pass by themselves. */
export const needsTheUser = (pause: Pause): boolean => pause !== 'unreachable' && pause !== 'busy';
