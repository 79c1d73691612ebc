import { create } from 'zustand';

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
  /** A failure stays until it is dismissed. */
  failure?: boolean;
}

interface Notices {
  current: Notice | null;
  /** A sheet covers the app's own notice bar, so it shows the notice in its place. */
  openSheets: number;
}

export const useNotices = create<Notices>(() => ({ current: null, openSheets: 0 }));

/** A notice this fresh reports on what closed the screen, such as Done. */
const RAISED_BY_LEAVING_MS = 600;
let shownAt = 0;

export function showNotice(current: Notice | null): void {
  shownAt = Date.now();
  useNotices.setState({ current });
}

/** A notice belongs to its screen. Only a failure follows the user to the next. */
export function leaveNoticeBehind({ goingBack }: { goingBack: boolean }): void {
  const { current } = useNotices.getState();
  if (current && !current.failure && !(goingBack && Date.now() - shownAt < RAISED_BY_LEAVING_MS)) showNotice(null);
}
