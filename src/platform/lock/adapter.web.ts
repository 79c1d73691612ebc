import type { OwnerCheck } from './types';

export const ownerCheck: OwnerCheck = { isSetUp: async () => false, passes: async () => false };
