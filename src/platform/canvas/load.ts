import { startSkia } from './startSkia';

/** The only way to Skia, so that it stays out of start-up. */
export const loadCanvas = (): Promise<typeof import('./canvas')> => startSkia().then(() => import('./canvas'));
