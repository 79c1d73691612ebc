import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { KINDS_IN_ORDER } from '../backup/batches';
import type { Instant } from '../time/days';
import type { DeletionMarker, RecordKind } from '../records/kinds';

export interface RemoteFile {
  name: string;
  updatedAt: Instant;
  /** Null when the name holds only its fingerprint. */
  updatedBy: string | null;
}

const NAME = /^([a-zA-Z]+)\.([a-z0-9_-]+)\.(-?\d{1,15})\.([a-z0-9_-]*)\.json$/;

export const fingerprint = (text: string): string => bytesToHex(sha256(text)).slice(0, 32);

/** An imported id can be any text, and a folder may ignore letter case. */
export const keyOf = (id: string): string => (/^[a-z0-9-]{0,80}$/.test(id) ? id : `_${fingerprint(id)}`);

/** Each version has a name of its own, so devices never write over each other and a listing shows what is new. */
export const fileNameOf = (kind: RecordKind, { id, updatedAt, updatedBy }: DeletionMarker): string =>
  `${kind}.${keyOf(id)}.${updatedAt}.${keyOf(updatedBy)}.json`;

/** The files of each record, by kind and key, the latest first. Files that are not ours are left out. */
export function groupFiles(names: readonly string[]): Map<string, Map<string, RemoteFile[]>> {
  const kinds = new Map<string, Map<string, RemoteFile[]>>(KINDS_IN_ORDER.map((kind) => [kind, new Map()]));
  for (const name of names) {
    const [, kind = '', key = '', time, device = ''] = NAME.exec(name) ?? [];
    const records = kinds.get(kind);
    const files = [
      ...(records?.get(key) ?? []),
      { name, updatedAt: Number(time), updatedBy: device.startsWith('_') ? null : device },
    ];
    records?.set(
      key,
      files.sort((a, b) => b.updatedAt - a.updatedAt),
    );
  }
  return kinds;
}

const RESEND = 'resend.';

/** A listing cannot show that a file is cut short, so the device that finds out asks for it under this name. */
export const resendRequestFor = (name: string): string => RESEND + name;

export const namesAskedFor = (names: readonly string[]): Set<string> =>
  new Set(names.filter((name) => name.startsWith(RESEND)).map((name) => name.slice(RESEND.length)));
