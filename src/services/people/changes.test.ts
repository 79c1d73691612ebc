import { at } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { anItem, aPerson } from '@/testing/records';
import { readItems } from '../items/reading';
import { deletePerson, mergePeople } from './changes';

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
