import { createHttp } from '@/platform/http/client';
import { createWebDavStore } from '@/platform/syncStore/webDavStore';
import { describeSyncStore } from './syncStoreContract';
import { startWebDavServer, WEBDAV_LOGIN } from './webDavServer';

// Needs rclone, so only `npm run test:webdav` runs it.

let server;
let folders = 0;
beforeAll(async () => void (server = await startWebDavServer()));
afterAll(() => server.stop());

describeSyncStore('a real WebDAV server', () => {
  const address = `${server.url}وعود ${++folders}`;
  return () => createWebDavStore(createHttp(fetch), { address, ...WEBDAV_LOGIN });
});

test('a wrong password is refused', async () => {
  const store = createWebDavStore(createHttp(fetch), { address: server.url, user: 'sam', password: 'wrong' });
  await expect(store.list()).rejects.toMatchObject({ trouble: 'refused' });
});
