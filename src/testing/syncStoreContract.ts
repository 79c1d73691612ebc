import type { SyncStore } from '@/platform/syncStore/types';
import { everything, startHousehold } from './syncing';

/** `openFolder` makes an empty folder, and gives a way to open it as each device would. */
export function describeSyncStore(name: string, openFolder: () => () => SyncStore) {
  describe(name, () => {
    let open: () => SyncStore;
    let store: SyncStore;
    beforeEach(async () => {
      open = openFolder();
      store = open();
      expect(await store.list()).toEqual([]);
    });

    test('gives back what was written, to another device too', async () => {
      const text = JSON.stringify({ title: 'إرسال العقد 🤝 <&>', padding: 'x'.repeat(300_000) });
      await store.write('item.a.1.x.json', text);
      await store.write('item._b.-2.x.json', '{}');
      const other = open();
      expect((await other.list()).sort()).toEqual(['item._b.-2.x.json', 'item.a.1.x.json']);
      expect(await other.read('item.a.1.x.json')).toBe(text);
    });

    test('a second write leaves one file, with nothing of the first', async () => {
      await store.write('a.json', '{"long":"enough"}');
      await store.write('a.json', '{}');
      expect([await store.list(), await store.read('a.json')]).toEqual([['a.json'], '{}']);
    });

    test('a deleted file reads as null, and can be deleted again', async () => {
      await store.write('a.json', '{}');
      await store.delete('a.json');
      await store.delete('a.json');
      expect([await store.list(), await store.read('a.json')]).toEqual([[], null]);
    });

    test('carries a promise from one device to another', async () => {
      const [phone, tablet] = (await startHousehold()).devices;
      await phone.capture({ person: { id: null, name: 'أحمد' } });
      await phone.sync(store);
      await tablet.sync(open());
      expect(tablet.state().open).toHaveLength(1);
      expect(await everything(tablet.core)).toEqual(await everything(phone.core));
    });
  });
}
