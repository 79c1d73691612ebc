import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';

/** The app's requests arrive as `/<host it meant>/<path>`, and `url` is put together again from that. */
export interface Received {
  url: string;
  method: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** `hang` never answers. `stall` sends its headers, and never ends its body. A body that is not text goes as JSON. */
export type Answer = { status?: number; headers?: Record<string, string>; body?: unknown } | 'hang' | 'stall';

const OPEN_TO_BROWSERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*, authorization',
  'access-control-expose-headers': '*',
};

/** Stands in for every outside service, on loopback, with a certificate made for this run. */
export async function startHttpsServer() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'stand-in' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });

  const server = createServer({ cert, key }, async (request, response) => {
    const { method = '', headers } = request;
    if (method === 'OPTIONS') return response.writeHead(204, OPEN_TO_BROWSERS).end();
    const received = { url: `https:/${request.url}`, method, headers, body: await text(request).catch(() => '') };
    standIn.received.push(received);
    const answer = await standIn.answer(received);
    if (answer === 'hang') return;
    if (answer === 'stall') return response.writeHead(200, OPEN_TO_BROWSERS).write('{');
    response.writeHead(answer.status ?? 200, { ...OPEN_TO_BROWSERS, ...answer.headers });
    response.end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const standIn = {
    cert,
    origin: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    received: [] as Received[],
    answer: (_: Received): Answer | Promise<Answer> => ({}),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return standIn;
}
