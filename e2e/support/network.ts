import { startHttpsServer } from '../../src/testing/httpsServer';
import { test as base } from './fixtures';

/** Gives a test the stand-in server that takes all of the app's requests. Its certificate is self-signed. */
export const test = base.extend<{ server: Awaited<ReturnType<typeof startHttpsServer>> }>({
  ignoreHTTPSErrors: true,
  server: async ({ page }, provide) => {
    const server = await startHttpsServer();
    await page.addInitScript((origin) => Object.assign(window, { standInServer: origin }), server.origin);
    await provide(server);
    server.close();
  },
});
