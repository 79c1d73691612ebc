import type { Folder } from '@/domain/notes/records';
import type { Branch, NoteSummary } from '@/domain/notes/tree';

/** One row of a folder. */
export type Entry = { id: string; name: string } & (
  { kind: 'folder'; branch: Branch } | { kind: 'note'; note: NoteSummary }
);

const folderEntry = (branch: Branch, { id, name }: Folder): Entry => ({ kind: 'folder', id, name, branch });

export const entriesOf = ({ branches, notes }: Branch): Entry[] => [
  ...branches.flatMap((branch) => (branch.folder ? folderEntry(branch, branch.folder) : [])),
  ...notes.map((note): Entry => ({ kind: 'note', id: note.id, name: note.title, note })),
];
