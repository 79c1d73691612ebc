import type { Writer } from '@/data/records/writer';
import { statesToKeep } from '@/domain/history/pastStates';
import type { Origin } from '../core/types';

/** Undo erases its change, sync and import bring their own past, and a tap from outside is dated when it was made. */
const REWRITING: readonly Origin[] = ['app', 'reminders'];

/** Runs inside each transaction, so that no change has to remember it. */
export async function keepThePast(writer: Writer, origin: Origin, newId: () => string): Promise<void> {
  const states = REWRITING.includes(origin) ? statesToKeep(writer.edits, writer.now) : [];
  if (!states.length) return;
  await writer.add(
    'pastState',
    states.map(({ itemId, at, dueAt, status, closedAt }) => ({ id: newId(), itemId, at, dueAt, status, closedAt })),
  );
}
