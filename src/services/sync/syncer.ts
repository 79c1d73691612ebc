import { createStore, type StoreApi } from 'zustand/vanilla';
import { BULLETIN, type SyncPlace } from '@/domain/sync/places';
import { HOUR, MINUTE } from '@/domain/time/days';
import { SyncStoreError, type SyncStore } from '@/platform/syncStore/types';
import { takingTurns } from '../core/turns';
import type { Core, News } from '../core/types';
import { bookmark, FIRST_BOOKMARK } from './bookmark';
import type { reconcile } from './reconciling';
import type { Progress } from './run';
import { savedConnection, troubleIn, type Connection, type SyncStatus } from './status';

export interface Syncer {
  status: StoreApi<SyncStatus>;
  load(): Promise<void>;
  /** Compares with the whole folder. It never throws: trouble pauses sync until the next try. */
  syncNow(): Promise<void>;
  /** Takes in what other devices announced, unless a sync is under way. */
  look(): Promise<void>;
  /** Tries the place first, and changes nothing if it cannot be listed. */
  connect(place: SyncPlace, password?: string): Promise<void>;
  /** Tries the password first, and changes nothing if it is refused. */
  changePassword(place: SyncPlace, password: string): Promise<void>;
  disconnect(): Promise<void>;
}

/** The heavy part, which is loaded only once sync is on. */
export interface SyncEngine {
  openStore(place: SyncPlace, password: string): SyncStore;
  reconcile: typeof reconcile;
}

const PASSWORD_KEY = 'sync-password';
/** Fewer records than this pass unannounced, and the count moves on in steps of it. */
const PROGRESS_STEP = 10;
const LONGEST_QUIET = 24 * HOUR;
/** The time of a sync is stored only this often, as most syncs store nothing else. */
const NOTE_TIME_EVERY = 10 * MINUTE;
const CALM = { running: false, progress: null, paused: null, unreadable: 0, tooLarge: [] };

export function createSyncer(core: Core, loadEngine: () => Promise<SyncEngine>): Syncer {
  const status = createStore<SyncStatus>(() => ({ ...CALM, loaded: false, place: null, lastSyncAt: null }));
  const isOn = (): boolean => core.state.getState().device.syncEnabled;
  let [notedAt, waiting] = [-Infinity, 0];

  function show({ refused, quietUntil, ...connection }: Connection): void {
    status.setState({ ...connection, refused, quietUntil, loaded: true, ...(refused && { paused: 'refused' }) });
  }

  async function load(): Promise<void> {
    if (status.getState().loaded) return;
    const connection = await core.read(savedConnection.read);
    // Another caller may have been quicker, and a run takes a new `place` for a change of place.
    if (!status.getState().loaded) show(connection);
  }

  async function remember(connection: Connection): Promise<void> {
    await core.write('sync', ({ db }) => savedConnection.write(db, connection));
    show(connection);
  }

  const isAt = (place: SyncPlace | null): boolean => isOn() && status.getState().place === place;

  /** Turning sync off, or choosing another place, stops a run at its next transfer. */
  function onlyWhileAt(place: SyncPlace, store: SyncStore): SyncStore {
    function wanted(): SyncStore {
      if (!isAt(place)) throw new SyncStoreError('unreachable');
      return store;
    }
    return {
      list: async () => wanted().list(),
      read: async (id) => wanted().read(id),
      write: async (id, record) => wanted().write(id, record),
      delete: async (id) => wanted().delete(id),
    };
  }

  function onProgress(progress: Progress): void {
    if (progress.done % PROGRESS_STEP === 0) status.setState({ running: true, progress, paused: null });
  }

  async function syncWith(place: SyncPlace, whole: boolean): Promise<void> {
    const engine = await loadEngine();
    const store = onlyWhileAt(place, engine.openStore(place, (await core.secrets.get(PASSWORD_KEY)) ?? ''));
    const { unreadable, tooLarge } = await engine.reconcile(core, store, { whole, onProgress });
    if (!isAt(place)) return;
    const lastSyncAt = core.now();
    status.setState({
      ...CALM,
      lastSyncAt,
      unreadable: unreadable.length,
      tooLarge: tooLarge.map(({ title }) => title),
    });
    if (Math.abs(lastSyncAt - notedAt) < NOTE_TIME_EVERY) return;
    notedAt = lastSyncAt;
    await remember({ place, lastSyncAt });
  }

  async function pause(error: unknown): Promise<void> {
    const [{ place, lastSyncAt }, paused] = [status.getState(), troubleIn(error)];
    const waitMs = error instanceof SyncStoreError ? Math.min(error.waitMs, LONGEST_QUIET) : 0;
    status.setState({ paused });
    if (paused === 'refused') await remember({ place, lastSyncAt, refused: true });
    else if (waitMs) await remember({ place, lastSyncAt, quietUntil: core.now() + waitMs });
  }

  async function run(whole: boolean): Promise<void> {
    if (!isOn()) return;
    await load();
    const { place, refused, quietUntil = 0, paused } = status.getState();
    const quietFor = quietUntil - core.now();
    if (refused) return;
    if (quietFor > 0 && quietFor <= LONGEST_QUIET) return status.setState({ paused: 'busy' });
    if (!place) return status.setState({ paused: 'notFound' });
    if (whole) status.setState({ running: true });
    // Only a full comparison makes a missing folder again.
    await syncWith(place, whole || paused === 'notFound')
      .catch((error: unknown) => (isAt(place) ? pause(error) : undefined))
      .finally(() => status.setState({ running: false, progress: null }));
  }

  const takeTurn = takingTurns();
  function inTurn(whole: boolean): Promise<void> {
    waiting++;
    return takeTurn(() => run(whole))
      .catch(() => status.setState({ paused: 'failed' }))
      .finally(() => waiting--);
  }

  const callsForSync = (news: News): boolean =>
    news.type === 'wake' || (news.type === 'records' && news.origin !== 'sync');
  core.follow(
    (news) => isOn() && callsForSync(news),
    () => inTurn(false),
  );

  async function disconnect(): Promise<void> {
    await core.setDevice({ syncEnabled: false });
    await remember({ place: null, lastSyncAt: null });
    status.setState(CALM);
    notedAt = -Infinity;
    await core.secrets.remove(PASSWORD_KEY);
  }

  /** Nothing was queued while sync was off, and another folder holds other files. */
  async function startAfresh(): Promise<void> {
    await core.write('sync', ({ db }) => bookmark.write(db, FIRST_BOOKMARK));
  }

  return {
    status,
    load,
    disconnect,
    syncNow: () => inTurn(true),
    look: async () => void (waiting || (await inTurn(false))),
    async changePassword(place, password) {
      await (await loadEngine()).openStore(place, password).read(BULLETIN);
      await takeTurn(async () => {
        if (!isAt(place)) return;
        await core.secrets.set(PASSWORD_KEY, password);
        await remember({ place, lastSyncAt: status.getState().lastSyncAt });
        status.setState({ paused: null });
      });
      void inTurn(false);
    },
    async connect(place, password = '') {
      await (await loadEngine()).openStore(place, password).list();
      // First, so that no kill midway can leave one place's password with another's address.
      await disconnect();
      await takeTurn(startAfresh);
      if (password) await core.secrets.set(PASSWORD_KEY, password);
      await remember({ place, lastSyncAt: null });
      await core.setDevice({ syncEnabled: true });
      void inTurn(true);
    },
  };
}
