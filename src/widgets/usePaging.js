import { useState } from 'react';

import { Skeleton } from './Skeleton';

/** List props that fetch the next page at the end, and refresh on a pull. */
export const usePaging = query => {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: async () => {
      setRefreshing(true);
      await query.refetch();
      setRefreshing(false);
    },
    onEndReached: () => query.hasNextPage && !query.isError && query.fetchNextPage(),
    ListFooterComponent: query.isFetchingNextPage ? <Skeleton count={1} /> : null,
  };
};
