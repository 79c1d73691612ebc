import { findRecords } from '@/data/records/storage';
import { startDevice } from '@/testing/device';
import { aNotebook } from '@/testing/notes';
import { createNoteEditor } from './editor';

const [MINE, THEIRS] = [
  [1, 1, 2, 2],
  [8, 8, 9, 9],
];
const draw = (stroke: number[]) => ({ added: [stroke], removed: [] });

async function openEditor() {
  const { core } = await startDevice();
  const receive = (strokesJson: string[]) =>
    core.write('sync', (writer) => writer.accept('note', [aNotebook({ strokesJson, pageCount: strokesJson.length })]));
  await receive(['[]']);
  const editor = createNoteEditor(core, 'notebook');
  editor.watch();
  await editor.load();
  const stored = async () =>
    (await core.read((db) => findRecords(db, 'note', ['notebook'])))[0]?.strokesJson.map((page) => JSON.parse(page));
  return { core, editor, receive, stored, shown: () => editor.state.getState() };
}

test('a stroke is saved without being asked', async () => {
  const { core, editor, stored } = await openEditor();
  const saved = new Promise(core.listen);
  editor.change(draw(MINE));
  await saved;
  expect(await stored()).toEqual([[MINE]]);
});

test('undo takes back an added page before any stroke, and redo brings back each in turn', async () => {
  const { editor, stored, shown } = await openEditor();
  editor.change(draw(MINE));
  editor.addPage();
  editor.undo();
  expect(shown()).toMatchObject({ page: 0, pageCount: 1, strokes: [MINE], canUndo: true, canRedo: true });
  editor.undo();
  expect(shown()).toMatchObject({ strokes: [], canUndo: false });
  editor.redo();
  editor.redo();
  expect(shown()).toMatchObject({ page: 1, pageCount: 2, canRedo: false });
  await Promise.all([editor.save(), editor.save()]);
  expect(await stored()).toEqual([[MINE], []]);
});

test('undo goes back to the page that it changes, and a new stroke ends what could be redone', async () => {
  const { editor, receive, shown } = await openEditor();
  await receive(['[]', '[]']);
  editor.change(draw(MINE));
  editor.turnTo(1);
  editor.undo();
  expect(shown()).toMatchObject({ page: 0, strokes: [], canRedo: true });
  editor.change(draw(THEIRS));
  editor.redo();
  expect(shown()).toMatchObject({ strokes: [THEIRS], canRedo: false });
  await editor.save();
});

test('strokes and pages that sync brings in while a stroke is unsaved are shown and kept, also through undo', async () => {
  const { editor, receive, stored, shown } = await openEditor();
  const arriving = receive([JSON.stringify([THEIRS]), JSON.stringify([THEIRS])]);
  editor.change(draw(MINE));
  await Promise.all([arriving, editor.save()]);
  expect(shown()).toMatchObject({ strokes: [THEIRS, MINE], pageCount: 2 });
  expect(await stored()).toEqual([[THEIRS, MINE], [THEIRS]]);

  editor.undo();
  await editor.save();
  expect(await stored()).toEqual([[THEIRS], [THEIRS]]);
});

test('a deleted page takes its strokes along, and undo puts both back in place', async () => {
  const { editor, receive, stored, shown } = await openEditor();
  await receive(['[]', JSON.stringify([MINE]), JSON.stringify([THEIRS])]);
  editor.turnTo(1);
  editor.deletePage();
  expect(shown()).toMatchObject({ page: 1, pageCount: 2, strokes: [THEIRS] });
  editor.deletePage();
  expect(shown()).toMatchObject({ page: 0, pageCount: 1 });
  await editor.save();
  expect(await stored()).toEqual([[]]);

  editor.undo();
  editor.undo();
  await editor.save();
  expect([shown().page, await stored()]).toEqual([1, [[], [MINE], [THEIRS]]]);
});

test('deleting a page spares what another device drew on it unseen', async () => {
  const { editor, receive, stored } = await openEditor();
  await receive([JSON.stringify([MINE]), '[]']);
  const arriving = receive([JSON.stringify([MINE, THEIRS]), '[]']);
  editor.deletePage();
  await Promise.all([arriving, editor.save()]);
  expect(await stored()).toEqual([[THEIRS], []]);
});

test('a failed save is told, and its strokes go with the next one', async () => {
  const { core, editor, stored, shown } = await openEditor();
  const full = jest.spyOn(core, 'write').mockRejectedValue(new Error('disk full'));
  editor.change(draw(MINE));
  await expect(editor.save()).rejects.toThrow('disk full');
  expect(shown()).toMatchObject({ saveFailed: true, strokes: [MINE] });

  full.mockRestore();
  await editor.save();
  expect(shown().saveFailed).toBe(false);
  expect(await stored()).toEqual([[MINE]]);
});

test('a note that is deleted elsewhere closes, and does not come back', async () => {
  const { core, editor, stored, shown } = await openEditor();
  const deleting = core.write('sync', (writer) => writer.remove('note', ['notebook']));
  editor.change(draw(MINE));
  await Promise.all([deleting, editor.save()]);
  expect(shown().status).toBe('gone');
  expect(await stored()).toBeUndefined();
});
