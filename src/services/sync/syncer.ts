import { createStore, type StoreApi } from 'zustand/vanilla';
import { localValue } from '@/data/database/localValues';
import { MINUTE, type Instant } from '@/domain/time/days';
import type { SyncPlace } from '@/domain/sync/places';
import { SyncStoreError, type StoreTrouble, type SyncStore } from '@/platform/syncStore/types';
import { takingTurns } from '../core/turns';
import type { Core, News } from '../core/types';

export interface SyncStatus {
  /** False until the stored place and time have been read. */
  loaded: boolean;
  place: SyncPlace | null;
  running: boolean;
  lastSyncAt: Instant | null;
  paused: StoreTrouble | 'failed' | null;
  unreadable: number;
}

export interface Syncer {
  status: StoreApi<SyncStatus>;
  load(): Promise<void>;
  /** Never throws: trouble pauses sync until the next try. */
  syncNow(): Promise<void>;
  /** Tries the place first, and changes nothing if it cannot be listed. */
  connect(place: SyncPlace, password?: string): Promise<void>;
  disconnect(): Promise<void>;
}

/** The heavy part, which is loaded only once sync is on. */
export interface SyncEngine {
  openStore(place: SyncPlace, password: string): SyncStore;
  reconcile(core: Core, store: SyncStore): Promise<string[]>;
  pushOutbox(core: Core, store: SyncStore): Promise<void>;
}

const PASSWORD_KEY = 'sync-password';
/** For this long after everything was compared, a change only sends itself. */
const FRESH_MS = 2 * MINUTE;
const saved = localValue<Pick<SyncStatus, 'place' | 'lastSyncAt'>>('sync', { place: null, lastSyncAt: null });

export const troubleIn = (error: unknown): StoreTrouble | 'failed' =>
  error instanceof SyncStoreError ? error.trouble : 'failed';

export function createSyncer(core: Core, loadEngine: () => Promise<SyncEngine>): Syncer {
  const calm = { running: false, paused: null, unreadable: 0 };
  const status = createStore<SyncStatus>(() => ({ ...calm, loaded: false, place: null, lastSyncAt: null }));
  const isOn = (): boolean => core.state.getState().device.syncEnabled;
  let session: { store: SyncStore; comparedAt: Instant } | undefined;

  async function load(): Promise<void> {
    if (!status.getState().loaded) status.setState({ ...(await core.read(saved.read)), loaded: true });
  }

  async function remember(place: SyncPlace | null, lastSyncAt: Instant | null): Promise<void> {
    await core.write('sync', ({ db }) => saved.write(db, { place, lastSyncAt }));
    status.setState({ ...calm, place, lastSyncAt, loaded: true });
  }

  /** Turning sync off, or choosing another place, stops a run at its next transfer. */
  function onlyWhileAt(place: SyncPlace, store: SyncStore): SyncStore {
    function wanted(): SyncStore {
      if (!isOn() || status.getState().place !== place) throw new SyncStoreError('unreachable');
      return store;
    }
    return {
      list: async () => wanted().list(),
      read: async (id) => wanted().read(id),
      write: async (id, record) => wanted().write(id, record),
      delete: async (id) => wanted().delete(id),
    };
  }

  async function run(mayOnlySend: boolean): Promise<void> {
    if (!isOn()) return;
    await load();
    const { place } = status.getState();
    const isCurrent = (): boolean => status.getState().place === place;
    status.setState({ running: true });
    try {
      if (!place) throw new SyncStoreError('notFound');
      const engine = await loadEngine();
      if (mayOnlySend && session && Math.abs(core.now() - session.comparedAt) < FRESH_MS) {
        return await engine.pushOutbox(core, session.store);
      }
      const store = onlyWhileAt(place, engine.openStore(place, (await core.secrets.get(PASSWORD_KEY)) ?? ''));
      const unreadable = await engine.reconcile(core, store);
      if (!isCurrent()) return;
      session = unreadable.length ? undefined : { store, comparedAt: core.now() };
      await remember(place, core.now());
      status.setState({ unreadable: unreadable.length });
    } catch (error) {
      session = undefined;
      if (isCurrent()) status.setState({ paused: troubleIn(error) });
    } finally {
      status.setState({ running: false });
    }
  }

  const takeTurn = takingTurns();
  const inTurn = (mayOnlySend: boolean): Promise<void> =>
    takeTurn(() => run(mayOnlySend)).catch(() => status.setState({ paused: 'failed' }));

  const callsForSync = (news: News): boolean =>
    news.type === 'wake' || (news.type === 'records' && news.origin !== 'sync');
  core.follow(
    (news) => isOn() && callsForSync(news),
    (news) => inTurn(news.every(({ type }) => type === 'records')),
  );

  async function disconnect(): Promise<void> {
    await core.setDevice({ syncEnabled: false });
    session = undefined;
    await remember(null, null);
    await core.secrets.remove(PASSWORD_KEY);
  }

  return {
    status,
    load,
    disconnect,
    syncNow: () => inTurn(false),
    async connect(place, password = '') {
      await (await loadEngine()).openStore(place, password).list();
      // First, so that no kill midway can leave one place's password with another's address.
      await disconnect();
      if (password) await core.secrets.set(PASSWORD_KEY, password);
      await remember(place, null);
      await core.setDevice({ syncEnabled: true });
      void inTurn(false);
    },
  };
}
