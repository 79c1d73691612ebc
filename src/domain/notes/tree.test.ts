import fc from 'fast-check';
import { aFolder, aNotebook } from '@/testing/notes';
import { branchesFrom, growTree } from './tree';

test('a note or folder whose parent is missing is at the top level', () => {
  const { top } = growTree([aFolder('work', 'lost')], [aNotebook({ folderId: 'lost' })]);
  expect(top.branches.map(({ folder }) => folder?.id)).toEqual(['work']);
  expect(top.notes).toHaveLength(1);
});

test('folders are in order of name, and notes start with the latest', () => {
  const notes = [aNotebook({ id: 'old', updatedAt: 1 }), aNotebook({ id: 'new', updatedAt: 2 })];
  const { top } = growTree([aFolder('Work'), aFolder('home')], notes);
  expect([...top.branches.map(({ folder }) => folder?.id), ...top.notes.map(({ id }) => id)]).toEqual([
    'home',
    'Work',
    'new',
    'old',
  ]);
});

test('every folder can be reached exactly once, whatever its parents are, rings included', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(12)), { maxLength: 10 }), (parents) => {
      const folders = parents.map((parent, index) => aFolder(`f${index}`, parent === null ? null : `f${parent}`));
      const reached = branchesFrom(growTree(folders, []).top).flatMap(({ folder }) => folder?.id ?? []);
      expect(reached.sort()).toEqual(folders.map(({ id }) => id).sort());
    }),
    { seed: 8, numRuns: 300 },
  );
});
