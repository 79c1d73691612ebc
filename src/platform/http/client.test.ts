import { standInNetwork } from '@/testing/network';

const network = standInNetwork();
const get = (request = {}) => network.http({ url: 'https://service.test/a', timeoutMs: 20_000, ...request });

test('text in any script arrives whole, both ways', async () => {
  const text = 'وعد 🤝 '.repeat(40_000);
  network.server.answer = ({ body }) => ({ body });
  expect(await get({ body: JSON.stringify(text) })).toEqual({ status: 200, json: text, retryAfterSeconds: 0 });
  expect(network.server.received[0]).toMatchObject({ method: 'POST', headers: { 'content-type': 'application/json' } });
});

test.each([301, 302, 307, 308])('a %i redirect is reported and never followed', async (status) => {
  network.server.answer = () => ({ status, headers: { location: `${network.server.origin}/elsewhere.test/` } });
  expect((await get({ headers: { authorization: 'Bearer key' }, body: '{}' })).status).toBe(status);
  expect(network.server.received).toHaveLength(1);
});

test.each(['hang', 'stall'])('a server that would %s for ever counts as no answer', async (answer) => {
  network.server.answer = () => answer;
  expect(await get({ timeoutMs: 300 })).toBeNull();
});

test('the status alone needs no end to the body', async () => {
  network.server.answer = () => 'stall';
  expect((await get({ statusOnly: true })).status).toBe(200);
});

test('a body past the limit is not kept', async () => {
  network.server.answer = () => ({ body: ['x'.repeat(5 * 1024 * 1024)] });
  expect(await get()).toMatchObject({ status: 200, json: undefined });
});
