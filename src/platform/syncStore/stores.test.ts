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
  const answering = (status, text = '', retryAfterSeconds = 0) =>
    jest.fn(async () => ({ status, text, retryAfterSeconds }));

  test.each(['http://dav.example/a', 'http://localhost.example/a', 'https://sam:secret@dav.example/', 'dav.example'])(
    'refuses the address %s',
    (address) => expect(() => createWebDavStore(answering(207), { ...account, address })).toThrow('insecure'),
  );

  test.each([
    [401, '', 'refused'],
    [507, '', 'full'],
    [500, '', 'unreachable'],
    [302, '', 'notFound'],
    [200, '<html>Sign in</html>', 'notFound'],
  ])('never takes a %i for an empty folder, and asks only once', async (status, body, trouble) => {
    const send = answering(status, body);
    await expect(createWebDavStore(send, account).list()).rejects.toMatchObject({ trouble });
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('a server that asks for a long wait is busy, and is not asked again', async () => {
    const send = answering(429, '', 120);
    await expect(createWebDavStore(send, account).read('a')).rejects.toMatchObject({
      trouble: 'busy',
      waitMs: 120_000,
    });
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('a short wait is sat out, by every request', async () => {
    jest.useFakeTimers();
    const send = answering(200, '{}').mockResolvedValueOnce({ status: 429, text: '', retryAfterSeconds: 5 });
    const store = createWebDavStore(send, account);
    const first = store.read('a');
    await jest.advanceTimersByTimeAsync(10);
    const both = Promise.all([first, store.read('b')]);
    await jest.advanceTimersByTimeAsync(4900);
    expect(send).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(500);
    expect(await both).toEqual(['{}', '{}']);
    jest.useRealTimers();
  });
});
