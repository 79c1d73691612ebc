import { startDevice } from '@/testing/device';
import { searchItems } from '@/domain/ledger/search';
import { confirmCapture } from './confirm';
import { addPendingCapture, listPendingCaptures } from './pendingCaptures';
import { previewCapture, type CaptureInput } from './preview';

async function startCapturing() {
  const device = await startDevice();
  const preview = (text: string, input: Partial<CaptureInput> = {}) =>
    previewCapture(device.state(), { text, writtenAt: device.clock.now, ...input });
  const save = (text: string, input?: Partial<CaptureInput>) => confirmCapture(device.core, preview(text, input));
  const names = () => [...device.state().people.values()].map(({ name }) => name).sort();
  return { device, preview, save, names };
}

const MINUTES = 'Sync\nAttendees: Lucy, me\nLucy will draft the plan\nLucy to book the venue\nparking was awful';

test('several promises are saved in order with one new person, and one Undo takes it all back', async () => {
  const { device, save, names } = await startCapturing();
  const { ids, undo } = await save(MINUTES);
  expect(device.state().open.map(({ id, title }) => [id, title])).toEqual([
    [ids[0], 'Draft the plan'],
    [ids[1], 'Book the venue'],
  ]);
  expect(names()).toEqual(['Lucy']);
  await undo();
  expect([device.state().open, names()]).toEqual([[], []]);
});

test('every typed word is stored once and can be found, whichever rows are ticked', async () => {
  const { device, preview, save } = await startCapturing();
  const { id } = preview(MINUTES).rows[2];
  await save(MINUTES, { choices: { [id]: { ticked: false } } });
  const { open, people } = device.state();
  expect(open.map(({ typedText }) => typedText)).toEqual([MINUTES]);
  expect(searchItems(open, people, 'parking')).toHaveLength(1);
});

test('500 lines become 500 promises, each with its own line', async () => {
  const { device, save } = await startCapturing();
  const lines = Array.from({ length: 500 }, (_, at) => `- renew licence B${at}`);
  await save(lines.join('\n'));
  expect(device.state().open.map(({ typedText }) => typedText)).toEqual(lines);
});

test('a name that fits two people never makes a third', async () => {
  const { device, save, names } = await startCapturing();
  for (const name of ['Tom Reed', 'Tom Baker']) await device.capture({ person: { id: null, name } });
  const { ids } = await save('call Tom tomorrow');
  expect(device.state().open.find(({ id }) => id === ids[0])).toMatchObject({ title: 'Call Tom', personId: null });
  expect(names()).toEqual(['Tom Baker', 'Tom Reed']);
});

test('a given person fills in only where the text names no one', async () => {
  const { device, preview } = await startCapturing();
  await device.capture({ person: { id: null, name: 'Lina' } });
  const [personId] = device.state().people.keys();
  const { rows } = preview('- book the room\n- call Sam', { personId });
  expect(rows.map(({ draft }) => draft.person.name)).toEqual(['Lina', 'Sam']);
});

test('news moves and then finishes the promise, keeps its words, and can be undone', async () => {
  const { device, save } = await startCapturing();
  const { ids } = await save('Ahmed will send the signed contract tomorrow');
  const moved = await save('Ahmed now says Sunday for the contract');
  expect(moved.ids).toEqual(ids);
  expect(device.state().open).toMatchObject([{ dueAt: '2027-01-10', postponeCount: 1 }]);
  await moved.undo();
  expect(device.state().open).toMatchObject([{ dueAt: '2027-01-07', postponeCount: 0 }]);

  await save('Ahmed sent the contract');
  expect(device.state().done).toMatchObject([
    { typedText: 'Ahmed will send the signed contract tomorrow\nAhmed sent the contract' },
  ]);
});

test('news of a promise that has closed meanwhile fails whole, and loses nothing', async () => {
  const { device, preview, save } = await startCapturing();
  await save('Ahmed will send the contract tomorrow');
  const stale = preview('Ahmed now says Sunday for the contract\ncall the bank');
  await save('Ahmed sent the contract');
  await expect(confirmCapture(device.core, stale)).rejects.toThrow('no longer open');
  expect(device.state().open).toEqual([]);
});

test('waiting text leaves with its save, and comes back with Undo, still as of when it was written', async () => {
  const { device, preview } = await startCapturing();
  const capture = { id: 'p', text: 'call Sam tomorrow', source: 'bot', at: device.clock.now } as const;
  await device.openAt('2027-01-09T10:00');
  await device.core.write('app', (writer) => addPendingCapture(writer, capture));
  const { undo } = await confirmCapture(device.core, preview(capture.text, { writtenAt: capture.at }), 'p');
  expect(device.state().open).toMatchObject([{ dueAt: '2027-01-07' }]);
  expect(await device.core.read(listPendingCaptures)).toEqual([]);
  await undo();
  expect(await device.core.read(listPendingCaptures)).toEqual([capture]);
});
