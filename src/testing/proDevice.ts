import { randomBytes } from 'node:crypto';
import type { Http } from '@/platform/http/types';
import { createIntegrations } from '@/services/integrations/integrations';
import { startDevice } from './device';

/** A device with Pro, whose bot and webhooks call `http`. */
export async function startProDevice(http: Http) {
  const device = await startDevice();
  await device.core.setDevice({ proUnlocked: true });
  const connection = { online: true };
  const connect = () =>
    createIntegrations({
      core: device.core,
      http: async (request) => (connection.online ? http(request) : null),
      isOnline: async () => connection.online,
      randomBytes,
    });
  const pro = Object.assign(device, {
    connection,
    integrations: connect(),
    /** Moves the clock on, and lets the bot and the queue work. */
    runAfter(waitMs = 0) {
      device.clock.now += waitMs;
      return pro.integrations.run();
    },
    async relaunch() {
      await device.restart();
      pro.integrations = connect();
    },
  });
  return pro;
}
