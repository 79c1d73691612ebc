import { Agent, fetch } from 'undici';
import { createHttp, type Fetch } from '@/platform/http/client';
import type { Http } from '@/platform/http/types';
import { startHttpsServer } from './httpsServer';

/** The real client, with every request turned to one stand-in server, afresh for each test of the file. */
export function standInNetwork() {
  let dispatcher: Agent;
  const network = {
    server: undefined as unknown as Awaited<ReturnType<typeof startHttpsServer>>,
    /** The waits that the app asked for. A test of a hang sets `cutShortAt`, so as not to sit through them. */
    timeouts: [] as number[],
    cutShortAt: Infinity,
    http: (({ url, timeoutMs, ...request }) => {
      network.timeouts.push(timeoutMs);
      return createHttp(((to, init) => fetch(to, { ...(init as object), dispatcher })) as Fetch)({
        ...request,
        url: `${network.server.origin}/${url.slice('https://'.length)}`,
        timeoutMs: Math.min(timeoutMs, network.cutShortAt),
      });
    }) as Http,
  };
  beforeEach(async () => {
    Object.assign(network, { server: await startHttpsServer(), timeouts: [], cutShortAt: Infinity });
    dispatcher = new Agent({ connect: { ca: network.server.cert } });
  });
  afterEach(async () => {
    network.server.close();
    await dispatcher.destroy();
  });
  return network;
}
