import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand';

// One row is swiped at a time, so all rows share these.

export const ACTING_DISTANCE = 96;

/** The promise under the finger. It is kept by id, since the list may hand its row another. */
export const heldRow = createStore<{ id: string | null; swiping: boolean }>(() => ({ id: null, swiping: false }));

export const swipeOffset = makeMutable(0);
