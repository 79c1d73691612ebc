import { findWaiting } from '@/data/integrations/deliveries';
import type { Writer } from '@/data/records/writer';
import { ITEM_EVENTS, type ItemEvent } from '@/domain/integrations/webhooks';
import type { ItemDraft } from '@/domain/ledger/itemDraft';
import { startProDevice } from '@/testing/proDevice';
import { anItem } from '@/testing/records';
import { DAILY } from '@/testing/repeats';
import { writeUndoably } from '../core/undo';
import { applyTap, type Tap } from '../items/alertAndWidgetTaps';
import { finishItems, reopenItems, skipItems, snoozeItems } from '../items/changes';

async function listenTo(events: readonly ItemEvent[], draft: Partial<ItemDraft> = {}) {
  const phone = await startProDevice(async () => null);
  const { core, clock, integrations } = phone;
  const id = await phone.capture({ dueAt: '2027-01-06', ...draft });
  await integrations.webhooks.save({ url: 'https://hooks.test/in', events: [...events], enabled: true });
  const [hook] = await integrations.webhooks.list();
  const queued = async () => (await core.read((db) => findWaiting(db, hook.id))).map(({ body }) => JSON.parse(body));
  return {
    id,
    queued,
    /** As "done 06", with the day of the month on which the promise is due. */
    heard: async () => (await queued()).map(({ type, data }) => `${type.slice(5)} ${data.dueDay.slice(8)}`),
    async press(change: (writer: Writer, ids: string[]) => Promise<unknown>) {
      clock.now += 1000;
      return (await writeUndoably(core, (writer) => change(writer, [id])))!;
    },
    tap: (action: Tap['action'], itemId: string) =>
      applyTap(core, { key: action, action, itemId, at: (clock.now += 2000), origin: 'widget' }),
  };
}

test('Done, Undo, Done says that the promise was reopened between, and so does History', async () => {
  const { press, heard } = await listenTo(['item.done']);
  const undoDone = await press(finishItems);
  await undoDone();
  await press(finishItems);
  const undoReopening = await press(reopenItems);
  await undoReopening();
  expect(await heard()).toEqual(['done 06', 'reopened 06', 'done 06', 'reopened 06', 'done 06']);
});

test('undoing a snooze does not report a promise late again', async () => {
  const { press, heard } = await listenTo(ITEM_EVENTS, { dueAt: '2027-01-04' });
  const undo = await press(snoozeItems);
  await undo();
  expect(await heard()).toEqual([]);
});

test.each([
  ['item.created', ['created 07', 'created 08', 'withdrawn 07', 'withdrawn 08']],
  ['item.done', []],
] as const)('promises that are saved and undone at once, for one who chose %s', async (event, expected) => {
  const { press, heard } = await listenTo([event]);
  const undo = await press((writer) =>
    writer.add('item', [anItem({ dueAt: '2027-01-07' }), anItem({ dueAt: '2027-01-08' })]),
  );
  await undo();
  expect(await heard()).toEqual(expected);
});

describe('a series', () => {
  test('reports its next turn, withdraws it on Undo, and reports it afresh', async () => {
    const { id, press, heard, queued } = await listenTo(ITEM_EVENTS, { repeat: DAILY });
    const undo = await press(finishItems);
    await undo();
    await press(finishItems);
    expect(await heard()).toEqual(['done 06', 'created 07', 'reopened 06', 'withdrawn 07', 'done 06', 'created 07']);
    expect(new Set((await queued()).map(({ data }) => data.seriesId))).toEqual(new Set([id]));
  });

  test('reports no skipped turn as done', async () => {
    const { press, heard } = await listenTo(ITEM_EVENTS, { repeat: DAILY });
    await press(skipItems);
    const undoReopening = await press(reopenItems);
    await undoReopening();
    expect(await heard()).toEqual(['created 07', 'withdrawn 07', 'created 07']);
  });

  test('takes back a widget’s tick on a turn that was still to come', async () => {
    const { id, tap, heard } = await listenTo(['item.done'], { repeat: DAILY });
    await tap('done', `${id}-on-2027-01-08`);
    await tap('undo', `${id}-on-2027-01-08`);
    expect(await heard()).toEqual(['done 08', 'withdrawn 08']);
  });
});
