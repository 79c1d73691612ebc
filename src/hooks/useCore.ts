import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { core } from '@/services/core/live';
import type { CoreState } from '@/services/core/types';

/** Each screen has its own copy, so that a covered one can wait. */
export const ShownState = createContext(core.state);

/** Picks one part of the state. Derive from it outside the selector, where the compiler memoises it. */
export function useCore<T>(select: (state: CoreState) => T): T {
  return useStore(use(ShownState), select);
}
