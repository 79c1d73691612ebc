import type { Db } from '@/data/database/open';
import { listNotes } from '@/data/notes/summaries';
import { selectRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import { NoteError } from '@/domain/notes/problems';
import type { Paper } from '@/domain/notes/records';
import { branchesFrom, canHoldFolder, growTree, placesFor, type NoteTree } from '@/domain/notes/tree';
import type { Core } from '../core/types';

const treeIn = async (db: Db): Promise<NoteTree> => growTree(await selectRecords(db, 'folder'), await listNotes(db));

export const readTree = (core: Core): Promise<NoteTree> => core.read(treeIn);

export const createFolder = (core: Core, name: string, parentId: string | null): Promise<string> =>
  core.write('app', async (writer) => {
    const parent = parentId && (await treeIn(writer.db)).byId.get(parentId);
    if (parent && !canHoldFolder(parent)) throw new NoteError('tooDeep');
    const id = core.newId();
    await writer.add('folder', [{ id, name, parentId }]);
    return id;
  });

export async function createNotebook(
  core: Core,
  title: string,
  paper: Paper,
  folderId: string | null,
): Promise<string> {
  const id = core.newId();
  await core.write('app', (writer) =>
    writer.add('note', [
      { id, folderId, kind: 'notebook', paper, title, pageCount: 1, strokesJson: ['[]'], pdfPath: null },
    ]),
  );
  return id;
}

export const renameFolder = (core: Core, id: string, name: string): Promise<unknown> =>
  core.write('app', (writer) => writer.update('folder', [id], () => ({ name })));

export const renameNote = (core: Core, id: string, title: string): Promise<unknown> =>
  core.write('app', (writer) => writer.update('note', [id], () => ({ title })));

export const moveNote = (core: Core, id: string, folderId: string | null): Promise<unknown> =>
  core.write('app', (writer) => writer.update('note', [id], () => ({ folderId })));

export const moveFolder = (core: Core, id: string, parentId: string | null): Promise<unknown> =>
  core.write('app', async (writer) => {
    const tree = await treeIn(writer.db);
    const [moving, place] = [tree.byId.get(id), (parentId && tree.byId.get(parentId)) || tree.top];
    if (moving && !placesFor(tree, moving).includes(place)) throw new NoteError('tooDeep');
    return writer.update('folder', [id], () => ({ parentId }));
  });

/** A copy that sync kept shares its PDF with the original, so a PDF goes only with its last note. */
async function removeNotes(writer: Writer, ids: readonly string[]): Promise<void> {
  const pdfsInUse = async (): Promise<Set<string>> =>
    new Set((await listNotes(writer.db)).flatMap(({ pdfPath }) => pdfPath ?? []));
  const before = await pdfsInUse();
  await writer.remove('note', ids);
  const after = await pdfsInUse();
  await writer.remove(
    'pdf',
    [...before].filter((id) => !after.has(id)),
  );
}

export const deleteNote = (core: Core, id: string): Promise<void> =>
  core.write('app', (writer) => removeNotes(writer, [id]));

/** With all that is inside it. */
export const deleteFolder = (core: Core, id: string): Promise<void> =>
  core.write('app', async (writer) => {
    const branch = (await treeIn(writer.db)).byId.get(id);
    const inside = branch ? branchesFrom(branch) : [];
    await removeNotes(
      writer,
      inside.flatMap(({ notes }) => notes.map((note) => note.id)),
    );
    await writer.remove(
      'folder',
      inside.flatMap(({ folder }) => folder?.id ?? []),
    );
  });
