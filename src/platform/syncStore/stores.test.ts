import { describeSyncStore } from '@/testing/syncStoreContract';
import { createFolderStore } from './folderStore';
import { createMemorySyncStore } from './memory';
import { createWebDavStore } from './webDavStore';

/** Like a cloud provider on Android: addresses say nothing of names, and a name can be used twice. */
function providerFiles() {
  const files = new Map();
  let made = 0;
  return {
    list: async () => [...files].map(([uri, { name }]) => ({ name, uri })),
    read: async (uri) => files.get(uri).text,
    remove: async (uri) => void files.delete(uri),
    async create(_folder, name, text) {
      files.set(`document/${++made}`, { name, text });
      return `document/${made}`;
    },
  };
}

describeSyncStore('the memory store', () => {
  const files = new Map();
  return () => createMemorySyncStore(files);
});

describeSyncStore('the folder store', () => {
  const files = providerFiles();
  return () => createFolderStore(files, 'tree');
});

test('of two files with one name, the folder store reads the whole one and deletes both', async () => {
  const files = providerFiles();
  await files.create('tree', 'a.json', '{"a"');
  await files.create('tree', 'a.json', '{"a":1}');
  const store = createFolderStore(files, 'tree');
  expect(await store.read('a.json')).toBe('{"a":1}');
  await store.delete('a.json');
  expect(await files.list()).toEqual([]);
});

describe('the WebDAV store', () => {
  const account = { address: 'https://dav.example/promises', user: 'sam', password: 'secret' };
  const answering = (status, body = '') => jest.fn(async () => ({ status, text: async () => body }));

  test.each(['http://dav.example/a', 'http://localhost.example/a', 'https://sam:secret@dav.example/', 'dav.example'])(
    'refuses the address %s',
    (address) => expect(() => createWebDavStore(answering(207), { ...account, address })).toThrow('insecure'),
  );

  test.each([
    [401, '', 'refused'],
    [507, '', 'full'],
    [503, '', 'unreachable'],
    [200, '<html>Sign in</html>', 'notFound'],
  ])('never takes a %i for an empty folder, and follows no redirect', async (status, body, trouble) => {
    const send = answering(status, body);
    await expect(createWebDavStore(send, account).list()).rejects.toMatchObject({ trouble });
    expect(send).toHaveBeenCalledWith(`${account.address}/`, expect.objectContaining({ redirect: 'error' }));
  });
});
