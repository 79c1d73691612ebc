import fc from 'fast-check';
import { tallyPerson } from '@/data/ledger/people';
import { addDays, endOfDay, HOUR } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { tallyOf } from '@/domain/people/personRecord';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { anItem, aPerson } from '@/testing/records';
import { readItems } from '../items/reading';
import { deletePerson, editPerson, mergePeople, readPersonRecord } from './changes';

const IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

async function withSam() {
  const device = await startDevice();
  const done = (wallTime) => ({ status: 'done', completedAt: at(wallTime) });
  const items = [
    { dueAt: '2026-03-01', ...done('2026-03-01T23:59') },
    { dueAt: '2026-03-01', ...done('2026-03-02T00:00') },
    { dueAt: '2026-03-01', direction: 'owed_to_me', ...done('2026-02-01T09:00') },
    { dueAt: null, ...done('2026-03-01T09:00') },
    { dueAt: '2026-03-01', status: 'cancelled' },
    { dueAt: '2027-01-07' },
  ];
  await device.core.write('import', async (writer) => {
    await writer.accept('person', [
      aPerson({ id: 'sam', phone: '111', email: 'sam@example.com' }),
      aPerson({ id: 'samuel', name: 'Samuel', phone: '222' }),
    ]);
    await writer.accept(
      'item',
      items.map((fields, index) => anItem({ id: IDS[index], personId: 'sam', ...fields })),
    );
  });
  const owners = async () => (await readItems(device.core, IDS)).map(({ personId }) => personId);
  return { ...device, owners };
}

test('a record counts done items, overall and in each ledger', async () => {
  const { core } = await withSam();
  expect(await readPersonRecord(core, 'sam')).toEqual({
    overall: { closed: 4, onTimePercent: 67 },
    i_owe: { closed: 3, onTimePercent: 50 },
    owed_to_me: { closed: 1, onTimePercent: 100 },
  });
  expect((await readPersonRecord(core, 'samuel')).overall).toEqual({ closed: 0, onTimePercent: null });
});

test.each(ZONES)('in %s, the database counts as the rule does, around midnight and clock changes', async (zone) => {
  moveTo(zone);
  const { core } = await startDevice();
  const doneItem = fc
    .tuple(
      fc.integer({ min: 0, max: 364 }).map((offset) => addDays('2026-01-01', offset)),
      fc.constantFrom(null, '00:00', '12:00', '23:59'),
      fc.oneof(fc.constantFrom(0, 1), fc.integer({ min: -72 * HOUR, max: 72 * HOUR })),
    )
    .map(([day, time, lag]) =>
      anItem({ personId: 'sam', status: 'done', dueAt: makeDue(day, time), completedAt: endOfDay(day) + lag }),
    );
  const done = fc.sample(doneItem, { ...SEEDED, numRuns: 500 });
  await core.write('import', (writer) => writer.accept('item', done));
  expect((await core.read((db) => tallyPerson(db, 'sam'))).i_owe).toEqual(tallyOf(done));
});

test('deleting a person keeps their items, and Undo links them again', async () => {
  const { core, state, owners } = await withSam();
  const undo = await deletePerson(core, 'sam');
  expect([state().people.has('sam'), await owners()]).toEqual([false, IDS.map(() => null)]);
  await undo();
  expect([state().people.has('sam'), await owners()]).toEqual([true, IDS.map(() => 'sam')]);
});

test('merging moves every item and fills only missing details, and Undo takes it all back', async () => {
  const { core, state, owners } = await withSam();
  const undo = await mergePeople(core, 'sam', 'samuel');
  expect([...state().people.values()]).toMatchObject([{ name: 'Samuel', phone: '222', email: 'sam@example.com' }]);
  expect(await owners()).toEqual(IDS.map(() => 'samuel'));
  await undo();
  expect([state().people.get('samuel').email, await owners()]).toEqual([null, IDS.map(() => 'sam')]);
});

test('merging into oneself, or into someone who is gone, changes nothing', async () => {
  const { core } = await withSam();
  expect([await mergePeople(core, 'sam', 'sam'), await mergePeople(core, 'sam', 'gone')]).toEqual([null, null]);
});

test('an edit is tidied before it is stored, and a faulty one is refused', async () => {
  const { core, state } = await withSam();
  await editPerson(core, 'sam', { name: ' سام ', phone: '+٩٦٦ ٥٠', email: '' });
  await expect(editPerson(core, 'sam', { name: '', phone: '', email: '' })).rejects.toThrow('nameMissing');
  expect(state().people.get('sam')).toMatchObject({ name: 'سام', phone: '+966 50', email: null });
});
