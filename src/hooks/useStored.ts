import { useIsFocused } from '@react-navigation/native';
import { QueryClient, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { core } from '@/services/core/live';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 30_000 } },
});

/** For writes that change no synced record, and so are not announced. */
export const refreshStored = (key?: QueryKey): Promise<void> => queryClient.invalidateQueries({ queryKey: key });

core.listen(({ type }) => void ((type === 'records' || type === 'wake') && refreshStored()));

/** Reads what is not held in memory, and reads it again after each change while its screen is in front. */
export function useStored<T>(key: QueryKey, read: () => Promise<T>): UseQueryResult<T> {
  return useQuery({ queryKey: key, queryFn: read, subscribed: useIsFocused() }, queryClient);
}
