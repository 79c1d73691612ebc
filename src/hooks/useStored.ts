import { notifyManager, QueryClient, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { core } from '@/services/core/live';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 30_000 } },
});

// By default an answer waits for a timer, and so misses a frame.
notifyManager.setScheduler(queueMicrotask);

/** False in a covered screen. It turns a frame late, so that reading again never holds up a change of screen. */
export const Rereads = createContext(true);

let rereading = Promise.resolve();

core.listen(({ type }) => {
  if (type !== 'plan' && type !== 'device') rereading = queryClient.invalidateQueries();
});

/** Resolves once the screens hold the last write, so that a form can let go of its edits without a flicker. */
export const storedIsCurrent = (): Promise<void> => rereading;

/** Reads what is not held in memory, and reads it again after each change while its screen is in front. */
export function useStored<T>(key: QueryKey, read: () => Promise<T>): UseQueryResult<T> {
  return useQuery({ queryKey: key, queryFn: read, subscribed: use(Rereads) }, queryClient);
}
