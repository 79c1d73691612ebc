import type { IncomingShares } from './types';

/** A page is not in the share sheet. The link `capture?text=` fills Capture in instead. */
export const incomingShares: IncomingShares | null = null;
