export interface WebDavAccount {
  address: string;
  user: string;
  password: string;
}

/** Where this device syncs to. The password is kept apart, with the secrets. */
export type SyncPlace = { kind: 'folder'; address: string } | { kind: 'webdav'; address: string; user: string };

const HTTPS_FOLDER = /^https:\/\/[^\s/\\@?#]+(\/[^?#]*)?$/i;
const LOOPBACK_FOLDER = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/[^?#]*)?$/i;

/** The password travels with each request, so only https will do, unless the server is on this very device. */
export const isSafeAddress = (address: string): boolean => HTTPS_FOLDER.test(address) || LOOPBACK_FOLDER.test(address);
