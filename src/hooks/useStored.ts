import { useIsFocused } from '@react-navigation/native';
import { QueryClient, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { core } from '@/services/core/live';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 30_000 } },
});

let rereading = Promise.resolve();

core.listen(({ type }) => {
  if (type !== 'plan' && type !== 'device') rereading = queryClient.invalidateQueries();
});

/** Resolves once the screens hold the last write, so that a form can let go of its edits without a flicker. */
export const storedIsCurrent = (): Promise<void> => rereading;

/** Reads what is not held in memory, and reads it again after each change while its screen is in front. */
export function useStored<T>(key: QueryKey, read: () => Promise<T>): UseQueryResult<T> {
  return useQuery({ queryKey: key, queryFn: read, subscribed: useIsFocused() }, queryClient);
}
