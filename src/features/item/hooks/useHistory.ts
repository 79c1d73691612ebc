import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { use } from 'react';
import type { Item } from '@/domain/records/types';
import { queryClient, Rereads } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { HISTORY_PAGE_SIZE, readHistoryPage, type HistoryFilter } from '@/services/items/reading';

export interface History {
  items: Item[];
  loading: boolean;
  failed: boolean;
  readMore(): void;
  retry(): void;
}

/** Closed items, the latest first, a page at a time. */
export function useHistory(filter: HistoryFilter): History {
  const query = useInfiniteQuery(
    {
      queryKey: ['history', filter],
      queryFn: ({ pageParam }) => readHistoryPage(core, filter, pageParam),
      initialPageParam: undefined as Item | undefined,
      getNextPageParam: (page) => page[HISTORY_PAGE_SIZE - 1],
      placeholderData: keepPreviousData,
      subscribed: use(Rereads),
    },
    queryClient,
  );
  return {
    items: query.data?.pages.flat() ?? [],
    loading: query.isPending,
    failed: query.isError,
    readMore: () => void query.fetchNextPage({ cancelRefetch: false }),
    retry: () => void query.refetch(),
  };
}
