import { getRandomValues, randomUUID } from 'expo-crypto';

export const newId = (): string => randomUUID();

/** Good enough for secrets, unlike `getRandomBytes`, which can fall back to `Math.random` in development. */
export const randomBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count));
