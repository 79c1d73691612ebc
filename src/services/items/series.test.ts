import type { Writer } from '@/data/records/writer';
import { selectRecords } from '@/data/records/storage';
import type { ItemDraft } from '@/domain/ledger/itemDraft';
import { dueDay, dueTime, makeDue } from '@/domain/time/due';
import { at, moveTo } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { DAILY, repeatOf } from '@/testing/repeats';
import { writeUndoably } from '../core/undo';
import { mergePeople } from '../people/changes';
import { applyTap, type Tap } from './alertAndWidgetTaps';
import { cancelItems, deleteItems, finishItems, reopenItems, skipItems, snoozeItems } from './changes';
import { editItem } from './editing';
import { readItems } from './reading';

const MONTHLY = repeatOf({ unit: 'month', every: 1, day: 30 });
const THURSDAYS = repeatOf({ unit: 'week', every: 1, weekdays: [4] });

async function startSeries(fields: Partial<ItemDraft>) {
  const device = await startDevice();
  const { core } = device;
  const id = await device.capture(fields);
  const open = () => device.state().open[0]!;
  return {
    ...device,
    id,
    open,
    press: (change: (writer: Writer, ids: string[]) => Promise<unknown>, on = open().id) =>
      writeUndoably(core, (writer) => change(writer, [on])),
    tap: (action: Tap['action'], day: string, time: string) =>
      applyTap(core, { key: action + day + time, action, itemId: `${id}-on-${day}`, at: at(time), origin: 'widget' }),
    /** Every stored item, as "01-06 done". */
    all: async () =>
      (await core.read((db) => selectRecords(db, 'item')))
        .map(({ dueAt, status, turn }) => `${dueDay(dueAt!).slice(5)} ${status}${turn ? '' : ' alone'}`)
        .sort(),
  };
}

describe('closing', () => {
  test('the 30th falls on the last day of February, and comes back', async () => {
    const { press, all } = await startSeries({ repeat: MONTHLY });
    await press(finishItems);
    await press(finishItems);
    expect(await all()).toEqual(['01-30 done', '02-28 done', '03-30 open']);
  });

  test('a late daily turn opens today’s, and none in the past', async () => {
    const { press, all, open } = await startSeries({ repeat: DAILY, dueAt: '2027-01-03' });
    await press(finishItems);
    expect(await all()).toEqual(['01-03 done', '01-06 open']);
    expect(open().turn?.passedOver).toBe(2);
  });

  test('the next turn takes neither the note nor the move', async () => {
    const { press, open } = await startSeries({ repeat: THURSDAYS, note: 'ref', urgency: 'high' });
    await press(snoozeItems);
    await press(skipItems);
    expect(open()).toMatchObject({ dueAt: '2027-01-14', note: '', postponeCount: 0, urgency: 'high' });
  });

  test('Undo takes back both turns, and Cancel ends the series', async () => {
    const { press, all } = await startSeries({ repeat: DAILY });
    await (
      await press(finishItems)
    )?.();
    expect(await all()).toEqual(['01-06 open']);
    await press(finishItems);
    await press(cancelItems);
    expect(await all()).toEqual(['01-06 done', '01-07 cancelled']);
  });

  test('a timed series keeps its clock time after a flight', async () => {
    const { press, open } = await startSeries({ repeat: DAILY, dueAt: makeDue('2027-01-07', '09:00') });
    moveTo('Europe/London');
    await press(finishItems);
    expect(open().dueAt).toBe(makeDue('2027-01-08', '09:00'));
  });
});

test('a reminder that came with the series comes with each turn, and a later one does not', async () => {
  const { press, core, open } = await startSeries({ repeat: THURSDAYS, remindAt: at('2027-01-06T20:00') });
  await editItem(core, open().id, { remindAt: at('2027-01-06T11:00') });
  await press(finishItems);
  expect(open().remindAt).toBe(at('2027-01-13T20:00'));
  await editItem(core, open().id, { remindAt: null }, 'rest');
  await press(finishItems);
  expect(open().remindAt).toBeNull();
});

describe('reopening and deleting', () => {
  test('the last turn takes the place of the untouched next, and an older one comes back alone', async () => {
    const { press, all, id } = await startSeries({ repeat: DAILY });
    await press(finishItems);
    await press(reopenItems, id);
    expect(await all()).toEqual(['01-06 open']);
    await press(finishItems);
    await press(finishItems);
    await press(reopenItems, id);
    expect(await all()).toEqual(['01-06 open alone', '01-07 done', '01-08 open']);
  });

  test('reopening never removes a turn that was edited', async () => {
    const { press, all, id, core, open } = await startSeries({ repeat: DAILY });
    await press(finishItems);
    await editItem(core, open().id, { title: 'With the annex' });
    await press(reopenItems, id);
    expect(await all()).toEqual(['01-06 open alone', '01-07 open']);
  });

  test('deleting one turn opens the next, and deleting the rest does not', async () => {
    const { press, all } = await startSeries({ repeat: DAILY });
    await press(deleteItems);
    expect(await all()).toEqual(['01-07 open']);
    await press((writer, ids) => deleteItems(writer, ids, 'rest'));
    expect(await all()).toEqual([]);
  });
});

describe('editing', () => {
  test('an edit of one turn is not handed on, and one of the rest is', async () => {
    const { press, core, open } = await startSeries({ repeat: THURSDAYS, title: 'Report' });
    await editItem(core, open().id, { title: 'Annual report', dueAt: '2027-01-10' }, 'one');
    await editItem(core, open().id, { urgency: 'high' }, 'rest');
    await press(finishItems);
    expect(open()).toMatchObject({ title: 'Report', urgency: 'high', dueAt: '2027-01-14' });
    await editItem(core, open().id, { dueAt: makeDue('2027-01-12', '15:00') }, 'rest');
    await press(finishItems);
    expect([dueDay(open().dueAt!), dueTime(open().dueAt!)]).toEqual(['2027-01-19', '15:00']);
  });

  test('a series that is moved back loses no day', async () => {
    const { press, core, open } = await startSeries({ repeat: DAILY, dueAt: '2027-01-07' });
    await press(finishItems);
    await editItem(core, open().id, { dueAt: '2027-01-07' }, 'rest');
    await press(finishItems);
    expect(open().dueAt).toBe('2027-01-08');
  });

  test('the usual person is followed through a merge', async () => {
    const { press, core, open, capture, state } = await startSeries({
      repeat: DAILY,
      person: { id: null, name: 'Sam' },
    });
    const sam = open().personId!;
    await editItem(core, open().id, { person: null }, 'one');
    await capture({ person: { id: null, name: 'Samuel' } });
    const samuel = state().open[1]!.personId!;
    await mergePeople(core, sam, samuel);
    await press(finishItems);
    expect(open().personId).toBe(samuel);
  });
});

describe('taps that waited', () => {
  test('each closes the turn that it names, at its own time', async () => {
    const { tap, all, openAt, state, press } = await startSeries({ repeat: DAILY });
    await press(finishItems);
    await openAt('2027-01-12T10:00');
    await tap('done', '2027-01-07', '2027-01-07T12:00');
    await tap('done', '2027-01-10', '2027-01-10T12:00');
    await tap('done', '2027-01-11', '2027-01-11T12:00');
    expect(await tap('done', '2027-01-09', '2027-01-11T12:01')).toBe(false);
    expect(await all()).toEqual([
      '01-06 done',
      '01-07 done',
      '01-08 cancelled',
      '01-10 done',
      '01-11 done',
      '01-12 open',
    ]);
    expect(state().done.map(({ completedAt }) => completedAt)).toContain(at('2027-01-10T12:00'));
  });

  test('a later turn of a counted series closes or moves alone, and does not come again', async () => {
    const { tap, all, press } = await startSeries({ repeat: { ...DAILY, count: 4 } });
    await tap('done', '2027-01-07', '2027-01-06T10:00');
    await tap('snooze', '2027-01-09', '2027-01-06T10:00');
    expect(await all()).toEqual(['01-06 open', '01-07 done', '01-10 open alone']);
    await press(finishItems);
    await press(finishItems);
    expect(await all()).toEqual(['01-06 done', '01-07 done', '01-08 done', '01-10 open alone']);
  });

  test('a link to a coming turn shows the open one', async () => {
    const { core, id } = await startSeries({ repeat: DAILY });
    expect(await readItems(core, [`${id}-on-2027-01-09`])).toMatchObject([{ id }]);
  });
});
