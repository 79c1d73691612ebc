import { createStore } from 'zustand/vanilla';

/** A screen that something outside React wants opened. It waits here until navigation is ready. */
export const wantedLink = createStore<{ path: string | null }>(() => ({ path: null }));

/** Takes a route's path, such as `item/42`. */
export const openLink = (path: string): void => wantedLink.setState({ path });
