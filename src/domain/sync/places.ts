import { httpsAddress } from '../web/https';

export interface WebDavAccount {
  address: string;
  user: string;
  password: string;
}

/** Where this device syncs to. The password is kept apart, with the secrets. */
export type SyncPlace = { kind: 'folder'; address: string } | { kind: 'webdav'; address: string; user: string };

/** The file in which devices name what they wrote last. */
export const BULLETIN = 'latest.json';

const LOOPBACK_FOLDER = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/[^?#]*)?$/i;

/** The password travels with each request, so only https will do, unless the server is on this very device. */
export const isSafeAddress = (address: string): boolean =>
  LOOPBACK_FOLDER.test(address) || (!/[?#\\]/.test(address) && httpsAddress(address.replace(/ /g, '%20')) !== null);
