import { LIMITS } from '../records/limits';
import { fold } from '../common/text';
import type { Folder, Note } from './records';

/** What a list needs of a note. */
export type NoteSummary = Omit<Note, 'strokesJson'>;

export interface Branch {
  /** Null for the top level. */
  folder: Folder | null;
  /** 0 for the top level. */
  depth: number;
  /** By name. */
  branches: Branch[];
  /** The latest changed first. */
  notes: NoteSummary[];
}

export interface NoteTree {
  top: Branch;
  byId: ReadonlyMap<string, Branch>;
}

/** Two devices can each move a folder into the other's. Every folder in such a ring goes to the top level. */
function foldersInRings(folders: readonly Folder[]): Set<string> {
  const parents = new Map(folders.map(({ id, parentId }) => [id, parentId]));
  const seen = new Set<string>();
  const inRings = new Set<string>();
  for (const folder of folders) {
    const walk: string[] = [];
    let id: string | null | undefined = folder.id;
    for (; id && !seen.has(id); id = parents.get(id)) {
      walk.push(id);
      seen.add(id);
    }
    if (id && walk.includes(id)) for (const member of walk.slice(walk.indexOf(id))) inRings.add(member);
  }
  return inRings;
}

/** A branch and all that are inside it, each before its own. */
export function branchesFrom(start: Branch): Branch[] {
  const found: Branch[] = [];
  const waiting = [start];
  for (let branch = waiting.pop(); branch; branch = waiting.pop()) {
    found.push(branch);
    waiting.push(...[...branch.branches].reverse());
  }
  return found;
}

/** Whatever has lost its folder is at the top level, so that nothing is ever out of reach. */
export function growTree(folders: readonly Folder[], notes: readonly NoteSummary[]): NoteTree {
  const branchOf = (folder: Folder | null): Branch => ({ folder, depth: 0, branches: [], notes: [] });
  const top = branchOf(null);
  const byName = folders
    .map((folder) => ({ folder, name: fold(folder.name) }))
    .sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
  const byId = new Map(byName.map(({ folder }) => [folder.id, branchOf(folder)]));
  const inRings = foldersInRings(folders);
  const parentOf = (id?: string | null): Branch => (id && byId.get(id)) || top;

  for (const [id, branch] of byId) parentOf(inRings.has(id) ? null : branch.folder?.parentId).branches.push(branch);
  for (const note of [...notes].sort((a, b) => b.updatedAt - a.updatedAt)) parentOf(note.folderId).notes.push(note);
  for (const { depth, branches } of branchesFrom(top)) for (const inner of branches) inner.depth = depth + 1;
  return { top, byId };
}

export const canHoldFolder = (branch: Branch): boolean => branch.depth < LIMITS.folderDepth;

/** Where a folder may go: not into itself, and not so deep that what it holds would pass the limit. */
export function placesFor(tree: NoteTree, moving: Branch): Branch[] {
  const inside = new Set(branchesFrom(moving));
  const levels = [...inside].reduce((most, { depth }) => Math.max(most, depth - moving.depth + 1), 1);
  return branchesFrom(tree.top).filter(
    (place) => !inside.has(place) && (place === tree.top || place.depth + levels <= LIMITS.folderDepth),
  );
}
