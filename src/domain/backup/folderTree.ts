import { LIMITS } from '../records/limits';
import type { Folder } from '../notes/records';

type Placed = Pick<Folder, 'id' | 'parentId' | 'updatedAt'>;

const olderOf = <T extends Placed>(a: T, b: T): T =>
  a.updatedAt < b.updatedAt || (a.updatedAt === b.updatedAt && a.id < b.id) ? a : b;

/** The folders that must move to the top for the tree to have no loop and stay within the depth limit. */
export function misplacedFolders<T extends Placed>(folders: readonly T[]): T[] {
  const byId = new Map<string | null, T>(folders.map((folder) => [folder.id, folder]));
  const depths = new Map<T | undefined, number>([[undefined, 0]]);
  const misplaced: T[] = [];
  const lift = (folder: T): void => {
    misplaced.push(folder);
    depths.set(folder, 1);
  };

  function place(start: T): void {
    const trail = new Set<T>();
    let above: T | undefined = start;
    while (above && !depths.has(above)) {
      if (trail.has(above)) {
        // The oldest move gives way, as it is the one that a later change may already have replaced.
        lift([...trail].slice([...trail].indexOf(above)).reduce(olderOf));
        return place(start);
      }
      trail.add(above);
      above = byId.get(above.parentId);
    }
    for (const folder of [...trail].reverse()) {
      const depth = (depths.get(byId.get(folder.parentId)) ?? 0) + 1;
      if (depth > LIMITS.folderDepth) lift(folder);
      else depths.set(folder, depth);
    }
  }

  folders.forEach(place);
  return misplaced;
}
