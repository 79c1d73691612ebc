import { useStore } from 'zustand';
import { core } from '@/services/core/live';
import type { CoreState } from '@/services/core/types';

/** Picks one part of the state. Derive from it outside the selector, where the compiler memoises it. */
export const useCore = <T>(select: (state: CoreState) => T): T => useStore(core.state, select);
