import { selectRecords } from '@/data/records/storage';
import { startDevice } from '@/testing/device';
import { aFolder, aNotebook } from '@/testing/notes';
import { createFolder, createNotebook, deleteFolder, deleteNote, moveFolder, readTree } from './filing';

test('the list holds no strokes', async () => {
  const { core } = await startDevice();
  await createNotebook(core, 'Ideas', 'dotted', null);
  const [note] = (await readTree(core)).top.notes;
  expect(note).toMatchObject({ title: 'Ideas', paper: 'dotted', pageCount: 1 });
  expect(note).not.toHaveProperty('strokesJson');
});

test('folders stop at 20 deep, whether created or moved, and none goes into itself', async () => {
  const { core } = await startDevice();
  const chain: string[] = [];
  while (chain.length < 20) chain.push(await createFolder(core, 'Inner', chain.at(-1) ?? null));
  const pair = await createFolder(core, 'Pair', null);
  const inner = await createFolder(core, 'Inner', pair);

  await expect(createFolder(core, 'One more', chain[19])).rejects.toMatchObject({ problem: 'tooDeep' });
  await expect(moveFolder(core, pair, chain[18])).rejects.toMatchObject({ problem: 'tooDeep' });
  await expect(moveFolder(core, pair, inner)).rejects.toThrow();
  await moveFolder(core, pair, chain[17]);
  expect((await readTree(core)).byId.get(inner)?.depth).toBe(20);
});

test('a folder takes all that is inside it, and a PDF goes only with the last note that shows it', async () => {
  const { core } = await startDevice();
  await core.write('app', async (writer) => {
    await writer.add('folder', [aFolder('work'), aFolder('site', 'work'), aFolder('home')]);
    await writer.add('pdf', [{ id: 'file', base64: '' }]);
    await writer.add('note', [
      aNotebook({ id: 'lease', folderId: 'site', kind: 'pdf', pdfPath: 'file' }),
      aNotebook({ id: 'copy', kind: 'pdf', pdfPath: 'file' }),
    ]);
  });
  const ids = async (kind: 'folder' | 'note' | 'pdf') =>
    (await core.read((db) => selectRecords(db, kind))).map(({ id }) => id);

  await deleteFolder(core, 'work');
  expect([await ids('folder'), await ids('note'), await ids('pdf')]).toEqual([['home'], ['copy'], ['file']]);
  await deleteNote(core, 'copy');
  expect(await ids('pdf')).toEqual([]);
});
