import { fromByteArray } from 'base64-js';
import { XMLParser } from 'fast-xml-parser';
import { transferEach } from '@/domain/common/transfers';
import { LIMITS } from '@/domain/records/limits';
import { isSafeAddress, type WebDavAccount } from '@/domain/sync/places';
import { SHELVES, shelfOf } from '@/domain/sync/shelves';
import { isSuccess } from '@/domain/web/https';
import type { Http } from '../http/types';
import { withPatience } from './patience';
import { SyncStoreError, type StoreTrouble, type SyncStore } from './types';

const ANSWER_WAIT_MS = 30_000;
/** Enough for the largest PDF on a slow line. */
const TRANSFER = { timeoutMs: 600_000, mostBytes: 2 * LIMITS.pdfBytes };
const SMALL_BODY = 100_000;
/** A listing with fewer entries than this was not cut short by the server. */
const SURELY_WHOLE = 100;
const NOT_FOUND = 404;
const ALREADY_THERE = 405;
const NAMES_ONLY = {
  body: '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><resourcetype/></prop></propfind>',
  headers: { Depth: '1', 'content-type': 'application/xml' },
};
const TROUBLES: Record<number, StoreTrouble> = {
  401: 'refused',
  403: 'refused',
  404: 'notFound',
  405: 'notFound',
  409: 'notFound',
  413: 'tooLarge',
  507: 'full',
};

const xml = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  stopNodes: ['*.propstat'],
  isArray: (name) => name === 'response',
});

function addressesIn(listing: string): string[] {
  const { multistatus } = xml.parse(listing) as { multistatus?: { response?: { href: string }[] } };
  // A sign-in page in place of a listing must not pass for an empty folder.
  if (multistatus === undefined) throw new SyncStoreError('notFound');
  return (multistatus.response ?? []).map(({ href }) => href.replace(/\/$/, ''));
}

const nameIn = (address: string): string => address.slice(address.lastIndexOf('/') + 1);
const pathOf = (id: string): string => shelfOf(id) + encodeURIComponent(id);

/** Some servers list only so many files of a folder, so records are spread over subfolders. */
export function createWebDavStore(http: Http, { address, user, password }: WebDavAccount): SyncStore {
  if (!isSafeAddress(address)) throw new SyncStoreError('insecure');
  const folder = address.endsWith('/') ? address : `${address}/`;
  const Authorization = `Basic ${fromByteArray(new TextEncoder().encode(`${user}:${password}`))}`;
  const patiently = withPatience();
  /** Records that version 1 left at the top. */
  let unshelved = new Set<string>();

  /** Gives the reply's text, or null for the status that `allowed` names. */
  async function ask(
    method: string,
    path: string,
    { allowed, body, headers }: { allowed?: number; body?: string; headers?: Record<string, string> },
  ): Promise<string | null> {
    const timeoutMs = (body?.length ?? 0) > SMALL_BODY ? TRANSFER.timeoutMs : ANSWER_WAIT_MS;
    const request = { url: folder + path, method, body, headers: { ...headers, Authorization }, timeoutMs };
    const { status, text } = await patiently(() => http({ ...request, download: TRANSFER }));
    if (status === allowed) return null;
    if (!isSuccess(status)) throw new SyncStoreError(TROUBLES[status] ?? (status < 400 ? 'notFound' : 'unreachable'));
    if (text === undefined) throw new SyncStoreError('tooLarge');
    return text;
  }

  async function listOrMake(path: string, mayExist: boolean): Promise<string[]> {
    const listing = mayExist ? await ask('PROPFIND', path, { ...NAMES_ONLY, allowed: NOT_FOUND }) : null;
    if (listing === null) await ask('MKCOL', path, { allowed: ALREADY_THERE });
    return listing === null ? [] : addressesIn(listing);
  }

  return {
    async list() {
      const top = await listOrMake('', true);
      const names = new Set(top.map(nameIn));
      unshelved = new Set(top.filter((each) => !each.endsWith(pathOf(nameIn(each)))).map(nameIn));
      await transferEach(SHELVES, async (shelf) => {
        const mayExist = top.length >= SURELY_WHOLE || names.has(shelf.slice(0, -1));
        for (const each of await listOrMake(shelf, mayExist)) names.add(nameIn(each));
      });
      return [...names].filter((name) => name.endsWith('.json'));
    },
    read: (id) => ask('GET', unshelved.has(id) ? id : pathOf(id), { allowed: NOT_FOUND }),
    async write(id, body) {
      await ask('PUT', pathOf(id), { body });
      if (unshelved.delete(id)) await ask('DELETE', id, { allowed: NOT_FOUND });
    },
    delete: async (id) => void (await ask('DELETE', unshelved.has(id) ? id : pathOf(id), { allowed: NOT_FOUND })),
  };
}
