import { useEffect } from 'react';

let unsavedScreens = 0;

/** Whether a restart would throw away something that is on an open screen. */
export const hasUnsavedWork = (): boolean => unsavedScreens > 0;

export function useUnsavedWork(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    unsavedScreens += 1;
    return () => void (unsavedScreens -= 1);
  }, [unsaved]);
}
