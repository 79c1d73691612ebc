/** Skia is built into the phone apps. */
export const startSkia = (): Promise<void> => Promise.resolve();
