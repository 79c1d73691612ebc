import type { CloudFolder } from './types';

/** A browser syncs through WebDAV only. */
export const cloudFolder: CloudFolder | null = null;
