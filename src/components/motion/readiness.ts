import { create } from 'zustand';

/** Reanimated is large, so nothing uses it until the first screen has been drawn. Until then changes just jump. */
export const useMotionReady = create(() => false);

export const allowMotion = (): void => useMotionReady.setState(true);
