import fc from 'fast-check';
import { summariseTally } from '@/data/ledger/tallies';
import { tallyOf } from '@/domain/people/personRecord';
import { addDays, endOfDay, HOUR } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { anItem, aPerson } from '@/testing/records';
import { deleteItems, finishItems, moveItems, reopenItems } from '../items/changes';
import { editItem } from '../items/editing';
import { readPersonRecord } from './record';

async function withSam(items) {
  const device = await startDevice();
  await device.core.write('import', async (writer) => {
    await writer.accept('person', [aPerson({ id: 'sam' })]);
    await writer.accept(
      'item',
      items.map((fields) => anItem({ personId: 'sam', ...fields })),
    );
  });
  return {
    ...device,
    record: () => readPersonRecord(device.core, 'sam'),
    change: (step, id, ...rest) => device.core.write('app', (writer) => step(writer, [id], ...rest)),
    summarise: () => device.core.read((db) => summariseTally(db, 'sam', device.clock.now)),
  };
}
const done = (wallTime) => ({ status: 'done', completedAt: at(wallTime) });

test('a record counts done items, in each ledger', async () => {
  const { record } = await withSam([
    { dueAt: '2026-03-01', ...done('2026-03-01T23:59') },
    { dueAt: '2026-03-01', ...done('2026-03-02T00:00') },
    { dueAt: '2026-03-01', direction: 'owed_to_me', ...done('2026-02-01T09:00') },
    { dueAt: null, ...done('2026-03-01T09:00') },
    { dueAt: '2026-03-01', status: 'cancelled' },
    { dueAt: '2027-01-07' },
  ]);
  expect(await record()).toEqual({
    i_owe: { closed: 3, dated: 2, onTime: 1, everDated: 2, keptFirst: 1 },
    owed_to_me: { closed: 1, dated: 1, onTime: 1, everDated: 1, keptFirst: 1 },
  });
});

test('a date that was put off, or taken away, is not a first date kept', async () => {
  const { core, change, record } = await withSam([
    { id: 'slipped', dueAt: '2027-01-03' },
    { id: 'cleared', dueAt: '2027-01-03' },
  ]);
  await change(moveItems, 'slipped', { to: () => '2027-01-07' });
  await editItem(core, 'cleared', { dueAt: null });
  for (const id of ['slipped', 'cleared']) await change(finishItems, id);
  expect((await record()).i_owe).toEqual({ closed: 2, dated: 1, onTime: 1, everDated: 2, keptFirst: 0 });
});

test('a summary gives way to every change to what it counts', async () => {
  const old = { dueAt: '2026-03-01', ...done('2026-03-01T23:30') };
  const { core, change, record, summarise } = await withSam([
    { id: 'a', ...old },
    { id: 'b', ...old },
    { id: 'c', ...old },
    { id: 'd' },
  ]);
  const slip = { id: 'slip', itemId: 'c', fromDueAt: '2026-02-01', toDueAt: '2026-03-01', at: at('2026-02-01T09:00') };
  const steps = [
    [() => change(finishItems, 'd'), { closed: 4 }],
    [() => change(reopenItems, 'a'), { closed: 3 }],
    [() => change(deleteItems, 'b'), { closed: 2, keptFirst: 1 }],
    [() => core.write('import', (writer) => writer.put('postponement', [slip])), { onTime: 1, keptFirst: 0 }],
    [() => moveTo('Pacific/Auckland'), { onTime: 0 }],
  ];
  for (const [step, wanted] of steps) {
    await summarise();
    await step();
    expect((await record()).i_owe).toMatchObject(wanted);
  }
});

test.each(ZONES)('in %s, the database counts as the rule does, around midnight and clock changes', async (zone) => {
  moveTo(zone);
  const doneItem = fc
    .tuple(
      fc.integer({ min: 0, max: 364 }).map((offset) => addDays('2026-01-01', offset)),
      fc.constantFrom(null, '00:00', '12:00', '23:59'),
      fc.oneof(fc.constantFrom(0, 1), fc.integer({ min: -72 * HOUR, max: 72 * HOUR })),
    )
    .map(([day, time, lag]) => ({ status: 'done', dueAt: makeDue(day, time), completedAt: endOfDay(day) + lag }));
  const items = fc.sample(doneItem, { ...SEEDED, numRuns: 500 });
  const { record } = await withSam(items);
  expect((await record()).i_owe).toMatchObject(tallyOf(items));
});
