import { groupBy } from '@/domain/common/collections';
import { SyncStoreError, type FolderFiles, type SyncStore } from './types';

type Listing = Map<string, { uri: string }[]>;

/** Some Android providers allow two files of one name, and some leave the old tail of a file that is overwritten. */
export function createFolderStore(files: FolderFiles, folder: string): SyncStore {
  let listing: Promise<Listing> | undefined;

  async function listAfresh(): Promise<Listing> {
    const found = await files.list(folder).catch(() => Promise.reject(new SyncStoreError('notFound')));
    return groupBy(found, ({ name }) => name);
  }
  const listed = (): Promise<Listing> => (listing ??= listAfresh());

  async function remove(id: string): Promise<void> {
    const byName = await listed();
    for (const { uri } of byName.get(id) ?? []) await files.remove(uri);
    byName.delete(id);
  }

  return {
    list: async () => [...(await (listing = listAfresh())).keys()],
    async read(id) {
      const copies = await Promise.all(((await listed()).get(id) ?? []).map(({ uri }) => files.read(uri)));
      // Copies of one name differ only where one was cut short.
      return copies.sort((a, b) => b.length - a.length)[0] ?? null;
    },
    async write(id, record) {
      await remove(id);
      (await listed()).set(id, [{ uri: await files.create(folder, id, record) }]);
    },
    delete: remove,
  };
}
