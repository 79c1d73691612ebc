/** One change to one part, as the user made it. Its value is one that no other change has. */
interface Edit {
  value: unknown;
  device: string;
  stamp: number;
  /** The change that the device showed when this one was made. */
  over?: Edit;
}

const chainFrom = (edit?: Edit): Edit[] => (edit ? [edit, ...chainFrom(edit.over)] : []);

/** The rules of sync in their plainest form, judged only by what each device showed. */
export function createEditModel() {
  const edits = new Map<string, Edit[]>();
  const editsOf = (id: string, part: string) => edits.get(`${id} ${part}`) ?? [];
  const shown = (id: string, part: string, value: unknown) => editsOf(id, part).find((edit) => edit.value === value);
  return {
    editsOf,
    /** A change is stamped later than the one that it changes. */
    record(
      id: string,
      part: string,
      change: { from: unknown; to: unknown; device: string; at: number; madeAt: number },
    ) {
      const over = shown(id, part, change.from);
      const stamp = Math.max(change.at, (over?.stamp ?? change.madeAt) + 1);
      edits.set(`${id} ${part}`, [...editsOf(id, part), { value: change.to, device: change.device, stamp, over }]);
    },
    /** The latest wins, and on a tie that of the larger device id. */
    winner: (id: string, part: string) =>
      [...editsOf(id, part)].sort((a, b) => a.stamp - b.stamp || (a.device < b.device ? -1 : 1)).at(-1),
    /** The changes that a device which shows this value has surely seen. */
    seenBehind: (id: string, part: string, value: unknown) => chainFrom(shown(id, part, value)),
  };
}
