import { MINUTE } from '@/domain/time/days';
import { createWebDavStore } from '@/platform/syncStore/webDavStore';
import { startDevice } from '@/testing/device';
import { createFakeWebDav } from '@/testing/fakeWebDav';
import { anItem, aPerson } from '@/testing/records';
import { snoozeItems } from '../items/changes';
import { reconcile } from './reconciling';
import { createSyncer } from './syncer';

const PLACE = { kind: 'webdav', address: 'https://dav.example/', user: 'sam' } as const;

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function join(server, name, items = 0) {
  const device = await startDevice({ name });
  const http = async ({ url, method, headers, body }) =>
    server.busy?.() ??
    server.answer({ method, body, path: url.slice(PLACE.address.length), authorization: headers.Authorization });
  const openStore = (place, password) => createWebDavStore(http, { ...place, password });
  const start = () => createSyncer(device.core, async () => ({ openStore, reconcile }));
  await device.core.write('import', async (writer) => {
    const people = Array.from({ length: items / 10 }, (_, n) => aPerson({ name: `Person ${n}` }));
    await writer.accept('person', people);
    await writer.accept(
      'item',
      Array.from({ length: items }, (_, n) => anItem({ personId: people[n % people.length].id })),
    );
  });
  const syncer = start();
  return Object.assign(device, {
    syncer,
    start,
    status: () => syncer.status.getState(),
    async connect() {
      await syncer.connect(PLACE, 'secret');
      await device.finished();
      return device;
    },
    /** Skips any waits of the sync under way. */
    async finished(work = device.core.wake('resume').then(device.core.settled)) {
      let isDone = false;
      void work.finally(() => (isDone = true));
      while (!isDone) await jest.advanceTimersByTimeAsync(1000);
    },
  });
}

async function costOf(server, work) {
  server.log = [];
  await work();
  return { requests: server.log.length, bytes: server.log.reduce((sum, { bytes }) => sum + bytes, 0) };
}

test('a server that lists only so many files of a folder passes on all, and the next sync sends nothing', async () => {
  const server = Object.assign(createFakeWebDav(), { mostListed: 120 });
  const phone = await (await join(server, 'phone', 200)).connect();
  const tablet = await (await join(server, 'tablet')).connect();
  expect([tablet.state().open.length, tablet.state().people.size]).toEqual([200, 20]);
  await costOf(server, () => Promise.all([phone.syncer.syncNow(), tablet.syncer.syncNow()]));
  expect(server.log.filter(({ method }) => method === 'PUT')).toEqual([]);
});

test('nothing new costs one request, and a Snooze a few, without a listing until the next day', async () => {
  const server = createFakeWebDav();
  const phone = await (await join(server, 'phone', 300)).connect();
  const tablet = await (await join(server, 'tablet')).connect();
  const idle = await costOf(server, tablet.syncer.look);
  const sending = await costOf(server, async () => {
    await phone.core.write('app', (writer) => snoozeItems(writer, [phone.state().open[0].id]));
    await phone.core.settled();
  });
  const receiving = await costOf(server, tablet.syncer.look);
  expect([idle, sending, receiving].map(({ requests }) => requests)).toEqual([1, 5, 3]);
  expect(Math.max(idle.bytes, sending.bytes, receiving.bytes)).toBeLessThan(20_000);
  expect(tablet.state().open).toEqual(phone.state().open);
  await tablet.openAt('2027-01-07T10:00');
  expect(server.log.map(({ method }) => method)).toContain('PROPFIND');
});

test('a first sync that is cut keeps what arrived, shows its progress, and goes on from there', async () => {
  const server = createFakeWebDav();
  await (await join(server, 'phone', 200)).connect();
  const tablet = await join(server, 'tablet');
  const shown = [];
  tablet.syncer.status.subscribe(({ progress }) => shown.push(progress));
  server.requestsLeft = 250;
  await tablet.connect();
  const arrived = tablet.state().open.length;
  expect([tablet.status().paused, arrived > 50 && arrived < 200]).toEqual(['unreachable', true]);
  expect(shown).toContainEqual({ stage: 'receiving', done: 50, total: 220 });

  Object.assign(server, { requestsLeft: Infinity, log: [] });
  await tablet.finished();
  expect([tablet.status().paused, tablet.state().open.length]).toEqual([null, 200]);
  expect(server.log.filter(({ method, path }) => method === 'GET' && path.includes('item.'))).toHaveLength(
    200 - arrived,
  );
});

test('a PDF that the server refuses is named, all else syncs, and old files are still cleared', async () => {
  const server = Object.assign(createFakeWebDav(), { mostBytes: 20_000 });
  const phone = await (await join(server, 'phone', 10)).connect();
  const note = { id: 'n', folderId: null, kind: 'pdf', paper: null, pageCount: 1, strokesJson: [], pdfPath: 'f' };
  await phone.core.write('app', async (writer) => {
    await writer.add('pdf', [{ id: 'f', base64: 'A'.repeat(40_000) }]);
    await writer.add('note', [{ ...note, title: 'Lease' }]);
    await writer.update('item', [phone.state().open[0].id], () => ({ title: 'Changed' }));
  });
  await phone.core.settled();
  expect(phone.status()).toMatchObject({ paused: null, tooLarge: ['Lease'] });
  expect([...server.files.keys()].filter((path) => /item|note/.test(path))).toHaveLength(11);
  expect((await costOf(server, phone.syncer.look)).requests).toBe(1);
  server.mostBytes = Infinity;
  await phone.syncer.syncNow();
  expect(phone.status().tooLarge).toEqual([]);
});

test('a refused password is tried once, even across a restart, until it is changed', async () => {
  const server = createFakeWebDav();
  const phone = await (await join(server, 'phone')).connect();
  Object.assign(server, { password: 'new', log: [] });
  await phone.capture();
  await phone.core.settled();
  await phone.syncer.syncNow();
  await phone.restart();
  const syncer = phone.start();
  await phone.openAt('2027-01-08T10:00');
  expect([server.log.length, syncer.status.getState().paused]).toEqual([1, 'refused']);

  const { place } = syncer.status.getState();
  await expect(syncer.changePassword(place, 'wrong')).rejects.toThrow('refused');
  await syncer.changePassword(place, 'new');
  await phone.finished();
  expect([syncer.status.getState().paused, server.files.size]).toEqual([null, 2]);
});

test('a server that asks for ten minutes is left alone for ten minutes', async () => {
  const server = createFakeWebDav();
  const phone = await (await join(server, 'phone')).connect();
  const busy = jest.fn(() => ({ status: 429, text: '', retryAfterSeconds: 600 }));
  Object.assign(server, { busy });
  await phone.syncer.look();
  phone.clock.now += 9 * MINUTE;
  await phone.syncer.syncNow();
  expect([phone.status().paused, busy.mock.calls.length]).toEqual(['busy', 1]);
  busy.mockReset();
  phone.clock.now += MINUTE;
  await phone.syncer.look();
  expect(phone.status().paused).toBeNull();
});

test('files that version 1 left at the top are read, and cleared once they are outdated', async () => {
  const server = createFakeWebDav();
  const record = { id: 'a', title: 'Old', direction: 'i_owe', createdAt: '2027-01-01T00:00Z' };
  const text = JSON.stringify({ version: 1, updatedBy: 'old', deleted: false, record });
  server.files.set(`item.a.${Date.UTC(2027, 0, 1)}.old.json`, text);
  const phone = await (await join(server, 'phone')).connect();
  await phone.core.write('app', (writer) => writer.update('item', ['a'], () => ({ title: 'New' })));
  await phone.core.settled();
  await phone.syncer.syncNow();
  expect([...server.files.keys()].sort()).toEqual([expect.stringMatching(/^\d\d\/item\.a\..*phone/), 'latest.json']);
});
