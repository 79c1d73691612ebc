import { closedAt } from '@/data/ledger/history';
import { findClosedTurns } from '@/data/ledger/series';
import { findRecords } from '@/data/records/storage';
import { findVersions } from '@/data/records/versions';
import type { Item } from '@/domain/records/types';
import type { Instant } from '@/domain/time/days';
import { createMemoryCalendar } from '@/platform/calendar/memory';
import { createMemoryScheduler } from '@/platform/scheduler/memory';
import type { MemoryConnection } from '@/platform/sqlite/memory';
import { createCore } from '@/services/core/createCore';
import { createMemoryPlatform } from '@/services/core/memory';
import type { Core, Undo } from '@/services/core/types';
import { createNudger } from '@/services/nudges/nudger';
import { createPlanStore, type PlanStore } from '@/services/nudges/planStore';

export interface Device {
  core: Core;
  database: Promise<MemoryConnection>;
  plan: PlanStore;
  scheduler: ReturnType<typeof createMemoryScheduler>;
  /** How far its clock is from the story's. */
  clock: { error: number };
  lastUndo: Undo | null;
  /** What steps add to the device's output, such as the last `draft`. */
  output: Record<string, unknown>;
}

/** All that the steps of one story share. */
export interface Stage {
  now: Instant;
  devices: Map<string, Device>;
  folder: Map<string, string>;
  backups: Map<string, string>;
  /** By the name that `as` gave it. */
  promises: Map<string, { id: string; seriesId?: string }>;
}

async function startDevice(stage: Stage, name: string): Promise<Device> {
  const clock = { error: 0 };
  const platform = createMemoryPlatform(() => stage.now + clock.error, name);
  const [core, database] = [createCore(platform), platform.openSqlite()];
  const [plan, scheduler] = [createPlanStore(), createMemoryScheduler(core.now)];
  const device: Device = { core, database, plan, scheduler, clock, lastUndo: null, output: {} };
  await core.setDevice({ syncEnabled: true });
  createNudger(core, { scheduler, calendar: createMemoryCalendar() }, plan);
  return device;
}

export async function setStage(names: readonly string[], now: Instant): Promise<Stage> {
  const stage: Stage = { now, devices: new Map(), folder: new Map(), backups: new Map(), promises: new Map() };
  for (const name of names) stage.devices.set(name, await startDevice(stage, name));
  return stage;
}

/** From now on, `name` stands for this promise and for every turn of its series. */
export async function namePromise(stage: Stage, { core }: Device, name: string, id: string): Promise<void> {
  const [item] = await core.read((db) => findRecords(db, 'item', [id]));
  stage.promises.set(name, { id, seriesId: item?.turn?.seriesId });
}

export const nameOf = ({ promises }: Stage, { id, turn }: Item): string | null =>
  [...promises].find(([, named]) => named.id === id || (turn && named.seriesId === turn.seriesId))?.[0] ?? null;

/** In a series, the turn that is open on this device. */
function idOfPromise(stage: Stage, { core }: Device, name: string): string {
  const named = stage.promises.get(name);
  if (!named) throw new Error(`no promise was captured as "${name}"`);
  return core.state.getState().open.find(({ turn }) => turn && turn.seriesId === named.seriesId)?.id ?? named.id;
}

/** The same, for what a user can do only to a promise that has reached the device. */
export async function idOfPromiseHere(stage: Stage, device: Device, name: string): Promise<string> {
  const id = idOfPromise(stage, device, name);
  const known = await device.core.read((db) => findVersions(db, 'item', [id]));
  if (!known.has(id)) throw new Error(`"${name}" has not reached this device`);
  return id;
}

/** The same, for a tap that waited. It names the turn that was open when it was made, though that has closed since. */
export async function idOfPromiseAt(stage: Stage, device: Device, name: string, at: Instant): Promise<string> {
  const seriesId = stage.promises.get(name)?.seriesId;
  const closed = seriesId ? await device.core.read((db) => findClosedTurns(db, seriesId)) : [];
  return closed.filter((turn) => closedAt(turn) >= at).at(-1)?.id ?? idOfPromise(stage, device, name);
}
