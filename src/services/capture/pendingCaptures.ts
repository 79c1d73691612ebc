import type { Db } from '@/data/database/open';
import { localValue } from '@/data/database/localValues';
import type { Writer } from '@/data/records/writer';
import type { Instant } from '@/domain/time/days';
import { LIMITS } from '@/domain/records/limits';
import type { Core, Undo } from '../core/types';

/** Text that came from outside the app. It becomes an item only when the user confirms it in Capture. */
export interface PendingCapture {
  id: string;
  text: string;
  source: 'share' | 'assistant' | 'bot';
  /** When it was written. */
  at: Instant;
}

type Incoming = Omit<PendingCapture, 'at'> & { at?: Instant };

/** Tell the user with `tooLongText`. */
export class CaptureTooLong extends Error {
  constructor() {
    super(`Captured text is limited to ${LIMITS.capturedTextLength} characters.`);
  }
}

/** How many ids are remembered after their capture left, so that a repeated delivery does not bring it back. */
const REMEMBERED = 200;

// Each text is a value of its own, so that adding one never rewrites the others.
const waitingIds = localValue<string[]>('pendingCaptures', []);
const settledIds = localValue<string[]>('settledCaptures', []);
const stored = (id: string) => localValue<PendingCapture | null>(`pendingCapture:${id}`, null);

export const readPendingCapture = (db: Db, id: string): Promise<PendingCapture | null> => stored(id).read(db);

/** Newest first. */
export async function listPendingCaptures(db: Db): Promise<PendingCapture[]> {
  const captures = await Promise.all((await waitingIds.read(db)).map((id) => readPendingCapture(db, id)));
  return captures.filter((capture) => capture !== null).sort((a, b) => b.at - a.at);
}

async function keepPendingCapture({ db }: Writer, capture: PendingCapture): Promise<void> {
  await stored(capture.id).write(db, capture);
  await waitingIds.write(db, [...new Set([capture.id, ...(await waitingIds.read(db))])]);
}

/** Says whether it was added: blank text and an id seen before are not. Throws CaptureTooLong past the limit. */
export async function addPendingCapture(
  writer: Writer,
  { id, text, source, at = writer.now }: Incoming,
): Promise<boolean> {
  if (text.length > LIMITS.capturedTextLength) throw new CaptureTooLong();
  if (!text.trim() || (await readPendingCapture(writer.db, id))) return false;
  if ((await settledIds.read(writer.db)).includes(id)) return false;
  await keepPendingCapture(writer, { id, text: text.trim(), source, at: Math.min(at, writer.now) });
  return true;
}

/** Adds those of a backup's that this device has neither waiting nor dealt with. Gives how many. */
export async function restorePendingCaptures(writer: Writer, captures: readonly PendingCapture[]): Promise<number> {
  const known = new Set([...(await waitingIds.read(writer.db)), ...(await settledIds.read(writer.db))]);
  const missing = captures.filter(({ id }) => !known.has(id));
  for (const capture of missing) await keepPendingCapture(writer, capture);
  return missing.length;
}

export async function removePendingCapture({ db }: Writer, id: string): Promise<void> {
  const remaining = (await waitingIds.read(db)).filter((each) => each !== id);
  await stored(id).write(db, null);
  await waitingIds.write(db, remaining);
  await settledIds.write(db, [id, ...(await settledIds.read(db))].slice(0, REMEMBERED));
}

export const restorePendingCapture = (core: Core, capture: PendingCapture): Promise<void> =>
  core.write('undo', (writer) => keepPendingCapture(writer, capture));

export async function discardPendingCapture(core: Core, capture: PendingCapture): Promise<Undo> {
  await core.write('app', (writer) => removePendingCapture(writer, capture.id));
  return () => restorePendingCapture(core, capture);
}
