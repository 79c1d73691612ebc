import { Webhook } from 'standardwebhooks';
import { HOUR, MINUTE } from '@/domain/time/days';
import { ITEM_EVENTS } from '@/domain/integrations/webhooks';
import { at, moveTo, ZONES } from '@/testing/clock';
import { standInNetwork } from '@/testing/network';
import { startProDevice } from '@/testing/proDevice';
import { anItem } from '@/testing/records';
import { writeUndoably } from '../core/undo';
import { deleteItems, finishItems, snoozeItems } from '../items/changes';

const network = standInNetwork();
const HOOK = { url: 'https://hooks.test/in', events: [...ITEM_EVENTS], enabled: true };
const heard = () =>
  network.server.received.map(({ body }) => JSON.parse(body)).map(({ type, data }) => `${type} ${data.title}`);

async function setUp(form = {}) {
  const phone = await startProDevice(network.http);
  const { id } = await phone.integrations.webhooks.save({ ...HOOK, ...form });
  return Object.assign(phone, { id, hook: async () => (await phone.integrations.webhooks.list())[0] });
}

test('an event carries the item without its note, and its signature verifies', async () => {
  const phone = await setUp();
  const title = 'أرسل "العقد" 🤝';
  const id = await phone.capture({ title, note: 'private', person: { id: null, name: 'Sam' }, dueAt: '2027-01-07' });
  // The verifier refuses a timestamp that is far from its own clock.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(phone.clock.now);
  await phone.runAfter();

  const [{ url, headers, body }] = network.server.received;
  const verifier = new Webhook((await phone.hook()).secret);
  expect(url).toBe(HOOK.url);
  expect(verifier.verify(body, headers)).toMatchObject({
    type: 'item.created',
    timestamp: '2027-01-06T07:00:00.000Z',
    data: { id, title, person: { name: 'Sam' }, dueAt: '2027-01-07', hasTime: false, completedAt: null },
  });
  expect(() => verifier.verify(body.replace('Sam', 'Pam'), headers)).toThrow('signature');
  expect(body).not.toContain('private');
  expect((await phone.hook()).lastStatus).toBe(200);
  clock.mockRestore();
});

test('only the chosen events are sent, each once, however many runs overlap', async () => {
  const phone = await setUp({ events: ['item.done'] });
  const id = await phone.capture({ title: 'A' });
  await phone.core.write('widget', (writer) => finishItems(writer, [id]));
  await phone.core.write('notification', (writer) => finishItems(writer, [id]));
  network.server.answer = () => (void phone.runAfter(), {});
  await Promise.all([phone.runAfter(), phone.runAfter()]);
  await phone.runAfter(HOUR);
  expect(heard()).toEqual(['item.done A']);
});

test('sync, import, a deletion, its undo and a failed save send nothing', async () => {
  const phone = await setUp();
  const item = anItem({ dueAt: '2027-01-02' });
  await phone.core.write('sync', (writer) => writer.accept('item', [item]));
  await phone.core.write('import', (writer) => writer.put('item', [anItem({ dueAt: '2027-01-02' })]));
  await (
    await writeUndoably(phone.core, (writer) => deleteItems(writer, [item.id]))
  )();
  const failing = phone.core.write('app', (writer) =>
    finishItems(writer, [item.id]).then(() => Promise.reject(new Error('Full'))),
  );
  await expect(failing).rejects.toThrow('Full');
  await phone.runAfter(48 * HOUR);
  expect(heard()).toEqual([]);
});

test.each(ZONES)('an item is reported late once for each due date, in %s', async (zone) => {
  moveTo(zone);
  const phone = await startProDevice(network.http);
  await phone.capture({ title: 'Before the webhook', dueAt: '2027-01-04' });
  await phone.integrations.webhooks.save({ ...HOOK, events: ['item.late'] });
  const id = await phone.capture({ title: 'A', dueAt: '2027-01-06' });
  await phone.capture({ title: 'Born late', dueAt: '2027-01-05' });
  const runAt = (time) => phone.runAfter(at(time) - phone.clock.now);

  await runAt('2027-01-06T23:59');
  expect(heard()).toEqual(['item.late Born late']);
  phone.clock.now = at('2027-01-07T00:01');
  await phone.capture({ title: 'Ahead of the sweep', dueAt: '2027-01-06' });
  await runAt('2027-01-07T00:01');
  await runAt('2027-01-06T22:00');
  await phone.relaunch();
  await runAt('2027-01-08T09:00');
  await phone.core.write('app', (writer) => snoozeItems(writer, [id]));
  await runAt('2027-01-20T09:00');
  expect(heard().slice(1)).toEqual(['item.late A', 'item.late Ahead of the sweep', 'item.late A']);
});

test.each([
  [{ status: 500 }, 500],
  [{ status: 401 }, 401],
  [{ status: 307, headers: { location: '/other.test/' } }, 307],
  ['hang', 0],
])('%j is retried three times across restarts, kept as failed, and can be sent again', async (answer, status) => {
  const phone = await setUp();
  network.server.answer = () => answer;
  if (answer === 'hang') network.cutShortAt = 700;
  await phone.capture();
  const waits = [];
  for (let next = await phone.runAfter(); next !== null; next = await phone.runAfter(waits.at(-1))) {
    waits.push(next - phone.clock.now);
    await phone.relaunch();
    expect(await phone.runAfter()).toBe(next);
  }
  expect(waits).toEqual([MINUTE / 2, 5 * MINUTE, 30 * MINUTE]);
  expect(await phone.hook()).toMatchObject({
    lastStatus: status,
    backlog: { waiting: 0, failed: 1, latestFailed: [{ attempts: 4, lastStatus: status }] },
  });

  network.cutShortAt = Infinity;
  network.server.answer = () => ({ status: 200, body: '<nonsense' });
  await phone.integrations.sendAgain(phone.id);
  await phone.runAfter(HOUR);
  expect(await phone.hook()).toMatchObject({ lastStatus: 200, backlog: { waiting: 0, failed: 0 } });
  const sent = (header) => new Set(network.server.received.map(({ headers }) => headers[header])).size;
  expect([sent('webhook-id'), sent('webhook-signature')]).toEqual([1, network.server.received.length]);
});

test('a 429 holds that webhook for as long as it asks, keeps the order, and holds no other', async () => {
  const phone = await setUp();
  await phone.integrations.webhooks.save({ ...HOOK, url: 'https://quick.test/' });
  network.server.answer = ({ url }) => (url === HOOK.url ? { status: 429, headers: { 'retry-after': '600' } } : {});
  for (const title of 'ABC') await phone.capture({ title });
  expect(await phone.runAfter()).toBe(phone.clock.now + 10 * MINUTE);
  expect(network.server.received.splice(0)).toHaveLength(4);
  network.server.answer = () => ({});
  await phone.runAfter(10 * MINUTE);
  expect(heard()).toEqual(['item.created A', 'item.created B', 'item.created C']);
});

test('a date in Retry-After holds later events too', async () => {
  const phone = await setUp();
  const headers = { date: 'Wed, 06 Jan 2027 07:00:00 GMT', 'retry-after': 'Wed, 06 Jan 2027 07:20:00 GMT' };
  network.server.answer = () => ({ status: 503, headers });
  await phone.capture({ title: 'A' });
  const retryAt = await phone.runAfter();
  await phone.capture({ title: 'B' });
  expect([retryAt, await phone.runAfter()]).toEqual(Array(2).fill(phone.clock.now + 20 * MINUTE));
  expect([heard(), network.timeouts]).toEqual([['item.created A'], [15_000]]);
});

test('a day offline uses none of the retries', async () => {
  const phone = await setUp();
  phone.connection.online = false;
  for (const title of 'AB') await phone.capture({ title });
  for (let hours = 0; hours < 24; hours++) expect(await phone.runAfter(HOUR)).toBe(phone.clock.now + MINUTE);
  expect(await phone.hook()).toMatchObject({ lastStatus: null, backlog: { waiting: 2, failed: 0 } });
  phone.connection.online = true;
  await phone.runAfter();
  expect(heard()).toEqual(['item.created A', 'item.created B']);
});

test('a 410 switches the webhook off, and its calls wait until it is switched on again', async () => {
  const phone = await setUp();
  network.server.answer = () => ({ status: 410 });
  for (const title of 'AB') await phone.capture({ title });
  expect([await phone.runAfter(), await phone.runAfter(HOUR)]).toEqual([null, null]);
  expect(network.server.received.splice(0)).toHaveLength(1);
  expect(await phone.hook()).toMatchObject({ enabled: false, lastStatus: 410, backlog: { waiting: 2 } });
  network.server.answer = () => ({});
  await phone.integrations.webhooks.save({ ...HOOK, id: phone.id });
  await phone.runAfter();
  expect(heard()).toEqual(['item.created A', 'item.created B']);
});

test('a retry is passed by other promises’ events, and never by its own', async () => {
  const phone = await setUp({ events: ['item.done'] });
  const [a, b] = [await phone.capture({ title: 'A' }), await phone.capture({ title: 'B' })];
  const undo = await writeUndoably(phone.core, (writer) => finishItems(writer, [a]));
  network.server.answer = () => ({ status: 500 });
  await phone.runAfter();
  network.server.answer = () => ({});
  await undo?.();
  await phone.core.write('app', (writer) => finishItems(writer, [b]));
  await phone.runAfter();
  await phone.runAfter(MINUTE);
  expect(heard()).toEqual(['item.done A', 'item.done B', 'item.done A', 'item.reopened A']);
});

test('a clock that was a year ahead strands nothing', async () => {
  const phone = await setUp();
  network.server.answer = () => ({ status: 500 });
  await phone.runAfter(365 * 24 * HOUR);
  await phone.capture({ title: 'A' });
  await phone.runAfter();
  network.server.answer = () => ({});
  await phone.runAfter(-365 * 24 * HOUR);
  await phone.capture({ title: 'B', dueAt: '2027-01-06' });
  await phone.runAfter(24 * HOUR);
  expect(heard().slice(1)).toEqual(['item.created A', 'item.created B', 'item.late B']);
});

test('another host gets a new secret and none of the waiting events', async () => {
  const phone = await setUp();
  const { secret } = await phone.hook();
  await phone.integrations.webhooks.save({ ...HOOK, id: phone.id, url: 'https://hooks.test/moved' });
  expect((await phone.hook()).secret).toBe(secret);
  await phone.capture();
  await phone.integrations.webhooks.save({ ...HOOK, id: phone.id, url: 'https://other.test/' });
  await phone.runAfter();
  expect((await phone.hook()).secret).not.toBe(secret);
  expect(heard()).toEqual([]);
});

test('nothing is sent without Pro, while switched off, or with the secret left on another phone', async () => {
  const phone = await setUp();
  await phone.capture();
  await phone.core.setDevice({ proUnlocked: false });
  await phone.capture();
  await phone.runAfter();
  await phone.core.setDevice({ proUnlocked: true });
  await phone.core.secrets.remove(`webhook-${phone.id}`);
  await phone.runAfter();
  await phone.capture();
  await phone.runAfter();
  expect(await phone.hook()).toMatchObject({ enabled: false, secret: null, backlog: { waiting: 1 } });
  expect(heard()).toEqual([]);
});

test.each([
  ...['http://hooks.test', 'hooks.test', 'https://', 'https://a b', 'https://me:word@hooks.test'].map((url) => [
    { url },
    'url',
  ]),
  [{ url: 'https://other.test', events: [] }, 'events'],
  [{ url: ' https://HOOKS.test/in#top' }, 'repeated'],
])('%j is refused', async (form, fault) => {
  const phone = await setUp();
  expect(await phone.integrations.webhooks.save({ ...HOOK, ...form })).toEqual({ fault });
});
