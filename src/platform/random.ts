import { getRandomValues } from 'expo-crypto';

/** Good enough for secrets, unlike `getRandomBytes`, which can fall back to `Math.random` in development. */
export const randomBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count));
