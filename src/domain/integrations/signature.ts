import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Instant } from '../time/days';

const SECRET_PREFIX = 'whsec_';

export const SECRET_BYTES = 32;

export const secretFrom = (randomBytes: Uint8Array): string => SECRET_PREFIX + fromByteArray(randomBytes);

/** As Standard Webhooks has it. Receivers refuse an old timestamp, so each try is signed afresh. */
export function signedHeaders(secret: string, id: string, body: string, now: Instant): Record<string, string> {
  const seconds = Math.floor(now / 1000);
  const key = toByteArray(secret.slice(SECRET_PREFIX.length));
  const signature = hmac(sha256, key, utf8ToBytes(`${id}.${seconds}.${body}`));
  return {
    'webhook-id': id,
    'webhook-timestamp': String(seconds),
    'webhook-signature': `v1,${fromByteArray(signature)}`,
  };
}
