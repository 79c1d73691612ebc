import { findLiveWebhooks, lateSweptTo, queueCalls } from '@/data/integrations/connections';
import { findRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import { happeningsIn, payloadOf, type Happening } from '@/domain/integrations/itemEvents';
import type { Webhook } from '@/domain/integrations/webhooks';
import { editsOf } from '@/domain/records/kinds';
import type { Origin } from '../core/types';

/** These repeat or take back changes that were reported where they were made. */
const SILENT: readonly Origin[] = ['sync', 'import', 'undo'];

export async function queueHappenings(
  { db, now }: Writer,
  webhooks: Webhook[],
  happenings: Happening[],
): Promise<void> {
  const wanted = happenings.flatMap((happening) =>
    webhooks
      .filter(({ events }) => events.includes(happening.event))
      .map(({ id }) => ({ ...happening, webhookId: id })),
  );
  if (!wanted.length) return;
  const people = await findRecords(
    db,
    'person',
    wanted.flatMap(({ item }) => item.personId ?? []),
  );
  const names = new Map(people.map(({ id, name }) => [id, name]));
  const calls = wanted.map(({ webhookId, event, item }) => ({
    // One id for one event, in signs that a header can carry, whatever an imported item's id holds.
    id: `msg_${webhookId}_${event.slice('item.'.length)}_${item.id}_${item.updatedAt}`.replace(
      /[^\w-]/g,
      (sign) => `~${sign.charCodeAt(0)}`,
    ),
    webhookId,
    event,
    label: item.title,
    body: payloadOf({ event, item }, names.get(item.personId ?? ''), now),
  }));
  await queueCalls(db, calls, now);
}

/** A step inside the transaction that made the edits. */
export async function queueItemEvents(writer: Writer, origin: Origin): Promise<void> {
  const edits = SILENT.includes(origin) ? [] : editsOf('item', writer.edits);
  const webhooks = edits.length ? await findLiveWebhooks(writer.db) : [];
  if (webhooks.length) await queueHappenings(writer, webhooks, happeningsIn(edits, await lateSweptTo.read(writer.db)));
}
