import { SyncStoreError, type FolderFiles, type SyncStore } from './types';

/** Some Android providers allow two files of one name, and some leave the old tail of a file that is overwritten. */
export function createFolderStore(files: FolderFiles, folder: string): SyncStore {
  let listing: Promise<Map<string, string[]>> | undefined;

  async function listAfresh(): Promise<Map<string, string[]>> {
    const found = await files.list(folder).catch(() => Promise.reject(new SyncStoreError('notFound')));
    const byName = new Map<string, string[]>();
    for (const { name, uri } of found) byName.set(name, [...(byName.get(name) ?? []), uri]);
    return byName;
  }
  const listed = (): Promise<Map<string, string[]>> => (listing ??= listAfresh());

  async function remove(id: string): Promise<void> {
    const byName = await listed();
    for (const uri of byName.get(id) ?? []) await files.remove(uri);
    byName.delete(id);
  }

  return {
    list: async () => [...(await (listing = listAfresh())).keys()],
    async read(id) {
      const copies = await Promise.all(((await listed()).get(id) ?? []).map((uri) => files.read(uri)));
      // Copies of one name differ only where one was cut short.
      return copies.sort((a, b) => b.length - a.length)[0] ?? null;
    },
    async write(id, record) {
      await remove(id);
      (await listed()).set(id, [await files.create(folder, id, record)]);
    },
    delete: remove,
  };
}
