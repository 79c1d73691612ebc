import { findLiveWebhooks, lateSweptTo, queueCalls } from '@/data/integrations/connections';
import type { Change } from '@/data/records/saving';
import { findRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import { groupBy } from '@/domain/common/collections';
import { happeningsIn, isWanted, payloadOf, type Happening, type ItemState } from '@/domain/integrations/itemEvents';
import type { Webhook } from '@/domain/integrations/webhooks';
import { lineageOf, livesOf, type Revision } from '@/domain/merge/revision';
import { editsOf, netEdits } from '@/domain/records/kinds';
import type { Item } from '@/domain/records/types';
import type { Origin } from '../core/types';

/** These repeat changes that were reported where they were made. */
const SILENT: readonly Origin[] = ['sync', 'import'];

export async function queueHappenings(
  { db, now }: Writer,
  webhooks: Webhook[],
  happenings: Happening[],
): Promise<void> {
  const wanted = happenings.flatMap((happening) =>
    webhooks.filter(({ events }) => isWanted(events, happening)).map(({ id }) => ({ ...happening, webhookId: id })),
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
    id: `msg_${webhookId}_${event.slice('item.'.length)}_${item.id}_${Math.max(item.updatedAt, now)}`.replace(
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

const isUnmade = (revision: Revision): boolean =>
  livesOf(lineageOf(revision).life).every(({ fate }) => fate === 'unmade');

const stateOf = (item: Item | null | undefined, revision: Revision | undefined): ItemState =>
  item ?? (!revision || isUnmade(revision) ? 'unmade' : 'deleted');

/** A step inside the transaction that made the edits. */
export async function queueItemEvents(writer: Writer, origin: Origin): Promise<void> {
  if (SILENT.includes(origin)) return;
  const changes = writer.changes.filter((change): change is Change<'item'> => change.kind === 'item');
  const webhooks = changes.length ? await findLiveWebhooks(writer.db) : [];
  if (!webhooks.length) return;
  const [edits, sweptTo] = [netEdits(editsOf('item', writer.edits)), await lateSweptTo.read(writer.db)];
  const happenings = [...groupBy(changes, ({ revision }) => revision.id)].flatMap(([id, ofItem]) => {
    const [was, revision] = [ofItem[0]?.was, ofItem.at(-1)?.revision];
    return happeningsIn(stateOf(was?.record, was?.revision), stateOf(edits.get(id)?.after, revision), sweptTo);
  });
  // Undoing a snooze brings back a lateness that was reported already.
  const news = happenings.filter(({ event }) => origin !== 'undo' || event !== 'item.late');
  await queueHappenings(writer, webhooks, news);
}
