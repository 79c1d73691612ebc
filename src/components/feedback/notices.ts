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
  /** Lets the add button move out of the way. */
  height: number;
}

export const useNotices = create<Notices>(() => ({ current: null, openSheets: 0, height: 0 }));

export const showNotice = (current: Notice | null): void => useNotices.setState({ current });
