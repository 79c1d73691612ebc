import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { Instant } from '../time/days';
import type { DeletionMarker, RecordKind } from '../records/kinds';

/** What a file's name says. The record's id and the device's are as `keyOf` gives them. */
export interface RemoteFile {
  name: string;
  kind: string;
  key: string;
  updatedAt: Instant;
  device: string;
}

const NAME = /^([a-zA-Z]+)\.([a-z0-9_-]+)\.(-?\d{1,15})\.([a-z0-9_-]*)\.json$/;

export const fingerprint = (text: string): string => bytesToHex(sha256(text)).slice(0, 32);

/** An imported id can be any text, and a folder may ignore letter case. */
export const keyOf = (id: string): string => (/^[a-z0-9-]{0,80}$/.test(id) ? id : `_${fingerprint(id)}`);

export const isOwnId = (key: string): boolean => !key.startsWith('_');

/** Each version has a name of its own, so devices never write over each other and a listing shows what is new. */
export const fileNameOf = (kind: RecordKind, { id, updatedAt, updatedBy }: DeletionMarker): string =>
  `${kind}.${keyOf(id)}.${updatedAt}.${keyOf(updatedBy)}.json`;

/** The earliest first. Files that are not ours are left out. */
export const recordFilesAmong = (names: Iterable<string>): RemoteFile[] =>
  [...names]
    .flatMap((name) => {
      const [, kind, key = '', time, device = ''] = NAME.exec(name) ?? [];
      return kind ? { name, kind, key, updatedAt: Number(time), device } : [];
    })
    .sort((a, b) => a.updatedAt - b.updatedAt || (a.name < b.name ? -1 : 1));

const RESEND = 'resend.';

/** A listing cannot show that a file is cut short, so the device that finds out asks for it under this name. */
export const resendRequestFor = (name: string): string => RESEND + name;

export const namesAskedFor = (names: readonly string[]): Set<string> =>
  new Set(names.filter((name) => name.startsWith(RESEND)).map((name) => name.slice(RESEND.length)));
