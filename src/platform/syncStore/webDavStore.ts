import { fromByteArray } from 'base64-js';
import { XMLParser } from 'fast-xml-parser';
import { isSafeAddress, type WebDavAccount } from '@/domain/sync/places';
import { SyncStoreError, type StoreTrouble, type SyncStore } from './types';

type Send = (
  url: string,
  request: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal } & typeof PRIVATELY,
) => Promise<{ status: number; text(): Promise<string> }>;

const PRIVATELY = { redirect: 'error', credentials: 'omit' } as const;
const ANSWER_WAIT_MS = 30_000;
/** Enough for the largest PDF on a slow line. */
const TRANSFER_WAIT_MS = 600_000;
const SMALL_BODY = 100_000;
const NOT_FOUND = 404;
const ALREADY_THERE = 405;
const NAMES_ONLY =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><resourcetype/></prop></propfind>';
const TROUBLES: Record<number, StoreTrouble> = {
  401: 'refused',
  403: 'refused',
  404: 'notFound',
  405: 'notFound',
  409: 'notFound',
  413: 'full',
  507: 'full',
};

const xml = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  stopNodes: ['*.propstat'],
  isArray: (name) => name === 'response',
});

function namesIn(listing: string): string[] {
  const { multistatus } = xml.parse(listing) as { multistatus?: { response?: { href: string }[] } };
  // A sign-in page in place of a listing must not pass for an empty folder.
  if (multistatus === undefined) throw new SyncStoreError('notFound');
  const names = (multistatus.response ?? []).map(({ href }) => href.slice(href.lastIndexOf('/') + 1));
  return names.filter((name) => name.endsWith('.json'));
}

export function createWebDavStore(send: Send, { address, user, password }: WebDavAccount): SyncStore {
  if (!isSafeAddress(address)) throw new SyncStoreError('insecure');
  const folder = address.endsWith('/') ? address : `${address}/`;
  const Authorization = `Basic ${fromByteArray(new TextEncoder().encode(`${user}:${password}`))}`;

  /** Gives the reply's text, or null for the status that `allowed` names. */
  async function ask(
    method: string,
    id: string,
    { allowed, body, headers }: { allowed?: number; body?: string; headers?: Record<string, string> },
  ): Promise<string | null> {
    const abort = new AbortController();
    const giveUpIn = (ms: number): ReturnType<typeof setTimeout> => setTimeout(() => abort.abort(), ms);
    let timer = giveUpIn((body?.length ?? 0) > SMALL_BODY ? TRANSFER_WAIT_MS : ANSWER_WAIT_MS);
    try {
      const request = { method, body, headers: { ...headers, Authorization }, signal: abort.signal, ...PRIVATELY };
      const reply = await send(folder + encodeURIComponent(id), request);
      clearTimeout(timer);
      timer = giveUpIn(TRANSFER_WAIT_MS);
      const text = await reply.text();
      if (reply.status === allowed) return null;
      if (reply.status >= 200 && reply.status < 300) return text;
      throw new SyncStoreError(TROUBLES[reply.status] ?? 'unreachable');
    } catch (error) {
      throw error instanceof SyncStoreError ? error : new SyncStoreError('unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  const propfind = (allowed?: number): Promise<string | null> =>
    ask('PROPFIND', '', { allowed, body: NAMES_ONLY, headers: { Depth: '1', 'Content-Type': 'application/xml' } });

  return {
    async list() {
      const listing = await propfind(NOT_FOUND);
      if (listing !== null) return namesIn(listing);
      await ask('MKCOL', '', { allowed: ALREADY_THERE });
      return namesIn((await propfind()) ?? '');
    },
    read: (id) => ask('GET', id, { allowed: NOT_FOUND }),
    write: async (id, body) => void (await ask('PUT', id, { body, headers: { 'Content-Type': 'application/json' } })),
    delete: async (id) => void (await ask('DELETE', id, { allowed: NOT_FOUND })),
  };
}
