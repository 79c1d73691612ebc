import { useEffect } from 'react';
import { create } from 'zustand';

/** How many open forms and fields hold something that closing their screen would throw away. */
export const useUnsavedCount = create<number>(() => 0);

export function useUnsavedWork(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    useUnsavedCount.setState((count) => count + 1);
    return () => useUnsavedCount.setState((count) => count - 1);
  }, [unsaved]);
}
