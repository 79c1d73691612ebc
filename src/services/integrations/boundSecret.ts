import type { TextStore } from '@/platform/storage/types';

interface BoundSecret {
  /** Null unless it was stored for this address's host. */
  readFor(url: string): Promise<string | null>;
  storeFor(url: string, secret: string): Promise<void>;
  remove(): Promise<void>;
}

/** A secret kept together with its host, so that no change of address, typed or imported, can send it elsewhere. */
export const boundSecret = (secrets: TextStore, name: string): BoundSecret => ({
  async readFor(url) {
    const { origin, secret } = JSON.parse((await secrets.get(name)) ?? '{}') as { origin?: string; secret: string };
    return origin === new URL(url).origin ? secret : null;
  },
  storeFor: (url, secret) => secrets.set(name, JSON.stringify({ origin: new URL(url).origin, secret })),
  remove: () => secrets.remove(name),
});
