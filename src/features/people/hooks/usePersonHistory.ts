import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { Item } from '@/domain/records';
import { queryClient } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { HISTORY_PAGE_SIZE, readHistoryPage } from '@/services/items/reading';

export interface PersonHistory {
  items: Item[];
  failed: boolean;
  readMore(): void;
  retry(): void;
}

/** A person's closed items, the latest first, a page at a time. */
export function usePersonHistory(personId: string): PersonHistory {
  const query = useInfiniteQuery(
    {
      queryKey: ['person-history', personId],
      queryFn: ({ pageParam }) => readHistoryPage(core, { personId }, pageParam),
      initialPageParam: undefined as Item | undefined,
      getNextPageParam: (page) => page[HISTORY_PAGE_SIZE - 1],
      subscribed: useIsFocused(),
    },
    queryClient,
  );
  return {
    items: query.data?.pages.flat() ?? [],
    failed: query.isError,
    readMore: () => void query.fetchNextPage({ cancelRefetch: false }),
    retry: () => void query.refetch(),
  };
}
