import { createStore } from 'zustand/vanilla';
import { openDatabase, type Database } from '@/data/database/open';
import { beginWriting } from '@/data/records/writer';
import { dayOf } from '@/domain/time/days';
import { DEFAULT_DEVICE_SETTINGS, DEFAULT_SETTINGS } from '@/domain/records/settings';
import { keepThePast } from '../history/keepingThePast';
import { createNewsroom } from './newsroom';
import { fillOutboxes } from './outboxes';
import { loadThisDevice, saveDeviceSettings } from './thisDevice';
import { takingTurns } from './turns';
import type { Core, CorePlatform, CoreState } from './types';
import { applyEdits, loadWorkingSet, rereadFollowUps } from './workingSet';

export function createCore(platform: CorePlatform): Core {
  const newsroom = createNewsroom(platform.reportFailure);
  const readClock = (): Pick<CoreState, 'now' | 'today'> => ({ now: platform.now(), today: dayOf(platform.now()) });
  const readRegion = (): Pick<CoreState, 'locale' | 'twelveHours'> => ({
    locale: platform.locale(),
    twelveHours: platform.twelveHours(),
  });
  const dayAndZone = (): string => `${dayOf(platform.now())} ${new Date(platform.now()).getTimezoneOffset()}`;

  const state = createStore<CoreState>(() => ({
    ...readClock(),
    open: [],
    done: [],
    followUps: new Map(),
    people: new Map(),
    settings: DEFAULT_SETTINGS,
    device: DEFAULT_DEVICE_SETTINGS,
    deviceId: '',
    ...readRegion(),
  }));

  let loadedFor = '';
  async function load({ db }: Database): Promise<void> {
    const [clock, loadingFor] = [readClock(), dayAndZone()];
    state.setState({ ...clock, ...(await loadWorkingSet(db, clock.today)) });
    loadedFor = loadingFor;
  }

  async function open(): Promise<Database> {
    const [database] = await Promise.all([
      platform.openSqlite().then(openDatabase),
      loadThisDevice(platform).then(state.setState),
    ]);
    await load(database);
    return database;
  }

  // A failed start stays failed: nothing may be written over data that could not be read.
  let opening: Promise<Database> | undefined;
  const takeTurn = takingTurns();
  const inTurn = <T>(work: (database: Database) => Promise<T>): Promise<T> =>
    takeTurn(async () => work(await (opening ??= open())));

  return {
    ...newsroom,
    state,
    secrets: platform.secrets,
    now: platform.now,
    newId: platform.newId,
    start: async () => void (await (opening ??= open())),
    read: (query) => inTurn(({ db }) => query(db)),

    write: (origin, work) =>
      inTurn(async ({ db, transaction }) => {
        const { deviceId, device } = state.getState();
        const { writer, finish } = beginWriting(db, platform.now(), deviceId, device.syncEnabled);
        const [result, reread] = await transaction(async () => {
          const value = await work(writer);
          await keepThePast(writer, origin, platform.newId);
          await finish();
          await fillOutboxes(writer, origin, state.getState());
          return [value, await rereadFollowUps(db, writer.edits)] as const;
        });
        if (writer.edits.length) {
          state.setState((current) => ({ ...applyEdits(current, writer.edits, current.today), ...reread }));
          newsroom.announce({ type: 'records', origin, edits: writer.edits });
        } else newsroom.announce({ type: 'local' });
        return result;
      }),

    setDevice: (changed) =>
      inTurn(async () => {
        const device = { ...state.getState().device, ...changed };
        await saveDeviceSettings(platform, device);
        state.setState({ device });
        newsroom.announce({ type: 'device', changed });
      }),

    wake: (reason) =>
      inTurn(async (database) => {
        const turnedOver = loadedFor !== dayAndZone();
        if (turnedOver) await load(database);
        state.setState({ ...readClock(), ...readRegion() });
        if (reason || turnedOver) newsroom.announce({ type: 'wake', reason: reason ?? 'clock' });
      }),
  };
}
